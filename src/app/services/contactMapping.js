// Converts expo-contacts' legacy objects into the app's.
//
// A Contact is { id, displayName, firstName, isCompany, hasPhoto, birthday, unreadableBirthday }.
// `birthday` is { day, month, year } or null; `unreadableBirthday` is the text that failed to parse.
import { createBirthday, parseBirthday } from "../../shared/lib/birthdayParser";
import { capitalizeText } from "../../shared/lib/frenchText";

// Android reports these constants; iOS labels are already localized.
const PHONE_LABELS = new Map([
  ["home", "Domicile"],
  ["work", "Travail"],
  ["workMobile", "Mobile pro"],
  ["main", "Principal"],
  ["other", "Autre"],
  ["unknown", "Téléphone"],
]);

function readBirthday({ rawDates, birthday }) {
  // Android's own parser turns "--02-29" into 1 March and drops most other spellings.
  if (rawDates) {
    const texts = rawDates
      .filter(({ type, value }) => type === "birthday" && value)
      .map(({ value }) => String(value));
    const birthdays = texts.map(parseBirthday).filter(Boolean);
    const bestBirthday = birthdays.find(({ year }) => year !== null) ?? birthdays[0] ?? null;
    return { birthday: bestBirthday, unreadableBirthday: bestBirthday ? null : (texts[0] ?? null) };
  }
  // The legacy API's months are 0-based.
  return {
    birthday: birthday ? createBirthday(birthday.year, birthday.month + 1, birthday.day) : null,
    unreadableBirthday: null,
  };
}

export function toContact(contact) {
  // Android concatenates missing names into the text "null null".
  const name = (contact.name ?? "")
    .replace(/^null\b|\bnull$/g, "")
    .replace(/\s+/g, " ")
    .trim();
  return {
    id: contact.id,
    displayName: name || contact.nickname || contact.company || "Contact sans nom",
    firstName: contact.firstName?.trim() || (contact.lastName ? "" : name.split(" ")[0]),
    isCompany: contact.contactType === "company",
    hasPhoto: Boolean(contact.imageAvailable),
    ...readBirthday(contact),
  };
}

/** Returns the distinct numbers of `contacts` as `{ label, number }`. */
export function toPhoneNumbers(contacts) {
  const numbersByDigits = new Map();
  for (const { label, number } of contacts.flatMap((contact) => contact.phoneNumbers ?? [])) {
    // Comparing the last nine digits equates "06 12…" with "+33 6 12…".
    const digits = (number ?? "").replace(/\D/g, "").slice(-9);
    if (digits === "" || numbersByDigits.has(digits)) continue;
    numbersByDigits.set(digits, {
      label: PHONE_LABELS.get(label) ?? capitalizeText(label || "téléphone"),
      number,
    });
  }
  return [...numbersByDigits.values()];
}
