import {
  addDays,
  getMonthKey,
  getObservedDate,
  getYear,
  parseIsoDate,
} from "../../../shared/lib/civilDate";
import { COVERED_RANGE, intersectRanges } from "../../../shared/lib/dateRanges";
import { formatMonthTitle } from "../../../shared/lib/frenchDates";
import { insertSectionRows } from "../../../shared/lib/sectionRows";

export const PAGE_DAYS = 45;

/** Returns the days that browsing has loaded around `today`. */
export function getBrowsingRange(today, { pastPageCount, futurePageCount }) {
  const range = {
    startDate: addDays(today, -pastPageCount * PAGE_DAYS),
    endDate: addDays(today, futurePageCount * PAGE_DAYS),
  };
  return intersectRanges(range, COVERED_RANGE);
}

/** Search covers one year back to two years ahead. */
export function getSearchRange(today) {
  const shiftYears = (yearCount) =>
    getObservedDate(parseIsoDate(today), getYear(today) + yearCount);
  return intersectRanges(
    { startDate: shiftYears(-1), endDate: addDays(shiftYears(2), 1) },
    COVERED_RANGE,
  );
}

export function getItemSearchText({ kind, title, subtitle }) {
  return kind === "saint" || kind === "event" ? `${title} ${subtitle}` : title;
}

/**
 * Lists each of the chronological `items` once, on its first day or on `firstDate` if it began
 * earlier.
 */
export function buildAgendaRows(items, firstDate, today) {
  let previousDate = null;
  const itemRows = items.map((item) => {
    const date = item.startDate < firstDate ? firstDate : item.startDate;
    const isFirstOfDay = date !== previousDate;
    const isFirstOfMonth =
      isFirstOfDay && (previousDate === null || getMonthKey(date) !== getMonthKey(previousDate));
    previousDate = date;
    return {
      key: item.key,
      type: item.kind,
      item,
      date,
      isFirstOfDay,
      hasDivider: isFirstOfDay && !isFirstOfMonth,
    };
  });

  const rows = insertSectionRows(
    itemRows,
    (row) => getMonthKey(row.date),
    (monthKey) => formatMonthTitle(monthKey, { withYear: true }),
  );
  // A list that opens on the current month needs no header for it.
  return firstDate === today && itemRows[0]?.date.startsWith(getMonthKey(today))
    ? rows.slice(1)
    : rows;
}
