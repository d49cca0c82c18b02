import { View } from "react-native";

/** `color` is a colour value, such as a device calendar's. */
export function ColorDot({ color }) {
  return <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: color }} />;
}
