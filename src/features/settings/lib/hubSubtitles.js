import { addDays, countDaysBetween, parseIsoDate } from "../../../shared/lib/civilDate";
import { getDayRange } from "../../../shared/lib/dateRanges";
import { formatDate, formatRelativeDays, formatWeekday } from "../../../shared/lib/frenchDates";
import { listUpcomingFeastItems } from "../../feasts/lib/feastItems";
import { listNameDayEntries } from "../../nameDays/lib/nameDayCalendar";
import { getSaintTitle, listSaintFirstNames } from "../../saints/lib/saintDays";
import { findCurrentOrNextPeriod } from "../../schoolHolidays/lib/schoolHolidayPeriods";
import { formatShortLabel } from "../../schoolHolidays/lib/schoolHolidayTexts";

/** "aujourd’hui", "demain", "samedi" within the week, then "le 14 juillet". */
function formatNearDate(today, date) {
  const dayCount = countDaysBetween(today, date);
  if (dayCount <= 1) return formatRelativeDays(dayCount);
  return dayCount < 7 ? formatWeekday(date) : `le ${formatDate(date)}`;
}

function describeFeasts(today, feastFilter) {
  const [item] = listUpcomingFeastItems(today, feastFilter);
  return item ? `${item.title}, ${formatNearDate(today, item.startDate)}` : "Toutes sont masquées";
}

function describeSchoolHolidays(today, zone) {
  const period = findCurrentOrNextPeriod(zone, today);
  if (!period) return "Dates non disponibles";
  if (period.start > today) {
    return `${formatShortLabel(period)}, ${formatNearDate(today, period.start)}`;
  }
  return period.end === null ? "En ce moment" : `Reprise ${formatNearDate(today, period.end)}`;
}

function describeNameDays(today) {
  const firstName =
    listSaintFirstNames(parseIsoDate(today))[0] ??
    listNameDayEntries(getDayRange(today), [], [])[0]?.names[0];
  return firstName ? `${firstName}, aujourd’hui` : "Jour par jour";
}

/** Returns the live subtitle of each of the hub's tiles, by route name. */
export function getHubSubtitles(today, feastFilter) {
  return {
    Feasts: describeFeasts(today, feastFilter),
    SchoolHolidays: describeSchoolHolidays(today, feastFilter.zone),
    NameDays: describeNameDays(today),
    Saints: `${getSaintTitle(parseIsoDate(addDays(today, 1)))}, demain`,
  };
}
