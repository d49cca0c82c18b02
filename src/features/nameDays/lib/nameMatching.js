import { groupBy } from "../../../shared/lib/collections";
import { memoizeByReference } from "../../../shared/lib/memoization";
import { listNameWords } from "../../../shared/lib/personNames";
import nameDays from "../data/nameDays.json";

export function normalizeFirstName(firstName) {
  return listNameWords(firstName).join(" ");
}

const indexByName = memoizeByReference((entries) =>
  groupBy(
    entries.filter(({ isPrimary = true }) => isPrimary),
    (entry) => normalizeFirstName(entry.firstName),
  ),
);

/**
 * Returns the entries of exactly this normalized name. Custom entries replace the table's primary
 * date.
 */
export function listEntriesOfName(normalizedName, customNameDays) {
  return (
    indexByName(customNameDays).get(normalizedName) ??
    indexByName(nameDays).get(normalizedName) ??
    []
  );
}

/**
 * Returns the `[{ month, day }]` on which a contact is celebrated: those of the first part of
 * `firstName`, then those of the compound names that it starts with.
 */
export function findNameDays(firstName, customNameDays = []) {
  const words = listNameWords(firstName);
  const entries = words.flatMap((_word, index) =>
    listEntriesOfName(words.slice(0, index + 1).join(" "), customNameDays),
  );
  return [
    ...new Map(entries.map(({ month, day }) => [`${month}-${day}`, { month, day }])).values(),
  ];
}
