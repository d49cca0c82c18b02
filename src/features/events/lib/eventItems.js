import { overlapsRange } from "../../../shared/lib/dateRanges";
import { mergeEventPages } from "../../../shared/lib/eventPages";

export function getEventTitle(event) {
  return event.title.trim() || "Sans titre";
}

function toEventItem(event, calendar) {
  return {
    // All the occurrences of a series share one id.
    key: `event:${event.id}:${event.startTime ?? event.startDate}`,
    kind: "event",
    title: getEventTitle(event),
    subtitle: event.location,
    startDate: event.startDate,
    endDate: event.endDate,
    sourceId: event.id,
    startTime: event.startTime,
    event,
    calendar,
  };
}

/**
 * Returns the CalendarItems of the events of `calendars` that overlap `range`. `pages` are the
 * results of consecutive queries, `[{ startDate, events }]`.
 */
export function listEventItems(range, pages, calendars) {
  const calendarsById = new Map(calendars.map((calendar) => [calendar.id, calendar]));
  return mergeEventPages(pages)
    .filter((event) => calendarsById.has(event.calendarId) && overlapsRange(event, range))
    .map((event) => toEventItem(event, calendarsById.get(event.calendarId)));
}
