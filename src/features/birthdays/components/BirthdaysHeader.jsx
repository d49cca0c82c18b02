import { useMemo } from "react";
import { useReminderStore } from "../../../notifications/stores/reminderStore";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { formatCount, joinDetails } from "../../../shared/lib/frenchText";
import { usePermission } from "../../../shared/queries/usePermission";
import { resolveBirthdaySetting } from "../lib/birthdayReminders";

/**
 * Counts `people` and their reminders. It subscribes on its own, so a bell does not render the list
 * again.
 */
export function BirthdaysHeader({ people, children }) {
  const reminderState = useReminderStore();
  const { isGranted } = usePermission("notifier");
  const reminderCount = useMemo(
    () =>
      isGranted
        ? people.filter((person) => resolveBirthdaySetting(person, reminderState).setting.isEnabled)
            .length
        : 0,
    [isGranted, people, reminderState],
  );
  const counts = joinDetails(
    formatCount(people.length, "proche"),
    reminderCount > 0 ? formatCount(reminderCount, "rappel") : "aucun rappel",
  );

  return (
    <ScreenHeader overline={people.length > 0 ? counts : "Vos proches"} title="Anniversaires">
      {children}
    </ScreenHeader>
  );
}
