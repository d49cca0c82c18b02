import { useThemeColors } from "../hooks/useTheme";

/** Draws the Lucide component `icon` in the palette token `color`. */
export function Icon({ icon: Glyph, color = "text", size = 22, strokeWidth = 1.8 }) {
  const colors = useThemeColors();
  return <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} aria-hidden />;
}
