import { getLocalDateRange } from "../../src/shared/lib/civilDate";

/** `start` and `end` are local date-times, such as "2027-05-11T10:00". */
export function buildTimedEvent(title, start, end, fields = {}) {
  const [startTime, endTime] = [new Date(start).getTime(), new Date(end).getTime()];
  return {
    id: title,
    calendarId: "personal",
    title,
    allDay: false,
    ...getLocalDateRange(startTime, endTime),
    startTime,
    endTime,
    ...fields,
  };
}

/** `endDate` is exclusive. */
export function buildAllDayEvent(title, startDate, endDate, fields = {}) {
  return { id: title, calendarId: "personal", title, allDay: true, startDate, endDate, ...fields };
}
