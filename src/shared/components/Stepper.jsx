import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { IconButton } from "./IconButton";
import { Typography } from "./Typography";

/** An integer between `min` and `max`, shown as `text`, with a button on each side. */
export function Stepper({ value, text = value, min, max, onChange, previousLabel, nextLabel }) {
  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        icon={ChevronLeft}
        label={previousLabel}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Typography aria-live="polite" variant="subheading" isTabular maxFontSizeMultiplier={1.4}>
        {text}
      </Typography>
      <IconButton
        icon={ChevronRight}
        label={nextLabel}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
