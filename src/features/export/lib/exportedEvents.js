import { groupBy } from "../../../shared/lib/collections";
import { getEnclosingRange } from "../../../shared/lib/dateRanges";
import { findExportedItemKey } from "../../../shared/lib/exportMarker";

/**
 * Lists the calendar once over `ranges`, and resolves to `findExportedEvent(itemKey, record)`,
 * which gives the event that carries that item's marker, or null when it is confirmed gone.
 */
export async function createExportedEventFinder(calendarStore, ranges) {
  const writableIds = (await calendarStore.listCalendars())
    .filter(({ isWritable }) => isWritable)
    .map(({ id }) => id);
  // A marker in a read-only calendar comes from someone else's export.
  const events = (await calendarStore.listEvents(getEnclosingRange(ranges))).filter(
    ({ calendarId }) => writableIds.includes(calendarId),
  );
  const eventsByItemKey = groupBy(events, (event) => findExportedItemKey(event.notes));

  return async function findExportedEvent(itemKey, record) {
    const listedEvents = eventsByItemKey.get(itemKey) ?? [];
    if (record) {
      // A list omits moved events and hidden calendars, so absence from it proves nothing.
      const recordedEvent =
        listedEvents.find((event) => event.id === record.deviceEventId) ??
        (await calendarStore.findEvent(record.deviceEventId));
      // After a restore, an Android id can designate one of the user's own events.
      if (recordedEvent && findExportedItemKey(recordedEvent.notes) === itemKey) {
        return recordedEvent;
      }
    }
    return listedEvents[0] ?? null;
  };
}
