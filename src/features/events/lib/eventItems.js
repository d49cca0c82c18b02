import { overlapsRange } from "../../../shared/lib/dateRanges";

export function getEventTitle(event) {
  return event.title.trim() || "Sans titre";
}

/** All the occurrences of a series share one id. */
export function getEventKey(event) {
  return `event:${event.id}:${event.startTime ?? event.startDate}`;
}

/**
 * Returns the CalendarItems of the events of `calendars` that overlap `range`. `eventLists` are the
 * results of consecutive queries, so an event that spans two of them is in both.
 */
export function listEventItems(range, eventLists, calendars) {
  const calendarsById = new Map(calendars.map((calendar) => [calendar.id, calendar]));
  const itemsByKey = new Map();
  for (const event of eventLists.flat()) {
    const calendar = calendarsById.get(event.calendarId);
    if (!calendar || !overlapsRange(event, range)) continue;
    const key = getEventKey(event);
    itemsByKey.set(key, {
      key,
      kind: "event",
      title: getEventTitle(event),
      subtitle: event.location,
      startDate: event.startDate,
      endDate: event.endDate,
      sourceId: event.id,
      startTime: event.startTime,
      event,
      calendar,
    });
  }
  return [...itemsByKey.values()];
}
