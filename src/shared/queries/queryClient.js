import { QueryClient } from "@tanstack/react-query";

const CACHE_DURATION_MS = 30 * 60 * 1000;

/**
 * Every query reads the device: it runs offline, and stays fresh until a write or the foreground
 * invalidates it.
 */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        staleTime: Infinity,
        gcTime: CACHE_DURATION_MS,
        retry: false,
        // Otherwise each new observer of a failed query restarts it, and hides its error state.
        retryOnMount: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: "always" },
    },
  });
}
