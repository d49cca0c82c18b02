import { useQueries, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { useServices } from "../../../shared/hooks/useServices";
import { getMonthRange, listMonthKeys } from "../../../shared/lib/dateRanges";
import { queryKeys } from "../../../shared/queries/queryKeys";
import { useCalendars } from "../../../shared/queries/useCalendars";
import { restartQueries } from "../../../shared/queries/restartQueries";
import { getQueryStatus } from "../../../shared/queries/useProtectedQuery";
import { usePreferencesStore } from "../../../shared/stores/preferencesStore";
import { isCalendarVisible } from "../lib/calendarVisibility";
import { listEventItems } from "../lib/eventItems";

const MAX_MONTHLY_QUERIES = 24;

/** Months are cached one by one. A search spans years, and is one query so that it is merged once. */
function listQueryRanges(range) {
  const monthKeys = listMonthKeys(range);
  return monthKeys.length > MAX_MONTHLY_QUERIES ? [range] : monthKeys.map(getMonthRange);
}

function combineResults(results) {
  return {
    pages: results.map((result) => result.data).filter(Boolean),
    status: getQueryStatus(results),
  };
}

/** Returns the CalendarItems of the visible calendars in `range`, and the `access` state of the calendar. */
export function useEventItems(range) {
  const { calendarStore } = useServices();
  const queryClient = useQueryClient();
  const { calendars, status: calendarsStatus, permission, retry } = useCalendars();
  const choices = usePreferencesStore((state) => state.calendarVisibility);

  const { pages, status } = useQueries({
    queries: listQueryRanges(range).map((queryRange) => ({
      queryKey: queryKeys.eventsInRange(queryRange),
      queryFn: async () => ({
        startDate: queryRange.startDate,
        events: await calendarStore.listEvents(queryRange),
      }),
      enabled: permission.isGranted,
    })),
    combine: combineResults,
  });

  const items = useMemo(
    () =>
      listEventItems(
        range,
        pages,
        calendars.filter((calendar) => isCalendarVisible(calendar, calendars, choices)),
      ),
    [range, pages, calendars, choices],
  );

  return {
    items,
    access: {
      status: calendarsStatus === "ready" ? status : calendarsStatus,
      permission,
      retry: () => Promise.all([retry(), restartQueries(queryClient, queryKeys.events)]),
    },
  };
}
