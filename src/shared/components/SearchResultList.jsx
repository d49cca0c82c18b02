import { useEffect, useRef } from "react";
import { NoResults } from "./NoResults";
import { SectionedList } from "./SectionedList";

/** A SectionedList filtered by `search` (from useSearchQuery). Each new query starts at the top. */
export function SearchResultList({ search, rows, ...listProps }) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.query]);

  if (rows.length === 0) return <NoResults onClear={search.clearQuery} />;
  return <SectionedList ref={listRef} rows={rows} {...listProps} />;
}
