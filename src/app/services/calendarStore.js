// Neither expo-calendar API is sound alone, so each operation uses the one that is:
// see docs/device-behaviour.md before changing a call.
import * as Calendar from "expo-calendar";
import * as LegacyCalendar from "expo-calendar/legacy";
import * as Linking from "expo-linking";
import pLimit from "p-limit";
import { Platform } from "react-native";
import { addDays, toLocalInstant } from "../../shared/lib/civilDate";
import { overlapsRange, splitRange } from "../../shared/lib/dateRanges";
import { mergeEventPages } from "../../shared/lib/eventPages";
import { assertPermissionGranted, toPermissionStatus } from "../../shared/lib/permissionStatus";
import { callDevice } from "../../shared/lib/serviceError";
import { withTimeout } from "../../shared/lib/timeouts";
import palettes from "../../shared/styles/palettes.json";
import {
  toDeviceCalendar,
  toDeviceEvent,
  toNativeChanges,
  toNativeDates,
  toNativeDraft,
} from "./calendarMapping";

// Event properties are read synchronously, so short queries keep the JavaScript thread responsive.
const MAX_QUERY_DAYS = 62;
const CALL_TIMEOUT_MS = 60_000;
const NOT_FOUND_CODES = ["E_EVENT_NOT_FOUND", "ERR_EVENT_NOT_FOUND"];
const LOCAL_CALENDAR_NAME = "Almacoq";

async function getPermission() {
  return toPermissionStatus(await Calendar.getCalendarPermissions());
}

async function assertPermission() {
  assertPermissionGranted(await getPermission());
}

function listNativeCalendars() {
  return Calendar.getCalendars(Calendar.EntityTypes.EVENT);
}

async function findNativeCalendar(calendarId) {
  return (await listNativeCalendars()).find((calendar) => calendar.id === calendarId);
}

function findPrimaryCalendarId() {
  if (Platform.OS !== "ios") return null;
  try {
    return Calendar.getDefaultCalendarSync().id;
  } catch {
    // The getter throws when the device has no default calendar.
    return null;
  }
}

/** Android compares all-day events in UTC, so a query needs one more day on each side. */
function getQueryBounds({ startDate, endDate }) {
  return [toLocalInstant(addDays(startDate, -1)), toLocalInstant(addDays(endDate, 1))];
}

async function listCalendars() {
  const primaryCalendarId = findPrimaryCalendarId();
  return (await listNativeCalendars()).map((calendar) =>
    toDeviceCalendar(calendar, primaryCalendarId),
  );
}

async function queryEvents(range) {
  const calendarIds = (await listNativeCalendars()).map((calendar) => calendar.id);
  if (calendarIds.length === 0) return [];
  const nativeEvents = await Calendar.listEvents(calendarIds, ...getQueryBounds(range));
  return nativeEvents.map(toDeviceEvent).filter((event) => overlapsRange(event, range));
}

async function findEvent(eventId) {
  try {
    return toDeviceEvent(await LegacyCalendar.getEventAsync(eventId));
  } catch (error) {
    if (NOT_FOUND_CODES.includes(error.code)) return null;
    // On Android, the legacy reader throws on the empty recurrence rule that some accounts store.
    if (Platform.OS === "android") {
      return toDeviceEvent(await Calendar.ExpoCalendarEvent.get(eventId));
    }
    throw error;
  }
}

async function createEvent(draft) {
  const calendar = await findNativeCalendar(draft.calendarId);
  if (!calendar) throw new Error(`calendarId ${draft.calendarId} does not exist`);
  return String((await calendar.createEvent(toNativeDraft(draft))).id);
}

