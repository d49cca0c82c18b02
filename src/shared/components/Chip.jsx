import { Pressable } from "react-native";
import { Icon } from "./Icon";
import { Typography } from "./Typography";

/** A pill button. With role "radio" or "checkbox", `isSelected` is also its checked state. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  role = "button",
  ...pressableProps
}) {
  const color = isSelected ? "onAccent" : "text";
  return (
    <Pressable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      hitSlop={5}
      className={`min-h-[34px] flex-row items-center gap-1.5 rounded-chip border px-3.5 py-1 active:opacity-60 ${isSelected ? "border-accent bg-accent" : "border-border bg-surface"}`}
      {...pressableProps}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Typography variant="label" color={color} className="shrink">
        {label}
      </Typography>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Pressable>
  );
}
