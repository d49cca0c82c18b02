import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "../../../shared/hooks/useServices";
import { queryKeys } from "../../../shared/queries/queryKeys";
import { restartQueries } from "../../../shared/queries/restartQueries";
import { getScopeKey, listExportedScopes } from "../lib/exportRecords";

export function useExportedScopes() {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: queryKeys.exportedScopes,
    queryFn: () => listExportedScopes(storage),
  });
  return {
    exportedScopes: query.data ?? [],
    isLoaded: query.isSuccess,
    hasFailed: query.isError,
    retry: () => restartQueries(queryClient, queryKeys.exportedScopes),
  };
}

/** Returns `{ scope, recordCount }` when `scope` has exported events, else null. */
export function useExportedScope(scope) {
  const { exportedScopes } = useExportedScopes();
  return (
    exportedScopes.find((exported) => getScopeKey(exported.scope) === getScopeKey(scope)) ?? null
  );
}
