import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState } from "react";
import { OnboardingScreen } from "../../features/onboarding/screens/OnboardingScreen";
import { useServices } from "../../shared/hooks/useServices";
import { useThemeScheme } from "../../shared/hooks/useTheme";
import { usePreferencesStore } from "../../shared/stores/preferencesStore";
import palettes from "../../shared/styles/palettes.json";
import { openNotificationTarget } from "./notificationTargets";
import { OverlayLayers } from "./OverlayLayers";
import { STACK_SCREENS } from "./stackScreens";

const Stack = createNativeStackNavigator();

function withBackground(theme, background) {
  return { ...theme, colors: { ...theme.colors, background } };
}

const NAVIGATION_THEMES = {
  light: withBackground(DefaultTheme, palettes.light.surface),
  dark: withBackground(DarkTheme, palettes.dark.surface),
};

export function AppNavigation() {
  const { notifier } = useServices();
  const navigationRef = useNavigationContainerRef();
  const isOnboarded = usePreferencesStore((state) => state.onboarded);
  const [isReady, setIsReady] = useState(false);
  const screens = isOnboarded ? STACK_SCREENS : { Onboarding: OnboardingScreen };

  useEffect(() => {
    if (!isReady || !isOnboarded) return undefined;
    return notifier.subscribeToTaps((target) => openNotificationTarget(navigationRef, target));
  }, [isOnboarded, isReady, navigationRef, notifier]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEMES[useThemeScheme()]}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <OverlayLayers>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </OverlayLayers>
    </NavigationContainer>
  );
}
