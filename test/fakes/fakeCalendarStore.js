import { overlapsRange } from "../../src/shared/lib/dateRanges";
import { ServiceError, UNAVAILABLE } from "../../src/shared/lib/serviceError";
import { createFakeOperations, createFakePermission } from "./fakeBehaviour";

const EVENT_DEFAULTS = {
  location: "",
  notes: "",
  isRecurring: false,
  startTime: null,
  endTime: null,
};

export function buildCalendar(fields) {
  return {
    accountName: "iCloud",
    color: "#2F50DC",
    isWritable: true,
    isPrimary: false,
    isBirthdayCalendar: false,
    ...fields,
  };
}

/**
 * An in-memory CalendarStore. `events` is a Map by id that tests read and change as another app
 * would.
 */
export function createFakeCalendarStore({
  status = "granted",
  calendars = [buildCalendar({ id: "personal", title: "Personnel", isPrimary: true })],
  events: initialEvents = [],
  canCreateLocalCalendar = true,
} = {}) {
  const { permission, permissionOperations, requirePermission } = createFakePermission(status);
  const events = new Map(initialEvents.map((event) => [event.id, { ...EVENT_DEFAULTS, ...event }]));
  const openedEventIds = [];
  let nextEventId = 1;

  function assertWritable({ calendarId, isRecurring }) {
    const calendar = calendars.find((candidate) => candidate.id === calendarId);
    if (!calendar?.isWritable || isRecurring) {
      throw new ServiceError(UNAVAILABLE, `the event in calendarId ${calendarId} is not writable`);
    }
  }

  const operations = createFakeOperations({
    ...permissionOperations,
    listCalendars: requirePermission(() => [...calendars]),
    listEvents: requirePermission((range) =>
      [...events.values()].filter((event) => overlapsRange(event, range)),
    ),
    findEvent: requirePermission((eventId) => events.get(eventId) ?? null),
    createEvent: requirePermission((draft) => {
      assertWritable(draft);
      while (events.has(String(nextEventId))) nextEventId += 1;
      const id = String(nextEventId++);
      events.set(id, { ...EVENT_DEFAULTS, ...draft, id });
      return id;
    }),
    updateEvent: requirePermission((eventId, { schedule, ...textChanges }) => {
      if (!events.has(eventId)) return false;
      assertWritable(events.get(eventId));
      events.set(eventId, { ...events.get(eventId), ...textChanges, ...schedule });
      return true;
    }),
    deleteEvent: requirePermission((eventId) => {
      if (events.has(eventId)) assertWritable(events.get(eventId));
      events.delete(eventId);
    }),
    createLocalCalendar: requirePermission(() => {
      calendars.push(buildCalendar({ id: "local", title: "Almacoq", accountName: "Almacoq" }));
    }),
    openEvent: requirePermission((event) => {
      openedEventIds.push(event.id);
    }),
  });

  return {
    ...operations,
    canCreateLocalCalendar,
    permission,
    calendars,
    events,
    openedEventIds,
    listTitles: () => [...events.values()].map(({ title }) => title),
  };
}
