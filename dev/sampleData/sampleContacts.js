// Invented people. Their numbers are in the ranges that the Arcep reserves for fiction.
import { addDays, getYear, padTwoDigits } from "../../src/shared/lib/civilDate";
import { buildContact } from "../../test/fakes/fakeContactStore";
import { drawPortrait } from "./portraits";

// [name, days from today to the birthday, age on that day or null, hair of the portrait or null]
const PEOPLE = [
  ["Camille Laurent", 0, 36, "long"],
  ["Hugo Bernard", 6, 37, "short"],
  ["Louise Petit", 15, 18, null],
  ["Yanis Robert", 24, null, null],
  ["Inès Moreau", 28, 8, "long"],
  ["Jean-Pierre Garnier", 43, 70, "short"],
  ["Maëlys Faure", 51, 29, "long"],
  ["Karim Benali", 66, 41, "short"],
  ["Marie-Charlotte de La Rochebrochard-Saint-Aubin", 79, 54, null],
  ["Thomas Nguyen", 93, 30, "short"],
  ["Sophie Lambert", 93, 45, "long"],
  ["Monique Garnier", 118, 68, "long"],
  ["Gabriel Laurent", 134, 1, null],
  ["Aïcha Diallo", 157, 33, "long"],
  ["Nicolas Roux", 181, 50, "short"],
  ["Léa Martin", 203, 35, "long"],
  ["Antoine Mercier", 226, 27, "short"],
  ["Chloé Fontaine", 248, null, "long"],
  ["Mathieu Perrin", 270, 39, "short"],
  ["Élodie Chevalier", 295, 42, "long"],
  ["Lucas Da Silva", 321, 12, "short"],
  ["Françoise Blanc", 349, 81, "long"],
];
const UNDATED_NAMES = [
  "Prudence Morel",
  "Yves Dubois",
  "Guillaume Henry",
  "Julie Marchand",
  "Olivier Rey",
  "Zoé Colin",
];

function createPhoneNumbers(index) {
  const mobile = { label: "Mobile", number: `06 39 98 12 ${padTwoDigits(index)}` };
  if (index === 1) return [mobile, { label: "Travail", number: "01 99 00 45 20" }];
  return index === 3 ? [] : [mobile];
}

export function createSampleContacts(today) {
  const datedContacts = PEOPLE.map(([name, dayCount, age, hair], index) => {
    const date = addDays(today, dayCount);
    const monthDay = date.slice(5).replace("02-29", "02-28");
    return buildContact(name, `${age === null ? "-" : getYear(date) - age}-${monthDay}`, {
      photoUri:
        hair && drawPortrait(index, { hasLongHair: hair === "long", hasGreyHair: age > 60 }),
      phoneNumbers: createPhoneNumbers(index),
    });
  });
  return [
    ...datedContacts,
    ...UNDATED_NAMES.map((name, index) =>
      buildContact(name, null, { phoneNumbers: createPhoneNumbers(PEOPLE.length + index) }),
    ),
    buildContact("Paul Vidal", null, { unreadableBirthday: "vers Noël" }),
    buildContact("Garage du Centre", null, { isCompany: true }),
  ];
}
