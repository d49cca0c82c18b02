import { useMemo } from "react";
import { getYear } from "../lib/civilDate";
import { createSearchIndex } from "../lib/searchIndex";
import { insertMonthRows } from "../lib/sectionRows";
import { useToday } from "./useToday";

/** Returns those of `entries` (`{ key, startDate }`) that match `query`, under month headers. */
export function useDatedRows(entries, getSearchText, query) {
  const year = getYear(useToday());
  const searchEntries = useMemo(
    () => createSearchIndex(entries, getSearchText),
    [entries, getSearchText],
  );
  return useMemo(() => insertMonthRows(searchEntries(query), year), [searchEntries, query, year]);
}
