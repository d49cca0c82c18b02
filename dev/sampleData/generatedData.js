import nameDays from "../../src/features/nameDays/data/nameDays.json";
import departments from "../../src/shared/data/departments.json";
import { addDays, padTwoDigits } from "../../src/shared/lib/civilDate";
import { buildContact } from "../../test/fakes/fakeContactStore";
import { buildAllDayEvent, buildTimedEvent } from "../../test/fakes/fakeEvents";
import { createRandom } from "../../test/support/seededRandom";

const NAME_STARTS = [
  "Ber",
  "Char",
  "Del",
  "Du",
  "Fau",
  "Gau",
  "La",
  "Le",
  "Mar",
  "Mé",
  "Per",
  "Ré",
  "Rous",
  "Thé",
  "Val",
];
const NAME_ENDS = [
  "bois",
  "chand",
  "fèvre",
  "lier",
  "mont",
  "nard",
  "net",
  "rand",
  "reau",
  "rin",
  "seau",
  "tier",
  "tin",
  "ville",
];
const EVENT_SUBJECTS = [
  "Réunion",
  "Déjeuner",
  "Appel",
  "Rendez-vous",
  "Entretien",
  "Atelier",
  "Dîner",
  "Séance",
];

function drawPersonName(random) {
  return `${random.drawElement(nameDays).firstName} ${random.drawElement(NAME_STARTS)}${random.drawElement(NAME_ENDS)}`;
}

/** Four contacts in five have a birthday, and one of those in five has no year. */
export function generateContacts(count, seed) {
  const random = createRandom(seed);
  return Array.from({ length: count }, (_, index) => {
    const date = addDays("1940-01-01", random.drawInteger(0, 80 * 365));
    const birthDate = random.drawBoolean(0.2) ? `--${date.slice(5)}` : date;
    return buildContact(drawPersonName(random), random.drawBoolean(0.8) ? birthDate : null, {
      id: `contact-${index}`,
    });
  });
}

/** Spreads the events from one year before `today` to two years after it. */
export function generateEvents(count, seed, today) {
  const random = createRandom(seed);
  return Array.from({ length: count }, (_, index) => {
    const date = addDays(today, random.drawInteger(-365, 730));
    const title = `${random.drawElement(EVENT_SUBJECTS)} avec ${drawPersonName(random)}`;
    const fields = {
      id: `event-${index}`,
      location: random.drawBoolean(0.3) ? random.drawElement(departments).prefecture : "",
    };
    if (random.drawBoolean(0.05)) {
      return buildAllDayEvent(title, date, addDays(date, random.drawInteger(1, 4)), fields);
    }
    const hour = random.drawInteger(7, 21);
    return buildTimedEvent(
      title,
      `${date}T${padTwoDigits(hour)}:00`,
      `${date}T${padTwoDigits(hour + 1)}:00`,
      fields,
    );
  });
}
