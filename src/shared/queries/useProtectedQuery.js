import { useQuery, useQueryClient } from "@tanstack/react-query";
import { PERMISSION_DENIED } from "../lib/serviceError";
import { restartQueries } from "./restartQueries";
import { usePermission } from "./usePermission";

/** Returns "loading", "blocked", "unavailable" or "ready" for the results of device queries. */
export function getQueryStatus(results) {
  const failedResult = results.find((result) => result.isError);
  if (failedResult) {
    return failedResult.error.code === PERMISSION_DENIED ? "blocked" : "unavailable";
  }
  return results.some((result) => result.isPending) ? "loading" : "ready";
}

/**
 * Runs a query once the permission of `serviceName` is granted. `status` is "loading",
 * "requestable", "blocked", "unavailable" or "ready". `data` keeps the last successful result
 * while "unavailable", and is undefined without the permission.
 */
export function useProtectedQuery(serviceName, queryKey, queryFn) {
  const queryClient = useQueryClient();
  const permission = usePermission(serviceName);
  const query = useQuery({ queryKey, queryFn, enabled: permission.isGranted });
  const status = permission.isGranted ? getQueryStatus([query]) : permission.status;

  return {
    status,
    data: permission.isGranted && status !== "blocked" ? query.data : undefined,
    permission,
    retry: () => Promise.all([permission.retry(), restartQueries(queryClient, queryKey)]),
  };
}
