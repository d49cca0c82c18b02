import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";
import { useServices } from "../../../shared/hooks/useServices";
import { queryKeys } from "../../../shared/queries/queryKeys";

/**
 * Returns `runWrite(write, onSuccess)`, which calls `write(calendarStore)` unless one is under way, then
 * reloads the events.
 */
export function useEventMutation() {
  const { calendarStore } = useServices();
  const queryClient = useQueryClient();
  // State would lag behind the second press of a double tap.
  const isRunningRef = useRef(false);

  const { mutate, isPending, error } = useMutation({
    mutationFn: (write) => write(calendarStore),
    onSettled() {
      isRunningRef.current = false;
      queryClient.invalidateQueries({ queryKey: queryKeys.events });
    },
  });

  function runWrite(write, onSuccess) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(write, { onSuccess });
  }

  return { runWrite, isPending, error };
}
