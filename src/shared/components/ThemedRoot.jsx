import { vars } from "nativewind";
import { View } from "react-native";
import { useThemeScheme } from "../hooks/useTheme";
import palettes from "../styles/palettes.json";

function toRgbChannels(hexColor) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(" ");
}

function createColorVariables(palette) {
  const entries = Object.entries(palette).map(([token, color]) => [
    `--color-${token}`,
    toRgbChannels(color),
  ]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  light: createColorVariables(palettes.light),
  dark: createColorVariables(palettes.dark),
};

/** Fills a window and defines the variables that the colour classes of its descendants read. */
export function ThemedRoot({ children }) {
  return (
    <View className="flex-1" style={COLOR_VARIABLES[useThemeScheme()]}>
      {children}
    </View>
  );
}
