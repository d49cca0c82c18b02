import { View } from "react-native";

/** A rounded block. The default padding suits rows, which bring their own vertical padding. */
export function Card({ background = "surface", className = "px-4 py-1", children }) {
  return <View className={`rounded-card bg-${background} ${className}`}>{children}</View>;
}
