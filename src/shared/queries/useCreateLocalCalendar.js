import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useServices } from "../hooks/useServices";
import { showToast } from "../stores/toastStore";
import { queryKeys } from "./queryKeys";

export function useCreateLocalCalendar() {
  const { calendarStore } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => calendarStore.createLocalCalendar(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.calendars }),
    onError: () => showToast("Le calendrier n’a pas pu être créé. Réessayez."),
  });
}
