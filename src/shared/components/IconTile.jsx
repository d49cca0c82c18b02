import { View } from "react-native";
import { Icon } from "./Icon";

/** `tone` is a palette token that has a subtle variant. */
export function IconTile({ icon, tone = "accent" }) {
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-tile bg-${tone}Subtle`}>
      <Icon icon={icon} color={tone} size={20} />
    </View>
  );
}
