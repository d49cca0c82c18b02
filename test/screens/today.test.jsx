import { screen } from "@testing-library/react-native";
import { buildCalendar } from "../fakes/fakeCalendarStore";
import { buildContact } from "../fakes/fakeContactStore";
import { buildAllDayEvent, buildTimedEvent } from "../fakes/fakeEvents";
import { advanceTime, renderApp, returnToForeground } from "../support/renderApp";
import { getControl, listTexts, press } from "../support/userActions";

const MOBILE = { phoneNumbers: [{ label: "Mobile", number: "06 39 98 12 01" }] };
const PERSONAL = buildCalendar({ id: "personal", title: "Personnel" });

test("the mascot announces a public holiday and a birthday", async () => {
  await renderApp({ contacts: [buildContact("Camille Laurent", "1991-05-06")] });
  expect(screen.getByText("C’est férié, et Camille a 36 ans !")).toBeOnTheScreen();
  expect(screen.getByTestId("mascot-party", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("the mascot does not celebrate a day of remembrance", async () => {
  await renderApp({ now: "2027-11-11T08:00" });
  expect(screen.getByText("Jour férié : Armistice 1918.")).toBeOnTheScreen();
  expect(screen.getByTestId("mascot-idle", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("a hidden person has no name day", async () => {
  await renderApp({ contacts: [buildContact("Prudence Morel", "--05-08")] });
  await press("Prudence Morel", "Masquer");
  expect(screen.queryByText("C’est sa fête")).toBeNull();
});

test("an export that the user has moved is shown", async () => {
  const notes = "Ajouté par Almacoq\n[almacoq:feast:mothers-day:2027-05-30]";
  await renderApp({
    events: [buildAllDayEvent("Chez Maman", "2027-05-06", "2027-05-07", { notes })],
  });
  expect(screen.getByText("Chez Maman")).toBeOnTheScreen();
});

test("a quiet day counts down to the next public holiday and break", async () => {
  await renderApp({ now: "2027-01-12T08:00" });
  expect(getControl("Prochain jour férié")).toHaveTextContent(/Lundi de Pâques76jours/);
  expect(getControl("Prochaines vacances")).toHaveTextContent(/Vacances d’hiver39jours/);
});

test("past the data, the next break is said to be unavailable", async () => {
  await renderApp({ now: "2029-01-12T08:00" });
  expect(screen.getByText("Dates non disponibles dans cette version")).toBeOnTheScreen();
});

test("rolls over at midnight", async () => {
  await renderApp({ now: "2027-05-06T23:59" });
  await advanceTime(60_000);
  expect(screen.getByText("7 mai 2027")).toBeOnTheScreen();
});

test("shows the new date on return to the foreground", async () => {
  await renderApp();
  jest.setSystemTime(new Date("2027-06-01T08:00"));
  await returnToForeground();
  expect(screen.getByText("1er juin 2027")).toBeOnTheScreen();
});

test("reference items do not wait for the address book or the calendar", async () => {
  await renderApp({ faults: { contactStore: { "*": "hang" }, calendarStore: { "*": "hang" } } });
  expect(screen.getByText("Fête catholique")).toBeOnTheScreen();
});

test("lists the birthdays of the next seven days only", async () => {
  await renderApp({
    contacts: [buildContact("Proche Un", "--05-13"), buildContact("Proche Deux", "--05-14")],
  });
  expect(listTexts(/^Proche /)).toEqual(["Proche Un"]);
});

test("wishing a name day opens a prefilled SMS", async () => {
  const { linking } = await renderApp({ contacts: [buildContact("Prudence Morel", null, MOBILE)] });
  await press("Souhaiter sa fête à Prudence Morel");
  expect(linking.openedUrls.map(decodeURIComponent)).toEqual([
    expect.stringMatching(/^sms:0639981201[?&]body=Bonne fête Prudence\s!$/),
  ]);
});

test("all-day events come first, then events by time", async () => {
  await renderApp({
    events: [
      buildTimedEvent("Rdv soir", "2027-05-06T18:00", "2027-05-06T19:00"),
      buildTimedEvent("Rdv matin", "2027-05-06T09:00", "2027-05-06T10:00"),
      buildAllDayEvent("Rdv journée", "2027-05-06", "2027-05-07"),
    ],
  });
  expect(listTexts(/^Rdv /)).toEqual(["Rdv journée", "Rdv matin", "Rdv soir"]);
});

test("a birthday in the contacts and in the system calendar is one item", async () => {
  await renderApp({
    now: "2027-04-08T08:00",
    contacts: [buildContact("Léa Martin", "1992-04-08")],
    events: [
      buildAllDayEvent("35e anniversaire de Léa Martin", "2027-04-08", "2027-04-09", {
        calendarId: "birthdays",
      }),
    ],
    calendar: {
      calendars: [
        buildCalendar({
          id: "birthdays",
          title: "Anniversaires",
          isWritable: false,
          isBirthdayCalendar: true,
        }),
      ],
    },
  });
  expect(listTexts(/Léa Martin/)).toEqual(["Léa Martin"]);
});

test("a subscribed copy of a feast is hidden, but the user's own event is not", async () => {
  await renderApp({
    events: [
      buildAllDayEvent("Jeudi de l'ASCENSION", "2027-05-06", "2027-05-07", {
        calendarId: "holidays",
      }),
      buildAllDayEvent("ASCENSION du mont Blanc", "2027-05-06", "2027-05-07"),
    ],
    calendar: {
      calendars: [PERSONAL, buildCalendar({ id: "holidays", title: "Fériés", isWritable: false })],
    },
  });
  expect(listTexts(/ASCENSION/)).toEqual(["ASCENSION du mont Blanc"]);
});

test("an exported feast is not shown twice", async () => {
  await renderApp();
  await press("Ascension", "Ajouter au calendrier", "Ajouter 1 événement", "Terminé", "Retour");
  expect(screen.queryByText("Toute la journée")).toBeNull();
});

test("the permission banner leads to the prompt, then events appear", async () => {
  await renderApp({
    calendar: { status: "requestable" },
    events: [buildAllDayEvent("Brocante", "2027-05-06", "2027-05-07")],
  });
  await press("Autorisez l’accès au calendrier");
  expect(screen.getByText("Brocante")).toBeOnTheScreen();
});

test("the mascot's bubble opens the saint of the day", async () => {
  await renderApp({ now: "2027-05-30T08:00" });
  await press("Saint Ferdinand");
  expect(
    screen.getByText("Sainte Jeanne d’Arc, vierge, co-patronne de la France"),
  ).toBeOnTheScreen();
});

test("a running break opens its detail", async () => {
  await renderApp({ now: "2027-02-24T08:00" });
  await press("Vacances d’hiver");
  expect(screen.getByText("lundi 8 mars 2027")).toBeOnTheScreen();
});