async function updateEvent(eventId, changes) {
  const event = await findEvent(eventId);
  if (!event) return false;
  if (event.isRecurring) throw new Error(`eventId ${eventId} is recurring`);

  // Only the objects from a calendar's own listEvents convert dates and nulls in update().
  const calendar = await findNativeCalendar(event.calendarId);
  const candidates = await calendar.listEvents(
    ...getQueryBounds({ startDate: event.startDate, endDate: addDays(event.startDate, 1) }),
  );
  const nativeEvent = candidates.find((candidate) => String(candidate.id) === eventId);
  if (!nativeEvent) throw new Error(`eventId ${eventId} is not listed on ${event.startDate}`);

  // The iOS module sets the dates before the all-day flag, while EventKit would still drop their
  // times.
  if (Platform.OS === "ios" && event.allDay && changes.schedule?.allDay === false) {
    await nativeEvent.update({ allDay: false });
  }
  await nativeEvent.update(toNativeChanges(event, changes));
  return true;
}

async function deleteEvent(eventId) {
  // Android rejects the deletion of a missing event with the same code as a real failure.
  const event = await findEvent(eventId);
  if (!event) return;
  if (event.isRecurring) throw new Error(`eventId ${eventId} is recurring`);
  await LegacyCalendar.deleteEventAsync(eventId, { futureEvents: false });
}

async function createLocalCalendar() {
  await Calendar.createCalendar({
    title: LOCAL_CALENDAR_NAME,
    name: LOCAL_CALENDAR_NAME,
    color: palettes.light.accent,
    ownerAccount: LOCAL_CALENDAR_NAME,
    accessLevel: "owner",
    source: { isLocalAccount: true, name: LOCAL_CALENDAR_NAME },
  });
}

async function openEvent(event) {
  // Android's event intent names the series but not the occurrence, so its day opens instead.
  if (Platform.OS === "android") {
    const time = event.startTime ?? toLocalInstant(event.startDate, "12:00").getTime();
    await Linking.openURL(`content://com.android.calendar/time/${time}`);
    return;
  }

  const instanceStartDate = toNativeDates(event).startDate.toISOString();
  await LegacyCalendar.openEventInCalendarAsync(
    { id: event.id, instanceStartDate },
    { allowsEditing: true },
  );
}

export function createCalendarStore() {
  // Android shares its date formatters between threads, so parallel calls can corrupt dates.
  const enqueue = pLimit(1);

  function callCalendar(name, operation) {
    const operationName = `calendarStore.${name}`;
    const callOperation = () => callDevice(operationName, () => assertPermission().then(operation));
    // The timeout keeps one call that never settles from blocking every later one.
    return enqueue(() => withTimeout(callOperation(), CALL_TIMEOUT_MS, operationName));
  }

  /** Resolves to the events of every calendar that overlap the civil `range`. */
  async function listEvents(range) {
    const pages = [];
    for (const part of splitRange(range, MAX_QUERY_DAYS)) {
      pages.push({
        startDate: part.startDate,
        events: await callCalendar("listEvents", () => queryEvents(part)),
      });
    }
    return mergeEventPages(pages);
  }

  return {
    canCreateLocalCalendar: Platform.OS === "android",
    getPermission: () => callDevice("calendarStore.getPermission", getPermission),
    requestPermission: () =>
      callDevice("calendarStore.requestPermission", async () =>
        toPermissionStatus(await Calendar.requestCalendarPermissions()),
      ),
    listCalendars: () => callCalendar("listCalendars", listCalendars),
    listEvents,
    findEvent: (eventId) => callCalendar("findEvent", () => findEvent(eventId)),
    createEvent: (draft) => callCalendar("createEvent", () => createEvent(draft)),
    // Resolves to false when the event no longer exists.
    updateEvent: (eventId, changes) =>
      callCalendar("updateEvent", () => updateEvent(eventId, changes)),
    deleteEvent: (eventId) => callCalendar("deleteEvent", () => deleteEvent(eventId)),
    createLocalCalendar: () => callCalendar("createLocalCalendar", createLocalCalendar),
    // Not queued: on iOS it settles only when the user closes the system screen.
    openEvent: (event) => callDevice("calendarStore.openEvent", () => openEvent(event)),
  };
}
