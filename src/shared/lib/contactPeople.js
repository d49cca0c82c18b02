import { memoizeByReference } from "./memoization";
import { getNameKey } from "./personNames";

/** Birthdays, name days and search all need this key, so each contact's is computed once. */
export const getContactNameKey = memoizeByReference((contact) => getNameKey(contact.displayName));

/**
 * Merges duplicate address book entries into the person that ContactAvatar and useContactActions
 * take.
 */
export function mergeContacts(contacts) {
  const photoContact = contacts.find((contact) => contact.hasPhoto);
  const mainContact = photoContact ?? contacts[0];
  return {
    displayName: mainContact.displayName,
    firstName: mainContact.firstName,
    isCompany: mainContact.isCompany,
    nameKey: getContactNameKey(mainContact),
    contactIds: [mainContact, ...contacts.filter((contact) => contact !== mainContact)].map(
      ({ id }) => id,
    ),
    photoContactId: photoContact?.id ?? null,
  };
}
