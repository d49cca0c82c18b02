import { addDays, getLocalDate } from "../../../shared/lib/civilDate";
import { formatDate, formatDateRange, formatTime } from "../../../shared/lib/frenchDates";
import { capitalizeText } from "../../../shared/lib/frenchText";

function getLastDate(event) {
  return addDays(event.endDate, -1);
}

/** Describes the part of `event` that falls on `date`: "10:00 – 10:30", "Jusqu’au 4 août". */
export function formatEventTime(event, date) {
  const lastDate = getLastDate(event);
  if (event.allDay) {
    return date === lastDate ? "Toute la journée" : `Jusqu’au ${formatDate(lastDate)}`;
  }

  const startText = formatTime(event.startTime);
  const endText = formatTime(event.endTime);
  if (event.startDate === lastDate) {
    return event.startTime === event.endTime ? startText : `${startText} – ${endText}`;
  }
  if (date === event.startDate) {
    return `Dès ${startText}, jusqu’au ${formatDate(getLocalDate(event.endTime))} à ${endText}`;
  }
  return date === lastDate ? `Jusqu’à ${endText}` : `Jusqu’au ${formatDate(lastDate)}`;
}

/** Returns the full `dates` and `times` of `event`, for its detail screen. */
export function describeSchedule(event) {
  const dates = capitalizeText(formatDateRange(event));
  if (event.allDay) return { dates, times: "Toute la journée" };
  if (event.startDate === getLastDate(event)) {
    return { dates, times: formatEventTime(event, event.startDate) };
  }
  const formatInstant = (instant) =>
    `${formatDate(getLocalDate(instant))} à ${formatTime(instant)}`;
  return {
    dates,
    times: `Du ${formatInstant(event.startTime)} au ${formatInstant(event.endTime)}`,
  };
}
