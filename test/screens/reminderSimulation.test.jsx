import dayjs from "dayjs";
import { serializeDocument } from "../../src/shared/lib/storedDocuments";
import { buildContact } from "../fakes/fakeContactStore";
import { renderApp, returnToForeground } from "../support/renderApp";
import { createRandom } from "../support/seededRandom";

const START = dayjs("2027-01-10T12:30");
const END = START.add(2, "year");
const OFFSETS = [0, 3];
const MAX_DAYS_BETWEEN_READS = 60;
const MENTION_PATTERN = /(Contact \d+)(?: (?:\(|a |aura )(\d+) an)?/g;

function drawContact(random, index) {
  const birthDate =
    index % 50 === 0
      ? "2000-02-29"
      : dayjs("1940-01-01").add(random.drawInteger(0, 30_000), "day").format("YYYY-MM-DD");
  return buildContact(
    `Contact ${index}`,
    random.drawBoolean(0.2) ? `--${birthDate.slice(5)}` : birthDate,
  );
}

/** Deletes, redates or adds five contacts, and gives every contact a new id. */
function editContacts(random, contacts) {
  const editedIndexes = new Set(Array.from({ length: 5 }, () => random.drawInteger(0, 319)));
  const keptContacts = contacts.filter(
    ({ displayName }) => !editedIndexes.has(Number(displayName.split(" ")[1])),
  );
  const newContacts = [...editedIndexes].slice(1).map((index) => drawContact(random, index));
  const idSuffix = random.drawInteger(0, 1e6);
  return [...keptContacts, ...newContacts].map((contact) => ({
    ...contact,
    id: `${contact.displayName}:${idSuffix}`,
  }));
}

/** The oracle: it uses dayjs rather than the app's date functions. */
function listDueMentions(contacts, from, to) {
  const mentions = [];
  for (
    let fireTime = from.hour(9).minute(0);
    !fireTime.isAfter(to);
    fireTime = fireTime.add(1, "day")
  ) {
    if (!fireTime.isAfter(from)) continue;
    for (const day of OFFSETS.map((offsetDays) => fireTime.add(offsetDays, "day"))) {
      const [month, dayOfMonth, dayCount] = [day.month() + 1, day.date(), day.daysInMonth()];
      const dueContacts = contacts.filter(
        ({ birthday }) =>
          birthday.month === month && Math.min(birthday.day, dayCount) === dayOfMonth,
      );
      mentions.push(
        ...dueContacts.map(
          ({ displayName, birthday }) =>
            `${fireTime.toISOString()} ${displayName} ${birthday.year ? day.year() - birthday.year : ""}`,
        ),
      );
    }
  }
  return mentions;
}

function listDeliveredMentions(notifications) {
  return notifications.flatMap(({ date, title, body }) =>
    [...`${title}\n${body}`.matchAll(MENTION_PATTERN)].map(
      ([, name, age = ""]) => `${date.toISOString()} ${name} ${age}`,
    ),
  );
}

test.each([1, 2])(
  "two years with seed %i miss, duplicate and misdate no reminder",
  async (seed) => {
    const random = createRandom(seed);
    let contacts = Array.from({ length: 300 }, (_, index) => drawContact(random, index));
    const { notifier, contactStore } = await renderApp({
      now: START.toDate(),
      contacts,
      storedEntries: {
        reminders: serializeDocument({
          birthdayDefault: { isEnabled: true, offsets: OFFSETS },
          reminders: [],
        }),
      },
    });

    async function openAppAt(time, { isReadFailing }) {
      const deliveredNotifications = notifier.deliverUntil(time.toDate());
      jest.setSystemTime(time.toDate());
      contactStore.faults.listContacts = isReadFailing ? "unavailable" : undefined;
      await returnToForeground();
      return listDeliveredMentions(deliveredNotifications);
    }

    let mentionCount = 0;
    for (let readTime = START; readTime.isBefore(END);) {
      const dayCount = random.drawBoolean(0.25)
        ? MAX_DAYS_BETWEEN_READS
        : random.drawInteger(2, 30);
      const nextReadTime = readTime.add(dayCount, "day").hour(random.drawInteger(4, 23));
      const dueMentions = listDueMentions(contacts, readTime, nextReadTime);

      contacts = editContacts(random, contacts);
      contactStore.replaceContacts(contacts, { isObserved: false });
      const deliveredMentions = [
        ...(await openAppAt(readTime.add(random.drawInteger(1, dayCount - 1), "day"), {
          isReadFailing: true,
        })),
        ...(await openAppAt(nextReadTime, { isReadFailing: false })),
      ];

      expect(deliveredMentions.sort()).toEqual(dueMentions.sort());
      mentionCount += dueMentions.length;
      readTime = nextReadTime;
    }
    expect(mentionCount).toBeGreaterThan(1000);
  },
);
