import { View } from "react-native";

/** `ratio` is between 0 and 1. */
export function ProgressBar({ ratio, label, tone = "accent", trackColor = "groupedBackground" }) {
  const percentage = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={`h-1.5 overflow-hidden rounded-full bg-${trackColor}`}
    >
      <View className={`h-full rounded-full bg-${tone}`} style={{ width: `${percentage}%` }} />
    </View>
  );
}
