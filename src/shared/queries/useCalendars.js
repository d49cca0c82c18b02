import { useMemo } from "react";
import { useServices } from "../hooks/useServices";
import { chooseDefaultCalendar } from "../lib/calendarReferences";
import { usePreferencesStore } from "../stores/preferencesStore";
import { queryKeys } from "./queryKeys";
import { useProtectedQuery } from "./useProtectedQuery";

const NO_CALENDARS = [];

/**
 * Returns the device calendars, with the `status`, `permission` and `retry` of useProtectedQuery.
 */
export function useCalendars() {
  const { calendarStore } = useServices();
  const defaultReference = usePreferencesStore((state) => state.defaultCalendar);
  const { data: calendars = NO_CALENDARS, ...access } = useProtectedQuery(
    "calendarStore",
    queryKeys.calendars,
    () => calendarStore.listCalendars(),
  );
  const writableCalendars = useMemo(
    () => calendars.filter((calendar) => calendar.isWritable),
    [calendars],
  );
  const defaultCalendar = chooseDefaultCalendar(writableCalendars, defaultReference);
  const getTargetCalendar = (chosenId) =>
    writableCalendars.find(({ id }) => id === chosenId) ?? defaultCalendar;
  return { ...access, calendars, writableCalendars, defaultCalendar, getTargetCalendar };
}
