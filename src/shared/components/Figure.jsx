import { View } from "react-native";
import { Typography } from "./Typography";

/** A large number with its unit: "58 jours". */
export function Figure({ value, unit, color = "text" }) {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1.5">
      <Typography variant="figure" color={color} isTabular>
        {value}
      </Typography>
      <Typography variant="rowTitle" color={color}>
        {unit}
      </Typography>
    </View>
  );
}
