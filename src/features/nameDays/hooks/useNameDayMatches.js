import { useHiddenContactIds } from "../../../shared/hooks/useHiddenContactIds";
import { memoizeLastCall } from "../../../shared/lib/memoization";
import { useContacts } from "../../../shared/queries/useContacts";
import { matchContacts } from "../lib/nameDayCalendar";
import { useCustomNameDays } from "../stores/customNameStore";

// Every mounted screen passes the same arguments, so they share one result.
const getMatches = memoizeLastCall((contacts, hiddenContactIds, customNameDays) => {
  const hiddenIds = new Set(hiddenContactIds);
  return matchContacts(
    contacts.filter(({ id }) => !hiddenIds.has(id)),
    customNameDays,
  );
});

/**
 * Returns the contacts' name days, the custom names, and the `access` state of the address book.
 */
export function useNameDayMatches() {
  const { contacts, ...access } = useContacts();
  const customNameDays = useCustomNameDays();
  const matches = getMatches(contacts, useHiddenContactIds(), customNameDays);
  return { matches, customNameDays, access };
}
