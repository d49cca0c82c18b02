import { TextInput } from "react-native";
import { useThemeColors } from "../hooks/useTheme";

/**
 * An unframed TextInput in the theme's colours; `label` is its accessible name and default
 * placeholder.
 */
export function TextEntry({ label, className = "font-app-regular text-body", ...inputProps }) {
  const colors = useThemeColors();
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      className={`min-h-11 min-w-0 flex-1 px-0 py-2.5 text-text ${className}`}
      {...inputProps}
    />
  );
}
