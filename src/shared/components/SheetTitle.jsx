import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { IconButton } from "./IconButton";
import { Typography } from "./Typography";

export function SheetTitle({ title, subtitle, onClose }) {
  return (
    <View className="pb-2">
      <View className="flex-row items-start">
        <View className="min-h-11 flex-1 justify-center">
          <Typography role="heading" variant="heading">
            {title}
          </Typography>
        </View>
        {onClose && (
          <View className="-mr-2.5">
            <IconButton icon={X} variant="muted" label="Fermer" onPress={onClose} />
          </View>
        )}
      </View>
      {subtitle && (
        <Typography color="secondaryText" className="-mt-1.5">
          {subtitle}
        </Typography>
      )}
    </View>
  );
}
