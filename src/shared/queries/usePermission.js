import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "../hooks/useServices";
import { isPermissionGranted } from "../lib/permissionStatus";
import { showToast } from "../stores/toastStore";
import { queryKeys } from "./queryKeys";
import { restartQueries } from "./restartQueries";

/**
 * Returns the permission of `serviceName`: "calendarStore", "contactStore" or "notifier".
 * `status` is a permission status, "loading", or "unavailable" when it cannot be read.
 */
export function usePermission(serviceName) {
  const services = useServices();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.permission(serviceName);
  const query = useQuery({ queryKey, queryFn: () => services[serviceName].getPermission() });
  const status = query.isError ? "unavailable" : (query.data ?? "loading");

  /** Shows the system prompt and resolves to the resulting status. */
  async function request() {
    try {
      const nextStatus = await services[serviceName].requestPermission();
      queryClient.setQueryData(queryKey, nextStatus);
      return nextStatus;
    } catch {
      showToast("L’autorisation n’a pas pu être demandée. Réessayez.");
      return "unavailable";
    }
  }

  function openSettings() {
    return services.linking
      .openSettings()
      .catch(() => showToast("Ouvrez les réglages du téléphone, puis Almacoq."));
  }

  return {
    status,
    isGranted: isPermissionGranted(status),
    request,
    openSettings,
    retry: () => restartQueries(queryClient, queryKey),
  };
}
