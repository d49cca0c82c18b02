import { useMemo } from "react";
import { SearchResultList } from "../../../shared/components/SearchResultList";
import { useToday } from "../../../shared/hooks/useToday";
import { getYear } from "../../../shared/lib/civilDate";
import { insertMonthRows } from "../../../shared/lib/sectionRows";
import { createSearchMatcher } from "../../../shared/lib/textNormalization";
import { listNextBirthdayItems } from "../lib/birthdayItems";
import { BirthdayListRow } from "./BirthdayListRow";
import { FeaturedBirthdayCard } from "./FeaturedBirthdayCard";

const MAX_FEATURED_PEOPLE = 4;

function buildRows(items, query, year) {
  if (query !== "") {
    const matchesQuery = createSearchMatcher(query);
    return insertMonthRows(
      items.filter((item) => matchesQuery(item.searchKey)),
      year,
    );
  }
  const nearestItems = items.filter((item) => item.startDate === items[0].startDate);
  const featuredItems = nearestItems.slice(0, MAX_FEATURED_PEOPLE);
  return [
    { key: "featured", type: "featured", featuredItems, totalCount: nearestItems.length },
    ...insertMonthRows(items.slice(featuredItems.length), year),
  ];
}

function renderRow(row) {
  return row.type === "featured" ? (
    <FeaturedBirthdayCard items={row.featuredItems} totalCount={row.totalCount} />
  ) : (
    <BirthdayListRow item={row} />
  );
}

/** The next birthday of each of `people` (at least one), under a card for the nearest. */
export function BirthdayList({ people, search }) {
  const today = useToday();
  const items = useMemo(() => listNextBirthdayItems(people, today), [people, today]);
  const rows = useMemo(
    () => buildRows(items, search.query, getYear(today)),
    [items, search.query, today],
  );
  return <SearchResultList search={search} rows={rows} renderRow={renderRow} />;
}
