import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { HiddenContactsProvider } from "../features/birthdays/components/HiddenContactsProvider";
import { ServicesContext } from "../shared/hooks/useServices";
import { createQueryClient } from "../shared/queries/queryClient";
import "../shared/styles/global.css";
import { BackgroundTasks } from "./BackgroundTasks";
import { CrashScreen } from "./CrashScreen";
import { AppNavigation } from "./navigation/AppNavigation";
import { ThemeProvider } from "./ThemeProvider";
import { TodayProvider } from "./TodayProvider";
import { usePersistedStores } from "./usePersistedStores";

/**
 * `services` are the device adapters, or their fakes. The splash screen covers the loading of
 * stored data.
 */
export function App({ services }) {
  const [queryClient] = useState(createQueryClient);
  const isLoaded = usePersistedStores(services.storage);

  useEffect(() => {
    if (isLoaded) services.systemUi.hideSplashScreen();
  }, [isLoaded, services]);

  if (!isLoaded) return null;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemeProvider>
              <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => queryClient.clear()}>
                <TodayProvider>
                  <BackgroundTasks />
                  <HiddenContactsProvider>
                    <AppNavigation />
                  </HiddenContactsProvider>
                </TodayProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
