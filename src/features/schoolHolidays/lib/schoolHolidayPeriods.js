// A period is a row of schoolHolidays.json: `start` is the first day off and `end` the resume day,
// or null when unpublished. It gains the range during which it counts as running.
import { addDays, countDaysBetween } from "../../../shared/lib/civilDate";
import { containsDate } from "../../../shared/lib/dateRanges";
import schoolHolidays from "../data/schoolHolidays.json";

const periodsByZone = new Map();

/** Without a resume day, a period lasts as long as the shortest published one with its label. */
function getRunningEndDate(row, zoneRows) {
  if (row.end !== null) return row.end;
  const lengths = zoneRows
    .filter(({ label, end }) => label === row.label && end !== null)
    .map(({ start, end }) => countDaysBetween(start, end));
  return addDays(row.start, lengths.length > 0 ? Math.min(...lengths) : 1);
}

/** Returns the periods of `zone`, in date order. */
export function listZonePeriods(zone) {
  if (!periodsByZone.has(zone)) {
    const rows = schoolHolidays.filter((row) => row.zone === zone);
    periodsByZone.set(
      zone,
      rows.map((row) => ({ ...row, startDate: row.start, endDate: getRunningEndDate(row, rows) })),
    );
  }
  return periodsByZone.get(zone);
}

export function findSchoolHolidayPeriod(zone, date) {
  return listZonePeriods(zone).find((period) => containsDate(period, date)) ?? null;
}

export function findPeriodById(periodId) {
  const [zone] = periodId.split(":");
  return listZonePeriods(zone).find((period) => period.id === periodId);
}

export function findNextPeriod(zone, date) {
  return listZonePeriods(zone).find((period) => period.startDate > date) ?? null;
}

/** Returns whether the data can tell holidays from term time on `date`. */
export function hasSchoolData(zone, date) {
  const periods = listZonePeriods(zone);
  return periods[0].startDate <= date && date < periods[periods.length - 1].endDate;
}

export function listSchoolYears(zone) {
  return [...new Set(listZonePeriods(zone).map((period) => period.schoolYear))];
}

/** Returns the running period, else the next one, else null when `today` is past the data. */
export function findCurrentOrNextPeriod(zone, today) {
  return findSchoolHolidayPeriod(zone, today) ?? findNextPeriod(zone, today);
}
