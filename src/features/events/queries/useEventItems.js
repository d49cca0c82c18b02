import { useQueries, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { useServices } from "../../../shared/hooks/useServices";
import { getMonthRange, listMonthKeys } from "../../../shared/lib/dateRanges";
import { queryKeys } from "../../../shared/queries/queryKeys";
import { restartQueries } from "../../../shared/queries/restartQueries";
import { useCalendars } from "../../../shared/queries/useCalendars";
import { getQueryStatus } from "../../../shared/queries/useProtectedQuery";
import { usePreferencesStore } from "../../../shared/stores/preferencesStore";
import { isCalendarVisible } from "../lib/calendarVisibility";
import { listEventItems } from "../lib/eventItems";

function combineResults(results) {
  return {
    pages: results.map((result) => result.data).filter(Boolean),
    status: getQueryStatus(results),
  };
}

/**
 * Returns the CalendarItems of the visible calendars in `range`, and the `access` state of the
 * calendar. Months are cached one by one, unless `isSingleQuery`: a search spans years and is
 * indexed once.
 */
export function useEventItems(range, { isSingleQuery = false } = {}) {
  const { calendarStore } = useServices();
  const queryClient = useQueryClient();
  const { calendars, status: calendarsStatus, permission, retry } = useCalendars();
  const choices = usePreferencesStore((state) => state.calendarVisibility);

  const queryRanges = isSingleQuery ? [range] : listMonthKeys(range).map(getMonthRange);
  const { pages, status } = useQueries({
    queries: queryRanges.map((queryRange) => ({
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
