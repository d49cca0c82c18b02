// A person is one or more merged contacts (see mergeContacts), with `key`, `identity` and
// `birthday`.
import { getYear, isLeapYear, padTwoDigits } from "../../../shared/lib/civilDate";
import { compareStrings, groupBy } from "../../../shared/lib/collections";
import { getContactNameKey, mergeContacts } from "../../../shared/lib/contactPeople";
import { memoizeByReference } from "../../../shared/lib/memoization";
import { getKnownBirthYear } from "./birthdayOccurrences";

export function getMonthDayKey({ month, day }) {
  return `${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

function createPerson(identity, contacts, year) {
  const { month, day } = contacts[0].birthday;
  return Object.assign(mergeContacts(contacts), {
    key: `${identity}|${year ?? ""}`,
    identity,
    birthday: { month, day, year },
  });
}

/** Namesakes born on the same day are one person, unless their years conflict. */
function splitByBirthYear(identity, contacts, currentYear) {
  const getBirthYear = (contact) => getKnownBirthYear(contact.birthday.year, currentYear);
  const firstKnownYear = contacts.map(getBirthYear).find((year) => year !== null) ?? null;
  if (contacts.length === 1) return [createPerson(identity, contacts, firstKnownYear)];

  const contactsByYear = groupBy(contacts, (contact) => getBirthYear(contact) ?? firstKnownYear);
  return [...contactsByYear].map(([year, yearContacts]) =>
    createPerson(identity, yearContacts, year),
  );
}

/** Returns the people of `contacts` that have a birthday, with duplicates merged. */
export function listBirthdayPeople(contacts, currentYear) {
  const contactsByIdentity = groupBy(
    contacts.filter((contact) => contact.birthday !== null),
    (contact) => `${getContactNameKey(contact)}|${getMonthDayKey(contact.birthday)}`,
  );
  return [...contactsByIdentity].flatMap(([identity, group]) =>
    splitByBirthYear(identity, group, currentYear),
  );
}

/**
 * Returns the contacts that need a date: people with no readable birthday, here or on a duplicate
 * entry.
 */
export function listContactsWithoutBirthday(contacts) {
  const datedNameKeys = new Set(
    contacts.filter((contact) => contact.birthday !== null).map(getContactNameKey),
  );
  return contacts.filter(
    (contact) =>
      contact.birthday === null &&
      !contact.isCompany &&
      !datedNameKeys.has(getContactNameKey(contact)),
  );
}

const indexByMonthDay = memoizeByReference((people) =>
  groupBy(people, (person) => getMonthDayKey(person.birthday)),
);

// Sorting a day when it is first read spares the days that are never displayed.
const sortByName = memoizeByReference((people) =>
  [...people].sort((left, right) => compareStrings(left.displayName, right.displayName)),
);

/** Returns those of `people` whose birthday is observed on `date`, by name. */
export function listPeopleOnDate(people, date) {
  const index = indexByMonthDay(people);
  const monthDayKey = date.slice(5);
  const includesLeapDay = monthDayKey === "02-28" && !isLeapYear(getYear(date));
  return (includesLeapDay ? [monthDayKey, "02-29"] : [monthDayKey]).flatMap((key) =>
    index.has(key) ? sortByName(index.get(key)) : [],
  );
}
