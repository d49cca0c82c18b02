import { fireEvent, screen } from "@testing-library/react-native";
import { buildContact } from "../fakes/fakeContactStore";
import { buildAllDayEvent, buildTimedEvent } from "../fakes/fakeEvents";
import { flushUpdates, renderApp, returnToForeground } from "../support/renderApp";
import { getControl, openTab, press, queryControls, swipeMonth } from "../support/userActions";

const DENTIST = buildTimedEvent("Dentiste", "2027-05-11T10:00", "2027-05-11T10:30", {
  location: "Nantes",
});

async function openMonth(options) {
  const services = await renderApp(options);
  await openTab("Mois");
  return services;
}

test.each([
  [-200, "Juin"],
  [200, "Avril"],
  [-30, "Mai"],
])("a swipe of %i points shows %s", async (translationX, title) => {
  await openMonth();
  await swipeMonth(translationX);
  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
});

test("the calendar stops at December 2100", async () => {
  await openMonth({ now: "2100-12-15T08:00" });
  await swipeMonth(-300);
  expect(getControl("Décembre 2100")).toBeOnTheScreen();
});

test("a screen reader turns the page with an action", async () => {
  await openMonth();
  fireEvent(screen.getByLabelText("Mois affiché"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  await flushUpdates();
  expect(getControl("Juin 2027")).toBeOnTheScreen();
});

test("the picker jumps to a month of another year", async () => {
  await openMonth();
  await press("Mai 2027", "Année suivante", "février");
  expect(getControl("mardi 29 février 2028")).toBeOnTheScreen();
});

test("the pill returns to today and disappears", async () => {
  await openMonth();
  await swipeMonth(-300);
  await press("Revenir à aujourd’hui");
  expect(screen.getByText("Jeudi 6 mai")).toBeOnTheScreen();
  expect(queryControls("Revenir à aujourd’hui")).toEqual([]);
});

test("the selected day survives a visit to another tab", async () => {
  await openMonth();
  await press("mardi 11 mai");
  await openTab("Plus");
  await openTab("Mois");
  expect(screen.getByText("Mardi 11 mai")).toBeOnTheScreen();
});

test("a day cell reads its date and contents", async () => {
  await openMonth({ events: [DENTIST], contacts: [buildContact("Zoé Colin", "--05-11")] });
  expect(screen.getByLabelText("mardi 11 mai 2027, 1 anniversaire, 1 événement")).toBeOnTheScreen();
});

test("a tapped day lists its events with time and place", async () => {
  await openMonth({ events: [DENTIST] });
  await press("mardi 11 mai");
  expect(screen.getByText("10:00 – 10:30 · Nantes")).toBeOnTheScreen();
});

test("an event across a month boundary is in both months", async () => {
  await openMonth({
    now: "2027-07-28T08:00",
    events: [buildAllDayEvent("Séjour", "2027-07-28", "2027-08-05")],
  });
  expect(screen.getByText("Séjour")).toBeOnTheScreen();
  await swipeMonth(-300);
  expect(screen.getByText("Dimanche 1er août")).toBeOnTheScreen();
  expect(screen.getByText("Séjour")).toBeOnTheScreen();
});

test("a day with 40 events lists them from the first", async () => {
  const events = Array.from({ length: 40 }, (_, index) =>
    buildTimedEvent(`Rdv ${index}`, `2027-05-11T10:${10 + index}`, "2027-05-11T11:00"),
  );
  await openMonth({ events });
  await press("mardi 11 mai 2027, 40 événements");
  expect(screen.getByText("Rdv 0")).toBeOnTheScreen();
});

test.each(["Événements", "Personnel"])(
  "switching off « %s » in the legend removes the event",
  async (switchName) => {
    await openMonth({ events: [DENTIST] });
    await press("Légende et filtres", switchName, "Fermer");
    expect(screen.getByLabelText("mardi 11 mai 2027")).toBeOnTheScreen();
  },
);

test("a month past the school data says so", async () => {
  await openMonth({ now: "2029-02-15T08:00" });
  expect(
    screen.getByText("Vacances scolaires : dates non disponibles dans cette version."),
  ).toBeOnTheScreen();
});

test("a month already visited makes no device call", async () => {
  const { calendarStore } = await openMonth();
  await swipeMonth(-300);
  const callCount = calendarStore.calls.length;
  await swipeMonth(300);
  await swipeMonth(-300);
  expect(calendarStore.calls).toHaveLength(callCount);
});

test("the foreground reloads events changed by another app", async () => {
  const { calendarStore } = await openMonth({ events: [DENTIST] });
  calendarStore.events.clear();
  await returnToForeground();
  expect(screen.getByLabelText("mardi 11 mai 2027")).toBeOnTheScreen();
});
