import { createFakeOperations, createFakePermission } from "./fakeBehaviour";

/** Builds an address book entry. `birthDate` is "YYYY-MM-DD", "--MM-DD" or null. */
export function buildContact(displayName, birthDate = null, fields = {}) {
  const birthday = birthDate && {
    day: Number(birthDate.slice(-2)),
    month: Number(birthDate.slice(-5, -3)),
    year: birthDate.startsWith("--") ? null : Number(birthDate.slice(0, 4)),
  };
  return {
    id: displayName,
    displayName,
    firstName: displayName.split(" ")[0],
    isCompany: false,
    hasPhoto: Boolean(fields.photoUri),
    birthday,
    unreadableBirthday: null,
    phoneNumbers: [],
    ...fields,
  };
}

/** An in-memory ContactStore. `replaceContacts` edits the address book as another app would. */
export function createFakeContactStore({
  status = "granted",
  contacts: initialContacts = [],
} = {}) {
  const { permission, permissionOperations, requirePermission } = createFakePermission(status);
  const listeners = new Set();
  const openedContactIds = [];
  let contacts = initialContacts;

  const findContact = (contactId) => contacts.find((contact) => contact.id === contactId);

  const operations = createFakeOperations({
    ...permissionOperations,
    listContacts: requirePermission(() =>
      contacts.map(({ phoneNumbers, photoUri, ...contact }) => contact),
    ),
    getPhotoUri: requirePermission((contactId) => findContact(contactId)?.photoUri ?? null),
    listPhoneNumbers: requirePermission((contactIds) =>
      contactIds.flatMap((contactId) => findContact(contactId)?.phoneNumbers ?? []),
    ),
    openContactForm: requirePermission((contactId) => {
      openedContactIds.push(contactId);
    }),
    extendAccess: requirePermission(() => {
      permission.status = "granted";
    }),
  });

  return {
    ...operations,
    permission,
    openedContactIds,
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    replaceContacts(nextContacts, { isObserved = true } = {}) {
      contacts = nextContacts;
      if (isObserved) listeners.forEach((listener) => listener());
    },
  };
}
