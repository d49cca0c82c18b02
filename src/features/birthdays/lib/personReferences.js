// Contact ids change when an address book is synchronized or restored, so the user's choices are
// stored under a reference, "<name key>|<MM-DD>|<birth year>|<contact id>", and matched again.
import { groupBy } from "../../../shared/lib/collections";
import { listNameWords } from "../../../shared/lib/personNames";
import { getMonthDayKey } from "./birthdayPeople";

export function getPersonReference(person) {
  return `${person.key}|${person.contactIds[0]}`;
}

function parseReference(reference) {
  const [nameKey, monthDayKey, year, ...idParts] = reference.split("|");
  return {
    reference,
    nameKey,
    monthDayKey,
    year: year ? Number(year) : null,
    contactId: idParts.join("|"),
  };
}

function hasCompatibleYear(entry, { birthday }) {
  return entry.year === null || birthday.year === null || entry.year === birthday.year;
}

/** Android reuses ids, so an id counts only with the same name, or the same day and first name. */
function isEditedContact(entry, person) {
  if (entry.nameKey === person.nameKey) return true;
  const [firstNameWord] = listNameWords(person.firstName);
  return (
    entry.monthDayKey === getMonthDayKey(person.birthday) &&
    entry.nameKey.split(" ").includes(firstNameWord)
  );
}

/**
 * Returns `findReference(person)`: the one of `references` that designates that person, or null.
 */
export function createReferenceFinder(references) {
  if (references.length === 0) return () => null;
  const entries = references.map(parseReference);
  const entriesByIdentity = groupBy(
    entries,
    ({ nameKey, monthDayKey }) => `${nameKey}|${monthDayKey}`,
  );
  const entriesByContactId = groupBy(entries, ({ contactId }) => contactId);

  return function findReference(person) {
    const entry =
      entriesByIdentity
        .get(person.identity)
        ?.find((candidate) => hasCompatibleYear(candidate, person)) ??
      person.contactIds
        .flatMap((contactId) => entriesByContactId.get(contactId) ?? [])
        .find((candidate) => isEditedContact(candidate, person));
    return entry?.reference ?? null;
  };
}

export function findReferencedPerson(people, reference) {
  const findReference = createReferenceFinder([reference]);
  return (
    people.find((person) => getPersonReference(person) === reference) ??
    people.find(findReference) ??
    null
  );
}
