import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { ThemedRoot } from "../shared/components/ThemedRoot";
import { useServices } from "../shared/hooks/useServices";
import { ColorSchemeContext } from "../shared/hooks/useTheme";
import { usePreferencesStore } from "../shared/stores/preferencesStore";

export function ThemeProvider({ children }) {
  const { systemUi } = useServices();
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;

  useEffect(() => {
    systemUi.setAppearance(appearance);
  }, [appearance, systemUi]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <ThemedRoot>{children}</ThemedRoot>
    </ColorSchemeContext>
  );
}
