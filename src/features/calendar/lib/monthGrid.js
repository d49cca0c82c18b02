import {
  addDays,
  addMonths,
  getIsoWeek,
  getMonthKey,
  getWeekday,
  getYear,
  MAX_YEAR,
  MIN_YEAR,
} from "../../../shared/lib/civilDate";
import { intersectRanges, listDates } from "../../../shared/lib/dateRanges";
import { formatDate } from "../../../shared/lib/frenchDates";
import { formatCount } from "../../../shared/lib/frenchText";

export const WEEK_COUNT = 6;
export const LAST_MONTH_INDEX = (MAX_YEAR - MIN_YEAR + 1) * 12 - 1;
const DOT_KINDS = ["feast", "birthday", "nameDay", "event"];
const COUNTED_KINDS = {
  birthday: ["anniversaire"],
  nameDay: ["fête d’un proche", "fêtes de proches"],
  event: ["événement"],
};

/** Returns the position of a month key or civil date among the months that the calendar covers. */
export function getMonthIndex(monthKey) {
  return (getYear(monthKey) - MIN_YEAR) * 12 + Number(monthKey.slice(5, 7)) - 1;
}

export function getMonthKeyAt(monthIndex) {
  return addMonths(`${MIN_YEAR}-01`, monthIndex);
}

/** Returns the six weeks, from a Monday, that the page of `monthKey` shows. */
export function getGridRange(monthKey) {
  const firstDate = `${monthKey}-01`;
  const startDate = addDays(firstDate, 1 - getWeekday(firstDate));
  return { startDate, endDate: addDays(startDate, WEEK_COUNT * 7) };
}

function groupItemsByDay(items, dates, range) {
  const dayIndexes = new Map(dates.map((date, index) => [date, index]));
  const dayItems = dates.map(() => []);
  for (const item of items) {
    const { startDate, endDate } = intersectRanges(item, range);
    for (let index = dayIndexes.get(startDate); dates[index] < endDate; index += 1) {
      dayItems[index].push(item);
    }
  }
  return dayItems;
}

/** What a screen reader says for a day: its date, then its contents. */
function describeDay(date, items) {
  const parts = [formatDate(date, { withWeekday: true, withYear: true })];
  for (const item of items) {
    if (!COUNTED_KINDS[item.kind]) {
      parts.push(item.isPublicHoliday ? `${item.title}, jour férié` : item.title);
    }
  }
  for (const [kind, words] of Object.entries(COUNTED_KINDS)) {
    const count = items.reduce(
      (total, item) => total + (item.kind === kind ? (item.people?.length ?? 1) : 0),
      0,
    );
    if (count > 0) parts.push(formatCount(count, ...words));
  }
  return parts.join(", ");
}

/**
 * Returns the runs of school holidays in the week that starts at `firstIndex`. An open end
 * continues in another week.
 */
function listBands(schoolItemsByDay, dates, firstIndex) {
  const bands = [];
  for (let column = 0; column < 7; column += 1) {
    const date = dates[firstIndex + column];
    const item = schoolItemsByDay[firstIndex + column];
    if (!item) continue;
    const band = bands[bands.length - 1];
    const isOpenAtEnd = column === 6 && item.endDate > addDays(date, 1);
    if (band && band.firstColumn + band.columnCount === column) {
      Object.assign(band, { columnCount: band.columnCount + 1, isOpenAtEnd });
    } else {
      bands.push({
        firstColumn: column,
        columnCount: 1,
        isOpenAtStart: column === 0 && item.startDate < date,
        isOpenAtEnd,
      });
    }
  }
  return bands;
}

/** Returns the page of `monthKey` as plain objects: `[{ weekNumber, days, bands }]`. */
export function buildMonthWeeks(monthKey, items) {
  const range = getGridRange(monthKey);
  const dates = listDates(range);
  const dayItems = groupItemsByDay(items, dates, range);
  const schoolItemsByDay = dayItems.map((itemsOfDay) =>
    itemsOfDay.find(({ kind }) => kind === "schoolHoliday"),
  );

  const days = dates.map((date, index) => {
    const isInMonth = getMonthKey(date) === monthKey;
    const visibleItems = isInMonth ? dayItems[index] : [];
    return {
      date,
      dayNumber: Number(date.slice(8)),
      isInMonth,
      isPublicHoliday: visibleItems.some((item) => item.isPublicHoliday),
      dotKinds: DOT_KINDS.filter((kind) => visibleItems.some((item) => item.kind === kind)),
      label: describeDay(date, visibleItems),
    };
  });

  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) => ({
    weekNumber: getIsoWeek(dates[weekIndex * 7]),
    days: days.slice(weekIndex * 7, weekIndex * 7 + 7),
    bands: listBands(schoolItemsByDay, dates, weekIndex * 7),
  }));
}
