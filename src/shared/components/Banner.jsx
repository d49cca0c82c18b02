import Info from "lucide-react-native/icons/info";
import { Pressable, View } from "react-native";
import { Icon } from "./Icon";
import { Typography } from "./Typography";

/** One sentence and at most one action. With an action, the whole banner is its button. */
export function Banner({
  message,
  actionLabel,
  onAction,
  icon = Info,
  tone = "accent",
  className = "my-2",
}) {
  const frameClass = `flex-row gap-3 rounded-control px-4 py-3 bg-${tone}Subtle ${className}`;
  const content = (
    <>
      <Icon icon={icon} color={tone} size={20} />
      <View className="flex-1 gap-1">
        <Typography variant="caption">{message}</Typography>
        {actionLabel && (
          <Typography variant="label" color={tone}>
            {actionLabel}
          </Typography>
        )}
      </View>
    </>
  );

  if (!actionLabel) {
    return (
      <View accessible aria-live="polite" className={frameClass}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => onAction()}
      className={`${frameClass} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
