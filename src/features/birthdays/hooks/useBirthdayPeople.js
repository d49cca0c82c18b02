import { useToday } from "../../../shared/hooks/useToday";
import { getYear } from "../../../shared/lib/civilDate";
import { memoizeLastCall } from "../../../shared/lib/memoization";
import { useContacts } from "../../../shared/queries/useContacts";
import { listBirthdayPeople } from "../lib/birthdayPeople";
import { createReferenceFinder } from "../lib/personReferences";
import { useHiddenPeopleStore } from "../stores/hiddenPeopleStore";

// Every mounted screen passes the same arguments, so they share one result.
const getAllPeople = memoizeLastCall(listBirthdayPeople);
const splitByVisibility = memoizeLastCall((allPeople, hiddenReferences) => {
  const findHiddenReference = createReferenceFinder(hiddenReferences);
  return {
    people: allPeople.filter((person) => findHiddenReference(person) === null),
    hiddenPeople: allPeople.filter((person) => findHiddenReference(person) !== null),
  };
});

/**
 * Returns the visible `people`, the `hiddenPeople`, both as `allPeople`, and the `access` state of
 * the address book.
 */
export function useBirthdayPeople() {
  const { contacts, ...access } = useContacts();
  const hiddenReferences = useHiddenPeopleStore((state) => state.references);
  const allPeople = getAllPeople(contacts, getYear(useToday()));
  return { ...splitByVisibility(allPeople, hiddenReferences), allPeople, access };
}
