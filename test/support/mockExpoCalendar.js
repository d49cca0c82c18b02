// Reproduces what expo-calendar does on each platform (docs/device-behaviour.md), in both its APIs.
import { Platform } from "react-native";

const MILLISECONDS_PER_DAY = 86_400_000;
const isAndroid = Platform.OS === "android";

export const device = {};

export function resetDevice() {
  Object.assign(device, {
    permission: { status: "granted", canAskAgain: true },
    calendars: [
      {
        id: "1",
        title: "Personnel",
        source: { name: "Compte" },
        color: "#2F50DC",
        allowsModifications: true,
        isVisible: true,
        isSynced: true,
      },
    ],
    events: [],
    updates: [],
    createdCalendars: [],
    openedEvents: [],
    activeCallCount: 0,
    maxActiveCallCount: 0,
    listError: null,
  });
}

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

/** Android truncates all-day dates to UTC midnight; iOS widens them to whole local days. */
function storeDates({ allDay, startDate, endDate }) {
  const [start, end] = [new Date(startDate), new Date(endDate)];
  if (allDay && isAndroid) {
    [start, end].forEach((date) =>
      date.setTime(Math.floor(date / MILLISECONDS_PER_DAY) * MILLISECONDS_PER_DAY),
    );
  } else if (allDay) {
    start.setHours(0, 0, 0, 0);
    end.setHours(23, 59, 59, 0);
  }
  return { startDate: start.toISOString(), endDate: end.toISOString() };
}

export function insertEvent(details) {
  const event = {
    id: String(device.events.length + 1),
    calendarId: "1",
    title: "",
    ...details,
    ...storeDates(details),
  };
  device.events.push(event);
  return event;
}

async function listEvents(calendarIds, start, end) {
  if (device.listError) throw device.listError;
  device.activeCallCount += 1;
  device.maxActiveCallCount = Math.max(device.maxActiveCallCount, device.activeCallCount);
  await Promise.resolve();
  device.activeCallCount -= 1;

  // iOS silently truncates a range to four years.
  const lastTime = Math.min(
    end,
    isAndroid ? Infinity : start.getTime() + 4 * 365 * MILLISECONDS_PER_DAY,
  );
  return device.events.filter(
    (event) =>
      calendarIds.includes(event.calendarId) &&
      new Date(event.startDate) <= lastTime &&
      new Date(event.endDate) >= start,
  );
}

function wrapEvent(event) {
  return {
    ...event,
    async update(changes) {
      device.updates.push(changes);
      Object.assign(event, changes, storeDates({ ...event, ...changes }));
    },
  };
}

function wrapCalendar(calendar) {
  return {
    ...calendar,
    createEvent: async (details) => insertEvent({ ...details, calendarId: calendar.id }),
    listEvents: async (start, end) => (await listEvents([calendar.id], start, end)).map(wrapEvent),
  };
}

export const rootApi = {
  EntityTypes: { EVENT: "event" },
  ExpoCalendarEvent: { get: async (eventId) => device.events.find(({ id }) => id === eventId) },
  getCalendarPermissions: async () => device.permission,
  requestCalendarPermissions: async () => device.permission,
  async getCalendars(entityType) {
    if (entityType !== "event" && !isAndroid) throw createCodedError("ERR_MISSION_PERMISSIONS");
    return device.calendars.map(wrapCalendar);
  },
  getDefaultCalendarSync() {
    if (isAndroid || device.calendars.length === 0) throw new Error("No default calendar");
    return device.calendars[0];
  },
  createCalendar: async (details) => device.createdCalendars.push(details),
  listEvents,
};

export const legacyApi = {
  async getEventAsync(eventId) {
    const event = device.events.find(({ id }) => id === eventId);
    if (!event) throw createCodedError(isAndroid ? "E_EVENT_NOT_FOUND" : "ERR_EVENT_NOT_FOUND");
    if (isAndroid && event.recurrenceRule === "") throw new Error("Malformed recurrence rule");
    return event;
  },
  async deleteEventAsync(eventId) {
    if (isAndroid && !device.events.some(({ id }) => id === eventId)) {
      throw createCodedError("E_EVENT_NOT_DELETED");
    }
    device.events = device.events.filter(({ id }) => id !== eventId);
  },
  openEventInCalendarAsync: async (parameters) => device.openedEvents.push(parameters),
};
