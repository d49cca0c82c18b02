import { Pressable } from "react-native";
import { Icon } from "./Icon";

const VARIANTS = {
  plain: { className: "", color: "text" },
  muted: { className: "", color: "secondaryText" },
  subtle: { className: "bg-accentSubtle", color: "accent" },
  filled: { className: "bg-accent", color: "onAccent" },
};

export function IconButton({
  icon,
  label,
  variant = "plain",
  disabled = false,
  ...pressableProps
}) {
  const { className, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${className} ${disabled ? "opacity-30" : ""}`}
      {...pressableProps}
    >
      <Icon icon={icon} color={color} />
    </Pressable>
  );
}
