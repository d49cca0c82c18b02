import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { IconButton } from "./IconButton";
import { Typography } from "./Typography";

export function SheetTitle({ title, subtitle, onClose }) {
  return (
    <View className="flex-row items-start pb-2">
      <View className="flex-1 pt-2">
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        {subtitle && <Typography color="secondaryText">{subtitle}</Typography>}
      </View>
      {onClose && (
        <View className="-mr-2.5">
          <IconButton icon={X} variant="muted" label="Fermer" onPress={onClose} />
        </View>
      )}
    </View>
  );
}
