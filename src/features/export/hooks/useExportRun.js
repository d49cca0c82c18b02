import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useServices } from "../../../shared/hooks/useServices";
import { queryKeys } from "../../../shared/queries/queryKeys";

/** Drives `operation` (exportItems or removeExports): start, progress, stop and summary. */
export function useExportRun(operation) {
  const services = useServices();
  const queryClient = useQueryClient();
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState({ processedCount: 0, total: 0, isStopping: false });

  const mutation = useMutation({
    // Mutations of one scope run in series, so two runs never write the same records.
    scope: { id: "export" },
    mutationFn: (parameters) =>
      operation({
        ...services,
        ...parameters,
        onProgress: (processedCount) => setProgress((current) => ({ ...current, processedCount })),
      }),
    onSettled() {
      controllerRef.current = null;
      queryClient.invalidateQueries({ queryKey: queryKeys.exportedScopes });
      queryClient.invalidateQueries({ queryKey: queryKeys.events });
    },
  });

  function start(parameters, total) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setProgress({ processedCount: 0, total, isStopping: false });
    mutation.mutate({ ...parameters, signal: controllerRef.current.signal });
  }

  function stop() {
    controllerRef.current?.abort();
    setProgress((current) => ({ ...current, isStopping: true }));
  }

  return {
    ...progress,
    isRunning: mutation.isPending,
    // A stop unlocks the sheet at once, so a device call that never settles cannot trap the user.
    isLocked: mutation.isPending && !progress.isStopping,
    summary: mutation.data ?? null,
    start,
    stop,
    reset: mutation.reset,
  };
}
