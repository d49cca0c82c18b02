import { array, object, string } from "yup";
import { setMembership } from "../../../shared/lib/collections";
import { createPersistedStore } from "../../../shared/stores/persistedStore";
import { createReferenceFinder, getPersonReference } from "../lib/personReferences";

export const useHiddenPeopleStore = createPersistedStore({
  name: "hiddenPeople",
  defaults: { references: [] },
  schema: object({ references: array(string().required()).required() }),
});

export function hidePerson(person) {
  useHiddenPeopleStore.setState(({ references }) => ({
    references: setMembership(references, getPersonReference(person), true),
  }));
}

export function restorePerson(person) {
  useHiddenPeopleStore.setState(({ references }) => ({
    references: references.filter(
      (reference) => createReferenceFinder([reference])(person) === null,
    ),
  }));
}
