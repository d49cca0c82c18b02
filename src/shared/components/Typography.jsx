import { Text } from "react-native";

const VARIANT_CLASSES = {
  figure: "font-app-bold text-figure",
  title: "font-app-bold text-title",
  heading: "font-app-bold text-heading",
  subheading: "font-app-semibold text-subheading",
  rowTitle: "font-app-semibold text-body",
  body: "font-app-regular text-body",
  label: "font-app-semibold text-caption",
  caption: "font-app-medium text-caption",
  tab: "font-app-medium text-tab",
  activeTab: "font-app-bold text-tab",
};
// Large variants are legible sooner, and would otherwise break inside words at a 200% font scale.
const MAX_FONT_SCALES = { figure: 1.4, title: 1.4, heading: 1.6, tab: 1.15, activeTab: 1.15 };
const TABULAR_STYLE = { fontVariant: ["tabular-nums"] };

export function Typography({
  variant = "body",
  color = "text",
  isTabular = false,
  className = "",
  ...textProps
}) {
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} text-${color} ${className}`}
      style={isTabular ? TABULAR_STYLE : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
    />
  );
}
