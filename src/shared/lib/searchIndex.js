import { createSearchMatcher, normalizeSearchText } from "./textNormalization";

/**
 * Returns `searchEntries(query)`, which filters `entries`. Each `getText(entry)` is normalized once, at
 * the first query that is not empty, so opening a list costs nothing. An entry can bring its
 * own normalized `searchKey` instead.
 */
export function createSearchIndex(entries, getText) {
  let searchKeys = null;
  return function searchEntries(query) {
    if (query === "") return entries;
    searchKeys ??= entries.map((entry) => entry.searchKey ?? normalizeSearchText(getText(entry)));
    const matchesQuery = createSearchMatcher(query);
    return entries.filter((_entry, index) => matchesQuery(searchKeys[index]));
  };
}
