import { addDays, getObservedDate } from "../../../shared/lib/civilDate";
import { compareStrings, groupBy } from "../../../shared/lib/collections";
import { getContactNameKey, mergeContacts } from "../../../shared/lib/contactPeople";
import { containsDate, listYears } from "../../../shared/lib/dateRanges";
import { formatList } from "../../../shared/lib/frenchText";
import nameDays from "../data/nameDays.json";
import { findNameDays, normalizeFirstName } from "./nameMatching";

const MAX_UNGROUPED_PEOPLE = 3;
const PRIMARY_FIRST_NAME_DAYS = [
  ...nameDays.filter(({ isPrimary }) => isPrimary),
  ...nameDays.filter(({ isPrimary }) => !isPrimary),
];

function groupPeopleByFirstName(contacts) {
  const namedContacts = contacts.filter(
    (contact) => !contact.isCompany && contact.firstName !== "",
  );
  const people = [...groupBy(namedContacts, getContactNameKey).values()].map(mergeContacts);
  return groupBy(people, (person) => person.firstName);
}

/**
 * Returns `[{ month, day, people }]`: one entry for each first name and day on which it is
 * celebrated.
 */
export function matchContacts(contacts, customNameDays) {
  return [...groupPeopleByFirstName(contacts)].flatMap(([firstName, people]) =>
    findNameDays(firstName, customNameDays).map((monthDay) => ({ ...monthDay, people })),
  );
}

/**
 * Returns a Map from each date in `range` to those of `entries` (`{ month, day }`) observed on it.
 */
function groupByObservedDate(entries, range) {
  const occurrences = listYears(range).flatMap((year) =>
    entries
      .map((entry) => ({ entry, date: getObservedDate(entry, year) }))
      .filter(({ date }) => containsDate(range, date)),
  );
  const groups = [...groupBy(occurrences, ({ date }) => date)].sort(([left], [right]) =>
    compareStrings(left, right),
  );
  return new Map(groups.map(([date, group]) => [date, group.map(({ entry }) => entry)]));
}

function listSortedPeople(matches = []) {
  return matches
    .flatMap(({ people }) => people)
    .sort((left, right) => compareStrings(left.displayName, right.displayName));
}

/**
 * Returns `[{ key, startDate, names, customEntries, people }]` for the days in `range` that have a
 * name.
 */
export function listNameDayEntries(range, matches, customNameDays) {
  const matchesByDate = groupByObservedDate(matches, range);
  return [...groupByObservedDate([...customNameDays, ...PRIMARY_FIRST_NAME_DAYS], range)].map(
    ([date, entries]) => ({
      key: date,
      startDate: date,
      names: [...new Set(entries.map(({ firstName }) => firstName))],
      customEntries: entries.filter(({ source }) => source === "user"),
      people: listSortedPeople(matchesByDate.get(date)),
    }),
  );
}

function createItem(date, keySuffix, fields) {
  return {
    key: `nameDay:${date}:${keySuffix}`,
    kind: "nameDay",
    startDate: date,
    endDate: addDays(date, 1),
    sourceId: date,
    ...fields,
  };
}

/** Returns one CalendarItem per celebrated person, or one for the whole day when there are many. */
export function listNameDayItems(range, matches) {
  return [...groupByObservedDate(matches, range)].flatMap(([date, dayMatches]) => {
    const people = listSortedPeople(dayMatches);
    if (people.length > MAX_UNGROUPED_PEOPLE) {
      return [
        createItem(date, "group", {
          title: formatList(
            people.map(({ displayName }) => displayName),
            3,
          ),
          subtitle: "C’est leur fête",
          searchKey: people.map(({ nameKey }) => nameKey).join(" "),
          people,
        }),
      ];
    }
    return people.map((person) =>
      createItem(date, person.contactIds[0], {
        title: person.displayName,
        subtitle: "C’est sa fête",
        searchKey: person.nameKey,
        people: [person],
      }),
    );
  });
}

/**
 * Returns one export item per first name and day. A calendar can be shared, so no contact's full
 * name is in it.
 */
export function listPersonalExportItems(range, matches, customNameDays) {
  const namedMatches = matches.map((match) => ({ ...match, firstName: match.people[0].firstName }));
  return [...groupByObservedDate([...customNameDays, ...namedMatches], range)].flatMap(
    ([date, entries]) =>
      [...groupBy(entries, ({ firstName }) => normalizeFirstName(firstName))].map(
        ([normalizedName, group]) =>
          createItem(date, `name:${encodeURIComponent(normalizedName)}`, {
            title: `Bonne fête ${group[0].firstName}`,
          }),
      ),
  );
}

/** Returns one export item per day, with every name of the table. */
export function listTableExportItems(range, customNameDays) {
  return listNameDayEntries(range, [], customNameDays).map(({ startDate, names }) =>
    createItem(startDate, "table", {
      title: `Bonne fête ${formatList(names, 4)}`,
      description: formatList(names),
    }),
  );
}
