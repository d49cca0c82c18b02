// A draft is the editor's state: { title, location, notes, allDay, start, end }, where `start` and
// `end` are Dates. An all-day draft keeps its times, and `end` falls on its last day.
import dayjs from "dayjs";
import {
  addDays,
  countDaysBetween,
  getLocalDate,
  getLocalDateRange,
  toLocalInstant,
} from "../../../shared/lib/civilDate";
import { formatTime } from "../../../shared/lib/frenchDates";

const TEXT_FIELDS = ["title", "location", "notes"];

/** Returns a one-hour draft on `date`, at the next full hour after `now`. */
export function createNewDraft(date, now) {
  const nextHour = dayjs(now).add(1, "hour").startOf("hour").toDate();
  // After 23:00, today's next full hour is tomorrow's midnight.
  const start = date === getLocalDate(now) ? nextHour : toLocalInstant(date, formatTime(nextHour));
  return {
    title: "",
    location: "",
    notes: "",
    allDay: false,
    start,
    end: dayjs(start).add(1, "hour").toDate(),
  };
}

export function createDraftFromEvent({
  title,
  location,
  notes,
  allDay,
  startDate,
  endDate,
  startTime,
  endTime,
}) {
  return {
    title,
    location,
    notes,
    allDay,
    start: allDay ? toLocalInstant(startDate, "09:00") : new Date(startTime),
    end: allDay ? toLocalInstant(addDays(endDate, -1), "10:00") : new Date(endTime),
  };
}

/**
 * Returns `instant` with its date (`mode` "date") or its time (`mode` "time") taken from
 * `pickedValue`.
 */
export function applyPickedValue(instant, mode, pickedValue) {
  return mode === "date"
    ? toLocalInstant(getLocalDate(pickedValue), formatTime(instant))
    : toLocalInstant(getLocalDate(instant), formatTime(pickedValue));
}

/**
 * Moves the start and keeps the duration: in days when all-day, so a clock change cannot shift the
 * end.
 */
export function moveDraftStart(draft, start) {
  const dayShift = countDaysBetween(getLocalDate(draft.start), getLocalDate(start));
  const end = draft.allDay
    ? dayjs(draft.end).add(dayShift, "day").toDate()
    : new Date(start.getTime() + (draft.end - draft.start));
  return { ...draft, start, end };
}

/** An end at midnight closes the previous day, so switching to all-day must not add one. */
export function setDraftAllDay(draft, allDay) {
  const endsAtMidnight = allDay && draft.end > draft.start && formatTime(draft.end) === "00:00";
  return {
    ...draft,
    allDay,
    end: endsAtMidnight ? dayjs(draft.end).subtract(1, "minute").toDate() : draft.end,
  };
}

export function toSchedule({ allDay, start, end }) {
  if (allDay) {
    return {
      allDay,
      startDate: getLocalDate(start),
      endDate: addDays(getLocalDate(end), 1),
      startTime: null,
      endTime: null,
    };
  }
  const [startTime, endTime] = [start.getTime(), end.getTime()];
  return { allDay, ...getLocalDateRange(startTime, endTime), startTime, endTime };
}

export function toEventFields(draft) {
  return {
    ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, draft[field].trim()])),
    ...toSchedule(draft),
  };
}

/**
 * Returns the fields that differ from `initialDraft`, in the form that CalendarStore.updateEvent
 * takes.
 */
export function getDraftChanges(initialDraft, draft) {
  const changedFields = TEXT_FIELDS.filter(
    (field) => draft[field].trim() !== initialDraft[field].trim(),
  );
  const changes = Object.fromEntries(changedFields.map((field) => [field, draft[field].trim()]));
  const schedule = toSchedule(draft);
  const isRescheduled = JSON.stringify(schedule) !== JSON.stringify(toSchedule(initialDraft));
  return isRescheduled ? { ...changes, schedule } : changes;
}
