import { ReminderControls } from "../../../notifications/components/ReminderControls";
import { useToday } from "../../../shared/hooks/useToday";
import { getYear } from "../../../shared/lib/civilDate";
import { useFeastReminder } from "../hooks/useFeastReminder";
import { listOccurrencesOfFeast } from "../lib/feastOccurrences";

export function FeastReminderControls({ feastId }) {
  const occurrences = listOccurrencesOfFeast(feastId, getYear(useToday()), 3);
  return (
    <ReminderControls
      reminder={useFeastReminder(feastId)}
      occurrenceDates={occurrences.map(({ date }) => date)}
    />
  );
}
