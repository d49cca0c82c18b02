import { useMemo, useState } from "react";
import { useToday } from "../../../shared/hooks/useToday";
import { addDays } from "../../../shared/lib/civilDate";
import { COVERED_RANGE } from "../../../shared/lib/dateRanges";
import { createSearchIndex } from "../../../shared/lib/searchIndex";
import { listSaintItems } from "../../saints/lib/saintDays";
import {
  buildAgendaRows,
  getBrowsingRange,
  getItemSearchText,
  getSearchRange,
  PAGE_DAYS,
} from "../lib/agendaRows";
import { sortItemsChronologically } from "../lib/calendarItems";
import { useCalendarItems } from "./useCalendarItems";

const INITIAL_PAGES = { pastPageCount: 0, futurePageCount: 2 };
// A rare kind would leave a page nearly empty, so a filter loads about a year at a time.
const FILTERED_PAGE_COUNT = 8;

/**
 * Returns the Agenda's rows for `query` and `kind` ("all" or an item kind), and how to load more.
 */
export function useAgenda(query, kind) {
  const today = useToday();
  const isSearching = query !== "";
  const [pages, setPages] = useState(INITIAL_PAGES);
  const [pastResultsQuery, setPastResultsQuery] = useState(null);

  const pageStep = kind === "all" ? 1 : FILTERED_PAGE_COUNT;
  const futurePageCount = Math.max(pages.futurePageCount, pageStep);
  const range = isSearching
    ? getSearchRange(today)
    : getBrowsingRange(today, { ...pages, futurePageCount });
  const { items, calendarAccess, contactsAccess } = useCalendarItems(range, {
    isSingleQuery: isSearching,
  });

  const saintItems = useMemo(
    () => (isSearching ? listSaintItems(getSearchRange(today)) : []),
    [isSearching, today],
  );
  const searchItems = useMemo(
    () => createSearchIndex(sortItemsChronologically([...items, ...saintItems]), getItemSearchText),
    [items, saintItems],
  );

  const { rows, pastResultCount } = useMemo(() => {
    const matchingItems = searchItems(query).filter((item) => kind === "all" || item.kind === kind);
    const upcomingItems = isSearching ? matchingItems.filter((item) => item.endDate > today) : [];
    const hidesPast = upcomingItems.length > 0 && pastResultsQuery !== query;
    return hidesPast
      ? {
          rows: buildAgendaRows(upcomingItems, today, today),
          pastResultCount: matchingItems.length - upcomingItems.length,
        }
      : { rows: buildAgendaRows(matchingItems, range.startDate, today), pastResultCount: 0 };
  }, [searchItems, query, kind, isSearching, pastResultsQuery, range.startDate, today]);

  const lastRowDate = rows[rows.length - 1]?.date ?? range.startDate;

  return {
    rows,
    range,
    isSearching,
    pastResultCount,
    calendarAccess,
    contactsAccess,
    canLoadEarlier: isSearching ? pastResultCount > 0 : range.startDate > COVERED_RANGE.startDate,
    loadEarlier: () =>
      isSearching
        ? setPastResultsQuery(query)
        : setPages({ ...pages, pastPageCount: pages.pastPageCount + 1 }),
    canLoadLater: !isSearching && range.endDate < COVERED_RANGE.endDate,
    loadLater: () => setPages({ ...pages, futurePageCount: futurePageCount + pageStep }),
    // Loading on scroll stops at an empty step; otherwise a short list would load every year to
    // 2100.
    isLastStepEmpty: lastRowDate < addDays(range.endDate, -pageStep * PAGE_DAYS),
  };
}
