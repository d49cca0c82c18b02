import { useMemo } from "react";
import { formatMonthTitle } from "../lib/frenchDates";
import { createSearchIndex } from "../lib/searchIndex";
import { findDateRowIndex, insertSectionRows } from "../lib/sectionRows";
import { useToday } from "./useToday";

/** Filters one year of `entries` (`{ key, date }`) by `query`, under month headers, and finds today's row. */
export function useDatedRows(entries, getSearchText, query) {
  const today = useToday();
  const searchEntries = useMemo(
    () => createSearchIndex(entries, getSearchText),
    [entries, getSearchText],
  );
  return useMemo(() => {
    const rows = insertSectionRows(searchEntries(query), (entry) => formatMonthTitle(entry.date));
    return { rows, initialIndex: findDateRowIndex(rows, today) };
  }, [searchEntries, query, today]);
}
