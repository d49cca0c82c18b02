import { Pressable } from "react-native";
import { Icon } from "./Icon";
import { Typography } from "./Typography";

const VARIANTS = {
  primary: { background: "bg-accent", color: "onAccent" },
  subtle: { background: "bg-accentSubtle", color: "accent" },
  neutral: { background: "bg-groupedBackground", color: "text" },
  surface: { background: "bg-surface", color: "text" },
  birthday: { background: "bg-birthday", color: "onAccent" },
  destructive: { background: "bg-publicHoliday", color: "onAccent" },
  text: { background: "", color: "accent" },
  destructiveText: { background: "", color: "publicHoliday" },
};

export function Button({
  label,
  icon,
  variant = "primary",
  disabled = false,
  className = "",
  ...pressableProps
}) {
  const { background, color } = VARIANTS[variant];
  const heightClass = background ? "min-h-[52px]" : "min-h-11";
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`flex-row items-center justify-center gap-2 rounded-control px-3 py-2 active:opacity-60 ${heightClass} ${background} ${disabled ? "opacity-40" : ""} ${className}`}
      {...pressableProps}
    >
      {icon && <Icon icon={icon} color={color} size={19} />}
      <Typography variant="rowTitle" color={color} className="shrink text-center">
        {label}
      </Typography>
    </Pressable>
  );
}
