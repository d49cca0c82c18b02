// The root API of expo-contacts has no birthday field on Android, so this adapter uses the legacy
// one.
import * as Contacts from "expo-contacts/legacy";
import { Platform } from "react-native";
import { toPermissionStatus } from "../../shared/lib/permissionStatus";
import { callDevice } from "../../shared/lib/serviceError";
import { toContact, toPhoneNumbers } from "./contactMapping";

const { Birthday, FirstName, Image, ImageAvailable, Name, PhoneNumbers } = Contacts.Fields;

async function queryContacts(query) {
  return (await Contacts.getContactsAsync(query)).data;
}

export function createContactStore() {
  // Android lists photo URIs at no cost. iOS writes a file per photo on every call, so it lists
  // none.
  const listFields = [
    Name,
    FirstName,
    Birthday,
    ImageAvailable,
    ...(Platform.OS === "android" ? [Image] : []),
  ];
  let listedPhotoUris = new Map();

  async function listContacts() {
    // Every page scans the whole address book, so there is a single unpaged query.
    const contacts = await queryContacts({ fields: listFields });
    listedPhotoUris = new Map(
      contacts.filter(({ image }) => image?.uri).map(({ id, image }) => [id, image.uri]),
    );
    return contacts.map(toContact);
  }

  async function getPhotoUri(contactId) {
    if (listedPhotoUris.has(contactId)) return listedPhotoUris.get(contactId);
    const [contact] = await queryContacts({ id: [contactId], fields: [Image] });
    return contact?.image?.uri ?? null;
  }

  return {
    getPermission: () =>
      callDevice("contactStore.getPermission", async () =>
        toPermissionStatus(await Contacts.getPermissionsAsync()),
      ),
    requestPermission: () =>
      callDevice("contactStore.requestPermission", async () =>
        toPermissionStatus(await Contacts.requestPermissionsAsync()),
      ),
    listContacts: () => callDevice("contactStore.listContacts", listContacts),
    getPhotoUri: (contactId) =>
      callDevice("contactStore.getPhotoUri", () => getPhotoUri(contactId)),
    listPhoneNumbers: (contactIds) =>
      callDevice("contactStore.listPhoneNumbers", async () =>
        toPhoneNumbers(await queryContacts({ id: contactIds, fields: [PhoneNumbers] })),
      ),
    openContactForm: (contactId) =>
      callDevice("contactStore.openContactForm", () =>
        Contacts.presentFormAsync(contactId, null, {
          allowsEditing: true,
          cancelButtonTitle: "Fermer",
        }),
      ),
    extendAccess: () =>
      callDevice("contactStore.extendAccess", () => Contacts.presentAccessPickerAsync()),
    /** Returns the unsubscribe function. Android throws unless the permission is granted. */
    subscribeToChanges(listener) {
      const subscription = Contacts.addContactsChangeListener(listener);
      return () => subscription.remove();
    },
  };
}
