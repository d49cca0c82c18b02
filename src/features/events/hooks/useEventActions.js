import { useNavigation } from "@react-navigation/native";
import { showDialog } from "../../../shared/stores/dialogStore";
import { getEventTitle } from "../lib/eventItems";
import { useEventMutation } from "../queries/useEventMutation";

/**
 * Editing and deleting `event`. A series opens in the system calendar, because the module can
 * rewrite all of it.
 */
export function useEventActions(event, onDeleted) {
  const navigation = useNavigation();
  const mutation = useEventMutation();

  function openInSystemCalendar() {
    mutation.runWrite((calendarStore) => calendarStore.openEvent(event));
  }

  function confirmDeletion() {
    showDialog({
      title: "Supprimer cet événement\u00a0?",
      message: `«\u00a0${getEventTitle(event)}\u00a0» sera supprimé du calendrier du téléphone.`,
      actions: [
        {
          label: "Supprimer",
          variant: "destructive",
          onPress: () =>
            mutation.runWrite((calendarStore) => calendarStore.deleteEvent(event.id), onDeleted),
        },
      ],
    });
  }

  return {
    editEvent: event.isRecurring
      ? openInSystemCalendar
      : () => navigation.navigate("EventEditor", { event }),
    deleteEvent: event.isRecurring ? openInSystemCalendar : confirmDeletion,
    isPending: mutation.isPending,
    hasFailed: mutation.error !== null,
  };
}
