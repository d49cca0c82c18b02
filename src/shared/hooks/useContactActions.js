import { useReloadContacts } from "../queries/useContacts";
import { showDialog } from "../stores/dialogStore";
import { showToast } from "../stores/toastStore";
import { usePhoneActions } from "./usePhoneActions";
import { useServices } from "./useServices";

/**
 * Returns the actions on a person: `{ displayName, contactIds }`, where `contactIds` lists the
 * address book entries merged into that person, the main one first.
 */
export function useContactActions() {
  const { contactStore } = useServices();
  const { callNumber, composeSms } = usePhoneActions();
  const reloadContacts = useReloadContacts();

  async function editContact({ contactIds }) {
    try {
      await contactStore.openContactForm(contactIds[0]);
    } catch {
      showToast("La fiche du contact n’a pas pu s’ouvrir.");
    }
    await reloadContacts();
  }

  async function choosePhoneNumber(person, onChoose) {
    let phoneNumbers;
    try {
      phoneNumbers = await contactStore.listPhoneNumbers(person.contactIds);
    } catch {
      showToast("Le numéro n’a pas pu être lu. Réessayez.");
      return;
    }

    if (phoneNumbers.length === 1) {
      onChoose(phoneNumbers[0].number);
    } else if (phoneNumbers.length === 0) {
      showDialog({
        title: "Aucun numéro",
        message: `${person.displayName} n’a pas de numéro de téléphone dans vos contacts.`,
        actions: [{ label: "Ajouter un numéro", onPress: () => editContact(person) }],
      });
    } else {
      showDialog({
        title: "Quel numéro\u00a0?",
        message: person.displayName,
        actions: phoneNumbers.map(({ label, number }) => ({
          label: `${label} · ${number}`,
          variant: "subtle",
          onPress: () => onChoose(number),
        })),
      });
    }
  }

  return {
    editContact,
    callContact: (person) => choosePhoneNumber(person, callNumber),
    messageContact: (person, body) =>
      choosePhoneNumber(person, (number) => composeSms(number, body)),
  };
}
