import { createContext, useContext } from "react";
import palettes from "../styles/palettes.json";

export const ColorSchemeContext = createContext("light");

/** Returns "light" or "dark": the appearance preference, resolved against the system setting. */
export function useThemeScheme() {
  return useContext(ColorSchemeContext);
}

/** Returns the current palette, for props that take a colour value instead of a class name. */
export function useThemeColors() {
  return palettes[useThemeScheme()];
}
