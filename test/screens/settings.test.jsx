import { screen } from "@testing-library/react-native";
import { buildCalendar } from "../fakes/fakeCalendarStore";
import { renderApp } from "../support/renderApp";
import { getControl, openFromMore, openTab, press } from "../support/userActions";

const CALENDARS = [
  buildCalendar({ id: "personal", title: "Personnel" }),
  buildCalendar({ id: "family", title: "Famille" }),
];

async function openSettings(options) {
  const services = await renderApp({ calendar: { calendars: CALENDARS }, ...options });
  await openFromMore("Réglages");
  return services;
}

test("a new zone applies to Today", async () => {
  await openSettings({ now: "2027-02-10T08:00" });
  await press("Zone scolaire", "Zone C", "Retour");
  await openTab("Aujourd’hui");
  expect(screen.getByText("Zone C · reprise le lundi 22 février")).toBeOnTheScreen();
});

test("the appearance applies to the system's own controls", async () => {
  const { systemUi } = await openSettings();
  await press("Apparence", "Sombre");
  expect(systemUi.state.appearance).toBe("dark");
});

test("a hidden feast is restored", async () => {
  await openSettings({ preferences: { hiddenFeastIds: ["halloween"] } });
  await press("Fêtes masquées", "Rétablir Halloween");
  expect(screen.getByText("Aucune fête masquée")).toBeOnTheScreen();
});

test("the default calendar receives exports", async () => {
  const { calendarStore } = await openSettings();
  await press("Calendriers", "Calendrier par défaut", "Famille", "Retour", "Retour");
  await press("Vacances scolaires", "Ajouter au calendrier", "Ajouter 6");
  expect(calendarStore.events.get("1").calendarId).toBe("family");
});

test("a default calendar that has gone is replaced, with a notice", async () => {
  await openSettings({
    preferences: { defaultCalendar: { id: "gone", title: "Club", accountName: "iCloud" } },
  });
  await press("Calendriers");
  expect(
    screen.getByText("« Club » n’est plus disponible. « Personnel » le remplace."),
  ).toBeOnTheScreen();
});

test("a permission that was never asked is requested", async () => {
  await openSettings({ addressBook: { status: "requestable" } });
  await press("Contacts");
  expect(getControl("Contacts")).toHaveTextContent(/Accès autorisé/);
});

test("a refused permission opens the system settings", async () => {
  const { linking } = await openSettings({ notifications: { status: "blocked" } });
  await press("Notifications");
  expect(linking.openedUrls).toEqual(["app-settings:"]);
});

test("a licence unfolds its text", async () => {
  await openSettings();
  await press("À propos", "Licences", "Pretendard Std");
  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
