import { useServices } from "../../../shared/hooks/useServices";
import { queryKeys } from "../../../shared/queries/queryKeys";
import { useProtectedQuery } from "../../../shared/queries/useProtectedQuery";

/** Returns the current state of `listedEvent` as `event`, or null once it has been deleted. */
export function useEvent(listedEvent) {
  const { calendarStore } = useServices();

  // Reading a series by id gives its first occurrence, so an occurrence is looked up on its day.
  async function findCurrentEvent() {
    if (!listedEvent.isRecurring) return calendarStore.findEvent(listedEvent.id);
    const occurrences = (await calendarStore.listEvents(listedEvent)).filter(
      ({ id }) => id === listedEvent.id,
    );
    const sameDayOccurrences = occurrences.filter(
      ({ startDate }) => startDate === listedEvent.startDate,
    );
    return (
      sameDayOccurrences.find(({ startTime }) => startTime === listedEvent.startTime) ??
      sameDayOccurrences[0] ??
      null
    );
  }

  const { data, ...access } = useProtectedQuery(
    "calendarStore",
    queryKeys.event(listedEvent),
    findCurrentEvent,
  );
  return { event: data === undefined ? listedEvent : data, access };
}
