import {
  isCalendarVisible,
  setCalendarVisibility,
} from "../../src/features/events/lib/calendarVisibility";
import {
  createDraftFromEvent,
  createNewDraft,
  getDraftChanges,
  moveDraftStart,
  setDraftAllDay,
  toSchedule,
} from "../../src/features/events/lib/eventDraft";
import { formatEventTime } from "../../src/features/events/lib/eventTexts";
import { validateDraft } from "../../src/features/events/lib/eventValidation";
import { chooseDefaultCalendar } from "../../src/shared/lib/calendarReferences";
import { buildCalendar } from "../fakes/fakeCalendarStore";
import { buildAllDayEvent, buildTimedEvent } from "../fakes/fakeEvents";

const TEXTS = { location: "", notes: "" };
const DRAFT = createDraftFromEvent(
  buildTimedEvent("Dentiste", "2027-05-11T10:00", "2027-05-11T10:30", TEXTS),
);

test.each([
  ["2027-05-11", "2027-05-06T09:41", "2027-05-11T10:00"],
  ["2027-05-06", "2027-05-06T23:30", "2027-05-07T00:00"],
])("a new event on %s at %s starts at %s", (date, now, expected) => {
  expect(createNewDraft(date, new Date(now)).start).toEqual(new Date(expected));
});

test("moving the start keeps the duration", () => {
  expect(moveDraftStart(DRAFT, new Date("2027-05-12T23:45")).end).toEqual(
    new Date("2027-05-13T00:15"),
  );
});

test("moving an all-day start keeps the number of days", () => {
  const draft = createDraftFromEvent(buildAllDayEvent("Séjour", "2027-03-01", "2027-03-04", TEXTS));
  expect(toSchedule(moveDraftStart(draft, new Date("2027-03-27T09:00")))).toMatchObject({
    startDate: "2027-03-27",
    endDate: "2027-03-30",
  });
});

test("an event that ends at midnight becomes one whole day", () => {
  const draft = createNewDraft("2027-05-06", new Date("2027-05-06T22:30"));
  expect(toSchedule(setDraftAllDay(draft, true))).toMatchObject({
    startDate: "2027-05-06",
    endDate: "2027-05-07",
  });
});

test("changes hold the edited fields only", () => {
  expect(getDraftChanges(DRAFT, { ...DRAFT, title: " Dentiste 2 ", notes: " " })).toEqual({
    title: "Dentiste 2",
  });
});

test.each([
  [{ title: "   " }, { title: "Saisissez un titre." }],
  [{ title: "a".repeat(200) }, {}],
  [{ title: "a".repeat(201) }, { title: "Le titre est limité à 200 caractères (201 saisis)." }],
  [
    { location: "a".repeat(501) },
    { location: "Le lieu est limité à 500 caractères (501 saisis)." },
  ],
  [
    { notes: "a".repeat(10_001) },
    { notes: "Les notes sont limitées à 10\u202f000 caractères (10\u202f001 saisis)." },
  ],
  [{ end: new Date("2027-05-11T09:59") }, { end: "La fin ne peut pas précéder le début." }],
  [{ end: new Date("2027-05-11T10:00") }, {}],
  [{ end: new Date("2027-05-11T08:00"), allDay: true }, {}],
  [{ start: new Date("1999-12-31T10:00") }, { start: "Choisissez une date entre 2000 et 2100." }],
])("validates the draft %#", (fields, expected) => {
  expect(validateDraft({ ...DRAFT, ...fields }, DRAFT)).toEqual(expected);
});

test("over-long notes from another app stay valid", () => {
  const draft = { ...DRAFT, notes: "a".repeat(20_000) };
  expect(validateDraft({ ...draft, title: "Autre titre" }, draft)).toEqual({});
});

test.each([
  ["2027-07-28", "Dès 18:00, jusqu’au 4 août à 11:00"],
  ["2027-08-01", "Jusqu’au 4 août"],
  ["2027-08-04", "Jusqu’à 11:00"],
])("a multi-day event on %s reads « %s »", (date, expected) => {
  expect(
    formatEventTime(buildTimedEvent("Séjour", "2027-07-28T18:00", "2027-08-04T11:00"), date),
  ).toBe(expected);
});

test("a reused calendar id of another account is not the stored default", () => {
  const calendars = [
    buildCalendar({ id: "1", title: "Travail", accountName: "Exchange" }),
    buildCalendar({ id: "2", title: "Famille" }),
  ];
  expect(
    chooseDefaultCalendar(calendars, { id: "1", title: "Famille", accountName: "iCloud" }).id,
  ).toBe("2");
});

test("hiding a calendar leaves another with the same title visible", () => {
  const calendars = [
    buildCalendar({ id: "1", title: "Famille" }),
    buildCalendar({ id: "2", title: "Famille" }),
  ];
  const choices = setCalendarVisibility(calendars[0], calendars, [], false);
  expect(calendars.map((calendar) => isCalendarVisible(calendar, calendars, choices))).toEqual([
    false,
    true,
  ]);
});
