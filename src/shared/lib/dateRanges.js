import {
  addDays,
  addMonths,
  getMonthKey,
  getObservedDate,
  getYear,
  MAX_YEAR,
  MIN_YEAR,
  parseIsoDate,
} from "./civilDate";

export const COVERED_RANGE = { startDate: `${MIN_YEAR}-01-01`, endDate: `${MAX_YEAR + 1}-01-01` };

export function getDayRange(date) {
  return { startDate: date, endDate: addDays(date, 1) };
}

export function getMonthRange(monthKey) {
  return { startDate: `${monthKey}-01`, endDate: `${addMonths(monthKey, 1)}-01` };
}

export function getYearRange(year) {
  return { startDate: `${year}-01-01`, endDate: `${year + 1}-01-01` };
}

/** Returns the twelve months that start on `date`. */
export function getYearRangeFrom(date) {
  const previousDay = parseIsoDate(addDays(date, -1));
  return {
    startDate: date,
    endDate: addDays(getObservedDate(previousDay, previousDay.year + 1), 1),
  };
}

export function containsDate(range, date) {
  return range.startDate <= date && date < range.endDate;
}

export function overlapsRange(range, otherRange) {
  return range.startDate < otherRange.endDate && otherRange.startDate < range.endDate;
}

export function intersectRanges(range, otherRange) {
  return {
    startDate: range.startDate > otherRange.startDate ? range.startDate : otherRange.startDate,
    endDate: range.endDate < otherRange.endDate ? range.endDate : otherRange.endDate,
  };
}

export function listDates({ startDate, endDate }) {
  const dates = [];
  for (let date = startDate; date < endDate; date = addDays(date, 1)) dates.push(date);
  return dates;
}

export function listMonthKeys({ startDate, endDate }) {
  const monthKeys = [];
  for (let key = getMonthKey(startDate); `${key}-01` < endDate; key = addMonths(key, 1)) {
    monthKeys.push(key);
  }
  return monthKeys;
}

export function listYears({ startDate, endDate }) {
  const years = [];
  for (let year = getYear(startDate); `${year}-01-01` < endDate; year += 1) years.push(year);
  return years;
}

/** Returns consecutive ranges of at most `maxDayCount` days that together cover `range`. */
export function splitRange(range, maxDayCount) {
  const parts = [];
  for (
    let startDate = range.startDate;
    startDate < range.endDate;
    startDate = addDays(startDate, maxDayCount)
  ) {
    parts.push(intersectRanges(range, { startDate, endDate: addDays(startDate, maxDayCount) }));
  }
  return parts;
}

/** Returns the smallest range that contains all of `ranges`, which must not be empty. */
export function getEnclosingRange(ranges) {
  return ranges.reduce(
    (enclosing, { startDate, endDate }) => ({
      startDate: startDate < enclosing.startDate ? startDate : enclosing.startDate,
      endDate: endDate > enclosing.endDate ? endDate : enclosing.endDate,
    }),
    { startDate: ranges[0].startDate, endDate: ranges[0].endDate },
  );
}
