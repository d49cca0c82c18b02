import { screen } from "@testing-library/react-native";
import { buildContact } from "../fakes/fakeContactStore";
import { buildTimedEvent } from "../fakes/fakeEvents";
import { renderApp } from "../support/renderApp";
import {
  getControl,
  openFromMore,
  openTab,
  pickDateTime,
  press,
  swipeMonth,
  typeText,
} from "../support/userActions";

async function addDentistEvent() {
  await openTab("Mois");
  await press("mardi 11 mai", "Nouvel événement");
  await typeText("Titre", "Dentist");
  await pickDateTime("Heure de début", "10:00");
  await press("Enregistrer");
}

async function exportZoneCHolidays() {
  await openFromMore("Vacances scolaires", "Zone :", "Zone C", "Année scolaire :", "2025-2026");
  await press("Ajouter au calendrier", "Ajouter 6 événements", "Terminé");
}

async function addMaelys() {
  await press("Nouveau prénom");
  await typeText("Prénom", "Maëlys");
  await press("août", "13", "Fêter le 13 août");
}

test("1: a fresh install in zone B shows the saint of the day and the running break", async () => {
  await renderApp({ preferences: null, now: "2027-02-24T08:00" });
  await press("Zone B", "Continuer", "Plus tard", "Plus tard", "Plus tard");

  expect(screen.getByText("Saint Modeste")).toBeOnTheScreen();
  expect(screen.getByText("Vacances d’hiver")).toBeOnTheScreen();
  expect(screen.getByText("Zone B · reprise le lundi 8 mars")).toBeOnTheScreen();
});

test("2: an event added in Month is in the device calendar", async () => {
  const { calendarStore } = await renderApp();
  await addDentistEvent();

  expect([...calendarStore.events.values()]).toMatchObject([
    { title: "Dentist", startTime: new Date("2027-05-11T10:00").getTime() },
  ]);
});

test("3: the device calendar reflects an edit, then a deletion", async () => {
  const { calendarStore } = await renderApp();
  await addDentistEvent();

  await press("Dentist", "Modifier");
  await typeText("Titre", "Dentist 2");
  await press("Enregistrer");
  expect(calendarStore.listTitles()).toEqual(["Dentist 2"]);

  await press("Supprimer l’événement", "Supprimer");
  expect(calendarStore.listTitles()).toEqual([]);
});

test("4: a second export of zone C 2025-2026 skips every item", async () => {
  const { calendarStore } = await renderApp();
  await exportZoneCHolidays();
  await press("Ajouter au calendrier", "Ajouter 6 événements");

  expect(screen.getByText("0 ajouté · 6 déjà présents")).toBeOnTheScreen();
  expect(calendarStore.events.size).toBe(6);
});

test("5: removing an export leaves only the user's own events", async () => {
  const { calendarStore } = await renderApp({
    events: [buildTimedEvent("Dentiste", "2025-10-20T10:00", "2025-10-20T10:30")],
  });
  await exportZoneCHolidays();
  await press("Retirer du calendrier", "Retirer");

  expect(screen.getByText("6 retirés")).toBeOnTheScreen();
  expect(calendarStore.listTitles()).toEqual(["Dentiste"]);
});

test("6: a year of feasts exports offline", async () => {
  const { calendarStore } = await renderApp({ isOnline: false });
  await openFromMore("Fêtes et fériés", "Ajouter au calendrier", "Ajouter 78 événements");

  expect(screen.getByText("Ajout terminé")).toBeOnTheScreen();
  expect(calendarStore.events.size).toBe(78);
});

test("6: the encyclopedia needs a connection", async () => {
  await renderApp({ isOnline: false });
  await press("Ascension", "En savoir plus");

  expect(screen.getByText("Connexion requise")).toBeOnTheScreen();
});

test("7: a hidden Ramadan start leaves Today, Month and the reminders", async () => {
  const { notifier } = await renderApp({ now: "2027-02-08T08:00" });
  await press("Début du ramadan", "Me le rappeler");
  expect(notifier.getQueue()[0].title).toBe("Demain\u00a0: Début du ramadan");

  await press("Afficher cette fête", "Retour");
  expect(screen.queryByText(/ramadan/)).toBeNull();
  await openTab("Mois");
  expect(screen.queryByLabelText(/ramadan/)).toBeNull();
  expect(notifier.getQueue()).toEqual([]);
});

test("8: a contact born on 12 May 1990 has a notification on 12 May 2026 at 09:00, with age 36", async () => {
  const { notifier } = await renderApp({
    now: "2026-05-01T08:00",
    contacts: [buildContact("Hugo Bernard", "1990-05-12")],
  });
  await openTab("Anniversaires");

  expect(getControl("Rappel pour Hugo Bernard")).toBeChecked();
  expect(notifier.getQueue()[0]).toMatchObject({
    date: new Date("2026-05-12T09:00"),
    title: "Hugo Bernard a 36 ans aujourd’hui",
  });
});

test("9: the custom name Maëlys shows the contact maelys on 13 August", async () => {
  await renderApp({ now: "2027-08-13T08:00", contacts: [buildContact("maelys")] });
  await openFromMore("Prénoms");
  await addMaelys();
  await press("Retour");
  await openTab("Aujourd’hui");

  expect(getControl("Souhaiter sa fête à maelys")).toBeOnTheScreen();
});

test("9: adding Maëlys again on 13 August is rejected", async () => {
  await renderApp();
  await openFromMore("Prénoms");
  await addMaelys();
  await addMaelys();

  expect(screen.getByText("Le prénom Maëlys est déjà fêté le 13 août.")).toBeOnTheScreen();
});

test("10: searching departments for 2A gives Corse-du-Sud", async () => {
  await renderApp();
  await openFromMore("Départements");
  await typeText("Numéro, nom, ville ou région", "2A");

  expect(screen.getByText("Corse-du-Sud")).toBeOnTheScreen();
  expect(screen.getByText("Région : Corse")).toBeOnTheScreen();
  expect(screen.getByText("Préfecture : Ajaccio")).toBeOnTheScreen();
  expect(screen.getByText("Chef-lieu de région : Ajaccio")).toBeOnTheScreen();
});

test("11: without the contacts permission, Birthdays explains and opens the settings", async () => {
  const { linking } = await renderApp({ addressBook: { status: "blocked" } });
  await openTab("Anniversaires");
  expect(screen.getByText("Accès aux contacts refusé")).toBeOnTheScreen();

  await press("Ouvrir les réglages");
  expect(linking.openedUrls).toEqual(["app-settings:"]);
});

test("12: Easter 2026 is on 5 April and Whit Monday on 25 May", async () => {
  await renderApp({ now: "2026-04-01T08:00" });
  await openTab("Mois");
  expect(
    screen.getByLabelText("dimanche 5 avril 2026, Pessah, Pâques, Rameaux orthodoxes"),
  ).toBeOnTheScreen();

  await swipeMonth(-300);
  expect(
    screen.getByLabelText("lundi 25 mai 2026, Lundi de Pentecôte, jour férié"),
  ).toBeOnTheScreen();
});
