import { ToggleRow } from "../../shared/components/ToggleRow";
import { useServices } from "../../shared/hooks/useServices";
import { getYear } from "../../shared/lib/civilDate";
import { formatDate } from "../../shared/lib/frenchDates";
import { usePreferencesStore } from "../../shared/stores/preferencesStore";
import { useReminderSwitch } from "../hooks/useReminderSwitch";
import { findNextFireDate } from "../lib/reminderPlan";
import { OffsetChips } from "./OffsetChips";

/**
 * The switch and offsets of `reminder` (`{ setting, save }`). With `occurrenceDates`, it says when
 * it fires next.
 */
export function ReminderControls({
  title = "Me le rappeler",
  subtitle,
  reminder,
  occurrenceDates = [],
}) {
  const { clock } = useServices();
  const time = usePreferencesStore((state) => state.reminderTime);
  const { isOn, setIsOn } = useReminderSwitch(reminder);
  const now = clock.now();
  const nextFireDate = findNextFireDate({
    occurrenceDates,
    offsets: reminder.setting.offsets,
    now,
    time,
  });
  const status = nextFireDate
    ? `Prochain\u00a0: ${formatDate(nextFireDate, { withWeekday: true, withYear: getYear(nextFireDate) !== now.getFullYear() })} à ${time}`
    : subtitle;

  return (
    <>
      <ToggleRow
        title={title}
        subtitle={isOn ? status : "Aucun rappel"}
        isOn={isOn}
        onChange={setIsOn}
      />
      {isOn && <OffsetChips setting={reminder.setting} onChange={reminder.save} />}
    </>
  );
}
