import { getMonthKey, getYear } from "./civilDate";
import { formatMonthTitle } from "./frenchDates";

/**
 * Returns `rows` with a header row wherever `getSectionKey(row)` differs from the previous row's.
 */
export function insertSectionRows(rows, getSectionKey, formatTitle = String) {
  const sectionedRows = [];
  let currentKey = null;
  for (const row of rows) {
    const sectionKey = getSectionKey(row);
    if (sectionKey !== currentKey) {
      sectionedRows.push({ key: `section:${sectionKey}`, sectionTitle: formatTitle(sectionKey) });
    }
    currentKey = sectionKey;
    sectionedRows.push(row);
  }
  return sectionedRows;
}

/**
 * Returns `rows`, in order of `startDate`, under month headers that name any year other than
 * `implicitYear`.
 */
export function insertMonthRows(rows, implicitYear) {
  return insertSectionRows(
    rows,
    (row) => getMonthKey(row.startDate),
    (monthKey) => formatMonthTitle(monthKey, { withYear: getYear(monthKey) !== implicitYear }),
  );
}
