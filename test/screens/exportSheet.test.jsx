import { screen } from "@testing-library/react-native";
import { buildContact } from "../fakes/fakeContactStore";
import { flushUpdates, renderApp } from "../support/renderApp";
import { getControl, openFromMore, press } from "../support/userActions";

async function openExportSheet(listName, options) {
  const services = await renderApp(options);
  await openFromMore(listName, "Ajouter au calendrier");
  return services;
}

test("exports the chosen items only", async () => {
  const { calendarStore } = await openExportSheet("Vacances scolaires");
  await press("Périodes", "Tout décocher", "Vacances de Noël", "Fermer", "Ajouter 1 événement");
  expect(calendarStore.listTitles()).toEqual(["Vacances de Noël (Zone B)"]);
});

test("sets the chosen alert", async () => {
  const { calendarStore } = await openExportSheet("Vacances scolaires");
  await press("Alerte", "La veille à 09:00", "Ajouter 6 événements");
  expect(calendarStore.events.get("1").alarmOffsetMinutes).toBe(-900);
});

test("exports the chosen year", async () => {
  const { calendarStore } = await openExportSheet("Saints");
  await press("Année", "2028", "Ajouter 366 événements");
  expect(calendarStore.events.get("60").startDate).toBe("2028-02-29");
});

test("offers the contacts' name days first", async () => {
  const { calendarStore } = await openExportSheet("Prénoms", {
    contacts: [buildContact("Yves Dubois")],
  });
  await press("Ajouter 1 événement");
  expect(calendarStore.listTitles()).toEqual(["Bonne fête Yves"]);
});

test("offers the whole name-day table as one event a day", async () => {
  const { calendarStore } = await openExportSheet("Prénoms", {
    contacts: [buildContact("Yves Dubois")],
  });
  await press("Contenu", "Tous les prénoms", "Ajouter 3");
  const dates = [...calendarStore.events.values()].map(({ startDate }) => startDate);
  expect(dates.length).toBeGreaterThan(350);
  expect(new Set(dates).size).toBe(dates.length);
});

test("the list says that its zone and year are exported", async () => {
  await openExportSheet("Vacances scolaires");
  await press("Ajouter 6 événements", "Terminé");
  expect(screen.getByText("Dans votre calendrier : 6 périodes sur 6")).toBeOnTheScreen();
});

test("stopping ends the export after the current item", async () => {
  const { calendarStore } = await openExportSheet("Vacances scolaires");
  const { createEvent } = calendarStore;
  let resumeCreation;
  calendarStore.createEvent = (draft) =>
    new Promise((resolve) => (resumeCreation = resolve)).then(() => createEvent(draft));
  await press("Ajouter 6 événements");
  resumeCreation();
  await flushUpdates();
  expect(screen.getByText("Ajout en cours : 1 sur 6")).toBeOnTheScreen();

  await press("Arrêter");
  resumeCreation();
  await flushUpdates();
  expect(screen.getByText("Ajout arrêté")).toBeOnTheScreen();
  expect(calendarStore.events.size).toBe(2);
});

test("an export that does not answer can be stopped and closed", async () => {
  await openExportSheet("Vacances scolaires", {
    faults: { calendarStore: { createEvent: "hang" } },
  });
  await press("Ajouter 6 événements", "Arrêter", "Fermer");
  expect(getControl("Retour")).toBeOnTheScreen();
});

test.each([
  ["calendarStore", "createEvent", "unavailable"],
  ["calendarStore", "createEvent", "permission_denied"],
  ["calendarStore", "listEvents", "unavailable"],
  ["storage", "getItem", "unavailable"],
  ["storage", "setItem", "unavailable"],
])(
  "a retry completes an export after %s.%s fails with %s",
  async (serviceName, operationName, code) => {
    const services = await openExportSheet("Vacances scolaires");
    services[serviceName].faults[operationName] = code;
    await press("Ajouter 6 événements");
    expect(screen.getByText("0 ajouté · 6 échecs")).toBeOnTheScreen();

    delete services[serviceName].faults[operationName];
    await press("Réessayer");
    expect(services.calendarStore.events.size).toBe(6);
  },
);

test("a retry completes a failed removal", async () => {
  const { calendarStore } = await openExportSheet("Vacances scolaires", {
    faults: { calendarStore: { deleteEvent: "unavailable" } },
  });
  await press("Ajouter 6 événements", "Terminé", "Retirer du calendrier", "Retirer");
  delete calendarStore.faults.deleteEvent;
  await press("Réessayer");
  expect(calendarStore.events.size).toBe(0);
});

test("without the permission, the export is disabled with the reason", async () => {
  await openExportSheet("Saints", { calendar: { status: "blocked" } });
  expect(getControl("Ajouter 365 événements")).toBeDisabled();
  expect(
    screen.getByText("Autorisez l’accès au calendrier pour y ajouter ces dates."),
  ).toBeOnTheScreen();
});

test("the settings remove the exports of every category", async () => {
  const { calendarStore } = await openExportSheet("Vacances scolaires");
  await press(
    "Ajouter 6 événements",
    "Terminé",
    "Retour",
    "Fêtes et fériés",
    "Jours fériés",
    "Ajouter au calendrier",
    "Ajouter 11",
    "Terminé",
    "Retour",
  );
  await press("Réglages", "Événements exportés", "Retirer tous les événements exportés", "Retirer");
  expect(screen.getByText("17 retirés")).toBeOnTheScreen();
  expect(calendarStore.events.size).toBe(0);
});
