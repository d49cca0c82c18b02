import { ReminderBell } from "../../../notifications/components/ReminderBell";
import { useBirthdayReminder } from "../hooks/useBirthdayReminder";

export function BirthdayBell({ person }) {
  return <ReminderBell name={person.displayName} reminder={useBirthdayReminder(person)} />;
}
