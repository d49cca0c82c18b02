import { listBirthdayPeople } from "../../src/features/birthdays/lib/birthdayPeople";
import { createBirthdayReminderSource } from "../../src/features/birthdays/lib/birthdayReminders";
import { createFeastReminderSource } from "../../src/features/feasts/lib/feastReminders";
import { buildReminderPlan } from "../../src/notifications/lib/reminderPlan";
import { createReminderRecords, toggleOffset } from "../../src/notifications/lib/reminderSettings";
import { synchronizeReminders } from "../../src/notifications/lib/reminderSynchronization";
import { addDays } from "../../src/shared/lib/civilDate";
import { buildContact } from "../fakes/fakeContactStore";
import { createFakeNotifier } from "../fakes/fakeNotifier";

const HUGO = buildContact("Hugo Bernard", "1990-05-12");
const YANIS = buildContact("Yanis Robert", "--05-12");

function createSource(contacts, offsets = [0]) {
  return createBirthdayReminderSource(listBirthdayPeople(contacts, 2027), {
    reminders: [],
    birthdayDefault: { isEnabled: true, offsets },
  });
}

function buildPlan(...sources) {
  return buildReminderPlan({
    sources,
    now: new Date("2027-01-10T12:00"),
    time: "09:00",
    capacity: 64,
  });
}

function synchronizeAt(notifier, now, contacts) {
  return synchronizeReminders({
    notifier,
    clock: { now: () => new Date(now) },
    sources: [createSource(contacts)],
    time: "09:00",
  });
}

test.each([
  [[HUGO], 0, "Hugo Bernard a 37 ans aujourd’hui"],
  [[HUGO], 1, "Demain, Hugo Bernard aura 37 ans"],
  [[YANIS], 0, "Yanis Robert fête son anniversaire aujourd’hui"],
  [[YANIS], 7, "Dans 7 jours, Yanis Robert fêtera son anniversaire"],
])("words the reminder %#", (contacts, offsetDays, expected) => {
  expect(buildPlan(createSource(contacts, [offsetDays]))[0].title).toBe(expected);
});

test("several people share one notification that opens the day", () => {
  expect(buildPlan(createSource([YANIS, HUGO]))[0]).toMatchObject({
    title: "2 anniversaires aujourd’hui",
    body: "Hugo Bernard (37 ans) et Yanis Robert",
    target: { kind: "day", date: "2027-05-12" },
  });
});

test("a feast and a birthday due on one day share one notification", () => {
  const settings = new Map([["pentecost", { isEnabled: true, offsets: [4] }]]);
  const feastSource = createFeastReminderSource(settings, {
    zone: "b",
    hiddenFeastIds: [],
    hiddenTraditions: [],
  });
  expect(buildPlan(feastSource, createSource([HUGO]))[0]).toMatchObject({
    title: "Hugo Bernard a 37 ans aujourd’hui",
    body: "Dans 4 jours\u00a0: Pentecôte",
  });
});

test("offsets 0 and 7 fire on 13 and 20 September at 09:00", () => {
  const plan = buildPlan(createSource([buildContact("Zoé", "--09-20")], [0, 7]));
  expect(plan.slice(0, 2).map(({ instant }) => instant)).toEqual([
    new Date("2027-09-13T09:00"),
    new Date("2027-09-20T09:00"),
  ]);
});

test("an advance reminder across New Year names the coming age", () => {
  expect(buildPlan(createSource([buildContact("Paul", "1980-01-03")], [7]))[0]).toMatchObject({
    fireDate: "2027-12-27",
    title: "Dans 7 jours, Paul aura 48 ans",
  });
});

test("keeps the wall-clock time across a clock change", () => {
  const expectedByTimeZone = {
    "Europe/Paris": ["2027-03-27T08:00:00.000Z", "2027-03-28T07:00:00.000Z"],
    "Pacific/Tahiti": ["2027-03-27T19:00:00.000Z", "2027-03-28T19:00:00.000Z"],
    "Pacific/Wallis": ["2027-03-26T21:00:00.000Z", "2027-03-27T21:00:00.000Z"],
  };
  const plan = buildPlan(
    createSource([buildContact("A", "--03-27"), buildContact("B", "--03-28")]),
  );
  expect(plan.slice(0, 2).map(({ instant }) => instant.toISOString())).toEqual(
    expectedByTimeZone[process.env.TZ],
  );
});

test("109 birthdays give the nearest 63, then a notice to open the app", () => {
  const contacts = Array.from({ length: 109 }, (_, index) =>
    buildContact(`Contact ${index}`, `--${addDays("2027-02-01", index).slice(5)}`),
  );
  const plan = buildPlan(createSource(contacts));

  expect(plan).toHaveLength(64);
  expect(plan.slice(62)).toMatchObject([
    { fireDate: "2027-04-04", title: "Contact 62 fête son anniversaire aujourd’hui" },
    { fireDate: "2027-04-05", title: "Un rappel vous attend dans Almacoq" },
  ]);
});

test("keeps today's reminder while the system is late delivering it", async () => {
  const notifier = createFakeNotifier();
  await synchronizeAt(notifier, "2027-05-12T08:00", [HUGO]);
  await synchronizeAt(notifier, "2027-05-12T09:20", [HUGO]);
  expect(notifier.getQueue()[0].id).toBe("reminder:2027-05-12");
});

test("cancels the reminders of a deleted contact", async () => {
  const notifier = createFakeNotifier();
  await synchronizeAt(notifier, "2027-05-01T08:00", [HUGO]);
  await synchronizeAt(notifier, "2027-05-02T08:00", []);
  expect(notifier.getQueue()).toEqual([]);
});

test("a failed cancellation still schedules the plan", async () => {
  const notifier = createFakeNotifier();
  await synchronizeAt(notifier, "2027-05-01T08:00", [HUGO]);
  notifier.faults.cancel = "unavailable";

  await expect(
    synchronizeAt(notifier, "2027-05-02T08:00", [buildContact("Zoé", "--05-03")]),
  ).rejects.toMatchObject({ code: "unavailable" });
  expect(notifier.getQueue()[0].id).toBe("reminder:2027-05-03");
});

test("removing the last offset switches the reminder off", () => {
  expect(toggleOffset({ isEnabled: true, offsets: [7] }, 7)).toEqual({
    isEnabled: false,
    offsets: [7],
  });
});

test("rejects an offset beyond 30 days", () => {
  expect(() =>
    createReminderRecords("feast", "easter", { isEnabled: true, offsets: [31] }),
  ).toThrow("offsetDays must be between 0 and 30, received 31");
});
