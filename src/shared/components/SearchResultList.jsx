import { useEffect, useRef } from "react";
import { NoResults } from "./NoResults";
import { SectionedList } from "./SectionedList";

/**
 * A SectionedList filtered by `search` (from useSearchQuery). Results start at the top; clearing
 * the query returns to `initialIndex`.
 */
export function SearchResultList({ search, rows, initialIndex = 0, ...listProps }) {
  const listRef = useRef(null);
  const { query } = search;

  useEffect(() => {
    if (query !== "") listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (rows.length === 0) return <NoResults onClear={search.clearQuery} />;

  const scrollIndex = query === "" ? initialIndex : 0;
  // The list reads initialIndex on mount only, so a new index needs a new list.
  return (
    <SectionedList
      key={scrollIndex}
      ref={listRef}
      rows={rows}
      initialIndex={scrollIndex}
      {...listProps}
    />
  );
}
