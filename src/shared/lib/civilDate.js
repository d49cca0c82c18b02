// A civil date is a "YYYY-MM-DD" string, a month key is "YYYY-MM", and a range is
// { startDate, endDate } with an exclusive end. The arithmetic runs in UTC, so neither the device
// time zone nor a clock change affects it.

export const MIN_YEAR = 2000;
export const MAX_YEAR = 2100;

const MILLISECONDS_PER_DAY = 86_400_000;
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

export function padTwoDigits(value) {
  return value < 10 ? `0${value}` : `${value}`;
}

export function formatIsoDate(year, month, day) {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export function parseIsoDate(date) {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function getYear(date) {
  return Number(date.slice(0, 4));
}

export function isLeapYear(year) {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

export function getDaysInMonth(year, month) {
  return month === 2 && isLeapYear(year) ? 29 : MONTH_LENGTHS[month - 1];
}

/** Returns whether `month` and `day` exist in at least one year; 29 February does. */
export function isValidMonthDay({ month, day }) {
  return Number.isInteger(day) && day >= 1 && day <= getDaysInMonth(2000, month);
}

/**
 * Returns the date on which `month` and `day` are observed in `year`; 29 February maps to 28
 * February in common years.
 */
export function getObservedDate({ month, day }, year) {
  return formatIsoDate(year, month, Math.min(day, getDaysInMonth(year, month)));
}

/** Returns the first date, on or after `today`, on which a `{ month, day }` is observed. */
export function getNextObservedDate(monthDay, today) {
  const date = getObservedDate(monthDay, getYear(today));
  return date >= today ? date : getObservedDate(monthDay, getYear(today) + 1);
}

/** Returns the epoch milliseconds of UTC midnight on `date`. */
export function toUtcTime(date) {
  const { year, month, day } = parseIsoDate(date);
  return Date.UTC(year, month - 1, day);
}

/** Returns the civil date of `instant` (a Date or epoch milliseconds) in UTC. */
export function getUtcDate(instant) {
  const value = new Date(instant);
  return formatIsoDate(value.getUTCFullYear(), value.getUTCMonth() + 1, value.getUTCDate());
}

/** Returns the civil date of `instant` (a Date or epoch milliseconds) in the device time zone. */
export function getLocalDate(instant) {
  const value = new Date(instant);
  return formatIsoDate(value.getFullYear(), value.getMonth() + 1, value.getDate());
}

/** Returns the Date at wall-clock `time` ("HH:mm") on `date` in the device time zone. */
export function toLocalInstant(date, time = "00:00") {
  const { year, month, day } = parseIsoDate(date);
  const [hours, minutes] = time.split(":").map(Number);
  return new Date(year, month - 1, day, hours, minutes);
}

/** Returns the range of local days that the instants cover; an end at midnight adds no day. */
export function getLocalDateRange(startTime, endTime) {
  const lastDate = getLocalDate(Math.max(startTime, endTime - 1));
  return { startDate: getLocalDate(startTime), endDate: addDays(lastDate, 1) };
}

export function addDays(date, dayCount) {
  return getUtcDate(toUtcTime(date) + dayCount * MILLISECONDS_PER_DAY);
}

export function countDaysBetween(startDate, endDate) {
  return (toUtcTime(endDate) - toUtcTime(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns the ISO weekday: 1 for Monday to 7 for Sunday. */
export function getWeekday(date) {
  return new Date(toUtcTime(date)).getUTCDay() || 7;
}

export function getIsoWeek(date) {
  const thursday = addDays(date, 4 - getWeekday(date));
  return Math.floor(countDaysBetween(`${getYear(thursday)}-01-01`, thursday) / 7) + 1;
}

export function getMonthKey(date) {
  return date.slice(0, 7);
}

export function addMonths(monthKey, monthCount) {
  const monthIndex = getYear(monthKey) * 12 + Number(monthKey.slice(5, 7)) - 1 + monthCount;
  return `${Math.floor(monthIndex / 12)}-${padTwoDigits((monthIndex % 12) + 1)}`;
}
