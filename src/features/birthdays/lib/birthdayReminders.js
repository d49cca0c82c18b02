import { indexReminderSettings } from "../../../notifications/lib/reminderSettings";
import { addDays } from "../../../shared/lib/civilDate";
import { getDayRange } from "../../../shared/lib/dateRanges";
import { formatDate, formatRelativeDays } from "../../../shared/lib/frenchDates";
import { capitalizeText, formatCount, formatList } from "../../../shared/lib/frenchText";
import { memoizeByReference } from "../../../shared/lib/memoization";
import { listBirthdayItems } from "./birthdayItems";
import { formatAge } from "./birthdayTexts";
import { createReferenceFinder, getPersonReference } from "./personReferences";

const MAX_NAMED_PEOPLE = 20;

const getReferenceFinder = memoizeByReference((settings) =>
  createReferenceFinder([...settings.keys()]),
);

/**
 * Returns the `setting` of `person` in the reminder store's state, and the `targetId` it is stored
 * under, if any.
 */
export function resolveBirthdaySetting(person, { reminders, birthdayDefault }) {
  const settings = indexReminderSettings(reminders).birthday;
  const targetId = getReferenceFinder(settings)(person);
  return { targetId, setting: settings.get(targetId) ?? birthdayDefault };
}

function formatSentence(clause, offsetDays) {
  const timing = formatRelativeDays(offsetDays);
  return offsetDays === 0 ? `${clause} ${timing}` : `${capitalizeText(timing)}, ${clause}`;
}

function describePerson({ person, age }, date, offsetDays) {
  const isToday = offsetDays === 0;
  const predicate =
    age === null
      ? `${isToday ? "fête" : "fêtera"} son anniversaire`
      : `${isToday ? "a" : "aura"} ${formatAge(age)}`;
  const title = formatSentence(`${person.displayName} ${predicate}`, offsetDays);
  return {
    title,
    body: isToday
      ? "Un message ou un appel lui fera plaisir."
      : `C’est le ${formatDate(date, { withWeekday: true })}.`,
    sentence: title,
    target: { kind: "birthday", id: getPersonReference(person) },
  };
}

function describeGroup(items, date, offsetDays) {
  const labels = items.map(({ title, age }) =>
    age === null ? title : `${title} (${formatAge(age)})`,
  );
  const names = formatList(labels, MAX_NAMED_PEOPLE);
  return {
    title: formatSentence(formatCount(items.length, "anniversaire"), offsetDays),
    body: names,
    sentence: formatSentence(
      `${names} ${offsetDays === 0 ? "fêtent" : "fêteront"} leur anniversaire`,
      offsetDays,
    ),
    target: { kind: "day", date },
  };
}

/** Returns the reminder source of `people`, under the reminder store's state. */
export function createBirthdayReminderSource(people, reminderState) {
  const peopleByOffset = new Map();
  for (const person of people) {
    const { isEnabled, offsets } = resolveBirthdaySetting(person, reminderState).setting;
    for (const offsetDays of isEnabled ? offsets : []) {
      if (!peopleByOffset.has(offsetDays)) peopleByOffset.set(offsetDays, []);
      peopleByOffset.get(offsetDays).push(person);
    }
  }

  return (fireDate) =>
    [...peopleByOffset].flatMap(([offsetDays, offsetPeople]) => {
      const date = addDays(fireDate, offsetDays);
      const items = listBirthdayItems(getDayRange(date), offsetPeople);
      if (items.length === 0) return [];
      const content =
        items.length === 1
          ? describePerson(items[0], date, offsetDays)
          : describeGroup(items, date, offsetDays);
      return [{ date, channelId: "birthday", ...content }];
    });
}
