import { useMemo } from "react";
import { Screen } from "../../../shared/components/Screen";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { SearchField } from "../../../shared/components/SearchField";
import { SearchResultList } from "../../../shared/components/SearchResultList";
import { useSearchQuery } from "../../../shared/hooks/useSearchQuery";

/** A searchable reference list. `buildRows(query)` returns its rows. */
export function DirectoryScreen({ title, searchLabel, buildRows, renderRow }) {
  const search = useSearchQuery();
  const rows = useMemo(() => buildRows(search.query), [buildRows, search.query]);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <SearchField label={searchLabel} {...search.fieldProps} />
      <SearchResultList search={search} rows={rows} renderRow={renderRow} />
    </Screen>
  );
}
