import { useMemo } from "react";
import { useBirthdayPeople } from "../../birthdays/hooks/useBirthdayPeople";
import { listBirthdayItems } from "../../birthdays/lib/birthdayItems";
import { useEventItems } from "../../events/queries/useEventItems";
import { useFeastFilter } from "../../feasts/hooks/useFeastFilter";
import { listFeastItems } from "../../feasts/lib/feastItems";
import { useNameDayMatches } from "../../nameDays/hooks/useNameDayMatches";
import { listNameDayItems } from "../../nameDays/lib/nameDayCalendar";
import { listSchoolHolidayItems } from "../../schoolHolidays/lib/schoolHolidayItems";
import { removeRepeatedEvents } from "../lib/calendarItems";

/**
 * Returns the unsorted CalendarItems of every source but the saints in a date range. Reference
 * items are there from the first render; contacts and events join them when the device answers.
 */
export function useCalendarItems({ startDate, endDate }, eventOptions) {
  const range = useMemo(() => ({ startDate, endDate }), [startDate, endDate]);
  const feastFilter = useFeastFilter();
  const { people, access: contactsAccess } = useBirthdayPeople();
  const { matches } = useNameDayMatches();
  const { items: eventItems, access: calendarAccess } = useEventItems(range, eventOptions);

  const ownItems = useMemo(
    () => [
      ...listBirthdayItems(range, people),
      ...listNameDayItems(range, matches),
      ...listFeastItems(range, feastFilter),
      ...listSchoolHolidayItems(range, feastFilter.zone),
    ],
    [range, people, matches, feastFilter],
  );
  const items = useMemo(
    () => [...ownItems, ...removeRepeatedEvents(eventItems, ownItems)],
    [ownItems, eventItems],
  );

  return { items, calendarAccess, contactsAccess };
}
