// Hermes delegates Intl to the operating system, whose output varies, so dates use these tables.
import { addDays, getWeekday, getYear, padTwoDigits, parseIsoDate } from "./civilDate";
import { capitalizeText, formatCount } from "./frenchText";

export const MONTH_NAMES = [
  "janvier",
  "février",
  "mars",
  "avril",
  "mai",
  "juin",
  "juillet",
  "août",
  "septembre",
  "octobre",
  "novembre",
  "décembre",
];
export const SHORT_MONTH_NAMES = [
  "janv.",
  "févr.",
  "mars",
  "avr.",
  "mai",
  "juin",
  "juil.",
  "août",
  "sept.",
  "oct.",
  "nov.",
  "déc.",
];
export const WEEKDAY_NAMES = [
  "lundi",
  "mardi",
  "mercredi",
  "jeudi",
  "vendredi",
  "samedi",
  "dimanche",
];

function formatDayNumber(day) {
  return day === 1 ? "1er" : `${day}`;
}

/** "jeudi" */
export function formatWeekday(date) {
  return WEEKDAY_NAMES[getWeekday(date) - 1];
}

/** "jeu." */
export function formatShortWeekday(date) {
  return `${formatWeekday(date).slice(0, 3)}.`;
}

/** "1er mai", from a month (1 to 12) and a day. */
export function formatMonthDay({ month, day }) {
  return `${formatDayNumber(day)} ${MONTH_NAMES[month - 1]}`;
}

/** "6 mai", "jeudi 6 mai" or "jeudi 6 mai 2027", depending on the options. */
export function formatDate(date, { withWeekday = false, withYear = false } = {}) {
  const parts = parseIsoDate(date);
  const weekday = withWeekday ? `${formatWeekday(date)} ` : "";
  return `${weekday}${formatMonthDay(parts)}${withYear ? ` ${parts.year}` : ""}`;
}

/**
 * "jeudi 6 mai 2027", or "du jeudi 22 avril au jeudi 29 avril 2027" for a range of several days.
 */
export function formatDateRange({ startDate, endDate }) {
  const lastDate = addDays(endDate, -1);
  const lastText = formatDate(lastDate, { withWeekday: true, withYear: true });
  if (lastDate === startDate) return lastText;
  const withYear = getYear(startDate) !== getYear(lastDate);
  return `du ${formatDate(startDate, { withWeekday: true, withYear })} au ${lastText}`;
}

/** "sam. 17 oct.", "17 oct." or "sam. 17 oct. 2026", depending on the options. */
export function formatShortDate(date, { withWeekday = true, withYear = false } = {}) {
  const { year, month, day } = parseIsoDate(date);
  const weekday = withWeekday ? `${formatShortWeekday(date)} ` : "";
  const text = `${weekday}${formatDayNumber(day)} ${SHORT_MONTH_NAMES[month - 1]}`;
  return withYear ? `${text} ${year}` : text;
}

/** "Mai" or "Mai 2027", from a month key or a civil date. */
export function formatMonthTitle(monthKey, { withYear = false } = {}) {
  const { year, month } = parseIsoDate(monthKey);
  const title = capitalizeText(MONTH_NAMES[month - 1]);
  return withYear ? `${title} ${year}` : title;
}

/** "09:00", the wall-clock time of `instant` (a Date or epoch milliseconds). */
export function formatTime(instant) {
  const value = new Date(instant);
  return `${padTwoDigits(value.getHours())}:${padTwoDigits(value.getMinutes())}`;
}

/** "aujourd’hui", "demain", "dans 6 jours", "hier" or "il y a 6 jours". */
export function formatRelativeDays(dayCount) {
  if (dayCount === 0) return "aujourd’hui";
  if (dayCount === 1) return "demain";
  if (dayCount === -1) return "hier";
  const duration = formatCount(Math.abs(dayCount), "jour");
  return dayCount > 0 ? `dans ${duration}` : `il y a ${duration}`;
}
