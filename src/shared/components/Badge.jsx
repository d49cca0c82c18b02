import { View } from "react-native";
import { Typography } from "./Typography";

export function Badge({ label, tone = "accent", isFilled = false }) {
  return (
    <View className={`rounded-chip px-2.5 py-1 bg-${isFilled ? tone : `${tone}Subtle`}`}>
      <Typography variant="label" color={isFilled ? "onAccent" : tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Typography>
    </View>
  );
}
