// Converts between expo-calendar's objects and the app's.
//
// A DeviceEvent is { id, calendarId, title, location, notes, isRecurring } plus a schedule:
// { allDay, startDate, endDate, startTime, endTime }. The dates are the civil range that it covers;
// the times are epoch milliseconds, or null for an all-day event.
import { Platform } from "react-native";
import {
  addDays,
  getLocalDateRange,
  getUtcDate,
  toLocalInstant,
  toUtcTime,
} from "../../shared/lib/civilDate";
import palettes from "../../shared/styles/palettes.json";

const MILLISECONDS_PER_SECOND = 1000;

export function toDeviceCalendar(calendar, primaryCalendarId) {
  // Android accepts writes to hidden and unsynchronized calendars, then never lists those events.
  const isListed = Platform.OS !== "android" || (calendar.isVisible && calendar.isSynced);
  return {
    id: calendar.id,
    title: calendar.title || "Calendrier",
    accountName: calendar.source?.name ?? "",
    color: calendar.color ?? palettes.light.accent,
    isWritable: Boolean(calendar.allowsModifications && isListed),
    isPrimary: calendar.isPrimary === true || calendar.id === primaryCalendarId,
    isBirthdayCalendar:
      calendar.type === "birthdays" || Boolean(calendar.ownerAccount?.includes("#contacts@")),
  };
}

function readSchedule({ allDay, startDate, endDate }) {
  const startTime = new Date(startDate).getTime();
  // An Android series stores a duration, so reading it by id gives no end.
  const endTime = endDate ? Math.max(startTime, new Date(endDate).getTime()) : startTime;
  if (!allDay) {
    return { allDay: false, ...getLocalDateRange(startTime, endTime), startTime, endTime };
  }

  const range =
    Platform.OS === "android"
      ? {
          startDate: getUtcDate(startTime),
          endDate: addDays(getUtcDate(Math.max(startTime, endTime - 1)), 1),
        }
      : getLocalDateRange(startTime, endTime);
  return { allDay: true, ...range, startTime: null, endTime: null };
}

export function toDeviceEvent(event) {
  return {
    id: String(event.id),
    calendarId: String(event.calendarId),
    title: event.title ?? "",
    location: event.location ?? "",
    notes: event.notes ?? "",
    isRecurring: Boolean(event.recurrenceRule || event.originalId || event.isDetached),
    ...readSchedule(event),
  };
}

/** Android stores all-day events between UTC midnights; iOS from local midnight to 23:59:59. */
export function toNativeDates({ allDay, startDate, endDate, startTime, endTime }) {
  if (!allDay) return { startDate: new Date(startTime), endDate: new Date(endTime) };
  if (Platform.OS === "android") {
    return { startDate: new Date(toUtcTime(startDate)), endDate: new Date(toUtcTime(endDate)) };
  }
  return {
    startDate: toLocalInstant(startDate),
    endDate: new Date(toLocalInstant(endDate).getTime() - MILLISECONDS_PER_SECOND),
  };
}

function getNativeTimeZones(allDay) {
  const deviceTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (Platform.OS !== "android") return { timeZone: allDay ? null : deviceTimeZone };
  const timeZone = allDay ? "UTC" : deviceTimeZone;
  return { timeZone, endTimeZone: timeZone };
}

/**
 * `draft` is a schedule with `title`, and optional `location`, `notes` and `alarmOffsetMinutes`.
 */
export function toNativeDraft(draft) {
  const { title, location, notes, allDay, alarmOffsetMinutes = null } = draft;
  return {
    title,
    allDay,
    ...toNativeDates(draft),
    ...(allDay && Platform.OS === "android" && getNativeTimeZones(allDay)),
    ...(location && { location }),
    ...(notes && { notes }),
    // Android's provider fires "alert" alarms only.
    ...(alarmOffsetMinutes !== null && {
      alarms: [{ relativeOffset: alarmOffsetMinutes, method: "alert" }],
    }),
  };
}

/**
 * `changes` has any of `title`, `location`, `notes` and `schedule`. Omitted fields are kept; null
 * clears one.
 */
export function toNativeChanges(event, { schedule, ...textChanges }) {
  const isAllDayChanged = schedule !== undefined && schedule.allDay !== event.allDay;
  return {
    ...Object.fromEntries(
      Object.entries(textChanges).map(([field, text]) => [field, text || null]),
    ),
    ...(schedule && toNativeDates(schedule)),
    ...(isAllDayChanged && { allDay: schedule.allDay, ...getNativeTimeZones(schedule.allDay) }),
  };
}
