import { useIsFetching } from "@tanstack/react-query";
import { useCallback } from "react";
import { useBirthdayPeople } from "../features/birthdays/hooks/useBirthdayPeople";
import { createBirthdayReminderSource } from "../features/birthdays/lib/birthdayReminders";
import { useFeastFilter } from "../features/feasts/hooks/useFeastFilter";
import { createFeastReminderSource } from "../features/feasts/lib/feastReminders";
import { indexReminderSettings } from "../notifications/lib/reminderSettings";
import { useReminderStore } from "../notifications/stores/reminderStore";
import { queryKeys } from "../shared/queries/queryKeys";
import { useStorageFailureStore } from "../shared/stores/storageConnection";

/**
 * Returns the function that builds every reminder source, or null while one of their inputs is
 * unknown.
 */
export function useReminderSources() {
  const { people, access } = useBirthdayPeople();
  const feastFilter = useFeastFilter();
  const reminderState = useReminderStore();
  const isReadingContacts = useIsFetching({ queryKey: queryKeys.contactList }) > 0;
  const hasUnreadStore = useStorageFailureStore((failures) =>
    Object.values(failures).some(({ kind }) => kind !== "write"),
  );

  const createSources = useCallback(
    () => [
      createBirthdayReminderSource(people, reminderState),
      createFeastReminderSource(indexReminderSettings(reminderState.reminders).feast, feastFilter),
    ],
    [people, reminderState, feastFilter],
  );

  // Planning from a failed read would cancel reminders that are still due.
  const areContactsUnknown =
    isReadingContacts || access.status === "loading" || access.status === "unavailable";
  return areContactsUnknown || hasUnreadStore ? null : createSources;
}
