import { fireEvent, screen } from "@testing-library/react-native";
import { buildCalendar } from "../fakes/fakeCalendarStore";
import { buildTimedEvent } from "../fakes/fakeEvents";
import { advanceTime, flushUpdates, renderApp, returnToForeground } from "../support/renderApp";
import { getControl, pickDateTime, press, queryControls, typeText } from "../support/userActions";

const READ_ONLY_CALENDAR = buildCalendar({ id: "town", title: "Ville", isWritable: false });
const CALENDARS = [
  buildCalendar({ id: "personal", title: "Personnel" }),
  buildCalendar({ id: "family", title: "Famille" }),
  READ_ONLY_CALENDAR,
];

async function openNewEvent(calendar = { calendars: CALENDARS }) {
  const services = await renderApp({ calendar });
  await press("Nouvel événement");
  await typeText("Titre", "Dentiste");
  return services;
}

async function openExistingEvent(fields) {
  const services = await renderApp({
    calendar: { calendars: CALENDARS },
    events: [buildTimedEvent("Dentiste", "2027-05-06T10:00", "2027-05-06T10:30", fields)],
  });
  await press("Dentiste");
  return services;
}

describe("a new event", () => {
  test("starts at the next full hour", async () => {
    await openNewEvent();
    expect(getControl("Heure de début : 09:00")).toBeOnTheScreen();
  });

  test("keeps its duration when its start moves", async () => {
    await openNewEvent();
    await pickDateTime("Heure de début", "14:30");
    expect(getControl("Heure de fin : 15:30")).toBeOnTheScreen();
  });

  test("can last whole days", async () => {
    const { calendarStore } = await openNewEvent();
    await press("Toute la journée");
    await pickDateTime("Date de fin", "08/05/2027");
    await press("Enregistrer");
    expect(calendarStore.events.get("1")).toMatchObject({
      allDay: true,
      startDate: "2027-05-06",
      endDate: "2027-05-09",
    });
  });

  test("goes to the chosen calendar", async () => {
    const { calendarStore } = await openNewEvent();
    await press("Calendrier", "Famille", "Enregistrer");
    expect(calendarStore.events.get("1").calendarId).toBe("family");
  });

  test("is not offered a read-only calendar", async () => {
    await openNewEvent();
    await press("Calendrier");
    expect(queryControls("Ville")).toEqual([]);
  });

  test("can go to a local calendar created for it", async () => {
    const { calendarStore } = await openNewEvent({ calendars: [READ_ONLY_CALENDAR] });
    await press("Créer un calendrier", "Enregistrer");
    expect(calendarStore.events.get("1").calendarId).toBe("local");
  });

  test("is not saved without a title", async () => {
    const { calendarStore } = await openNewEvent();
    await typeText("Titre", "  ");
    await press("Enregistrer");
    expect(screen.getByText("Saisissez un titre.")).toBeOnTheScreen();
    expect(calendarStore.events.size).toBe(0);
  });

  test("is saved once after a double tap", async () => {
    const { calendarStore } = await openNewEvent();
    const button = getControl("Enregistrer");
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();
    expect(calendarStore.events.size).toBe(1);
  });

  test.each(["unavailable", "permission_denied"])(
    "keeps what was typed after a save that fails with %s",
    async (code) => {
      const { calendarStore } = await openNewEvent();
      calendarStore.faults.createEvent = code;
      await press("Enregistrer");
      expect(screen.getByText(/Votre saisie est conservée/)).toBeOnTheScreen();
      expect(screen.getByLabelText("Titre")).toHaveDisplayValue("Dentiste");
    },
  );

  test("says so when the save does not answer", async () => {
    const { calendarStore } = await openNewEvent();
    calendarStore.faults.createEvent = "hang";
    await press("Enregistrer");
    await advanceTime(8000);
    expect(screen.getByText(/Le calendrier tarde à répondre/)).toBeOnTheScreen();
  });

  test("keeps what was typed when the user decides not to leave", async () => {
    await openNewEvent();
    await press("Retour", "Continuer la saisie");
    expect(screen.getByLabelText("Titre")).toHaveDisplayValue("Dentiste");
  });

  test("is discarded after a confirmation", async () => {
    await openNewEvent();
    await press("Retour", "Quitter");
    expect(screen.getByText("6 mai 2027")).toBeOnTheScreen();
  });

  test("explains the missing permission instead of opening the editor", async () => {
    await renderApp({ calendar: { status: "blocked" } });
    await press("Nouvel événement");
    expect(screen.getByText("Accès au calendrier requis")).toBeOnTheScreen();
  });
});

describe("an existing event", () => {
  test("shows its edit on return to the detail", async () => {
    await openExistingEvent();
    await press("Modifier");
    await typeText("Lieu", "Nantes");
    await press("Enregistrer");
    expect(screen.getByText("Nantes")).toBeOnTheScreen();
  });

  test("keeps the fields that another app changed during the edit", async () => {
    const { calendarStore } = await openExistingEvent();
    await press("Modifier");
    calendarStore.events.set("Dentiste", {
      ...calendarStore.events.get("Dentiste"),
      notes: "Ajout externe",
    });
    await typeText("Titre", "Dentiste 2");
    await press("Enregistrer");
    expect(calendarStore.events.get("Dentiste")).toMatchObject({
      title: "Dentiste 2",
      notes: "Ajout externe",
    });
  });

  test("keeps its calendar", async () => {
    await openExistingEvent();
    await press("Modifier");
    expect(queryControls("Calendrier")).toEqual([]);
  });

  test("can be recreated when it was deleted during the edit", async () => {
    const { calendarStore } = await openExistingEvent();
    await press("Modifier");
    calendarStore.events.clear();
    await typeText("Titre", "Dentiste 2");
    await press("Enregistrer");
    expect(screen.getByText(/supprimé entre-temps/)).toBeOnTheScreen();

    await press("Enregistrer");
    expect([...calendarStore.events.values()]).toMatchObject([{ title: "Dentiste 2" }]);
  });

  test("says so when another app has deleted it", async () => {
    const { calendarStore } = await openExistingEvent();
    calendarStore.events.clear();
    await returnToForeground();
    expect(screen.getByText("Événement introuvable")).toBeOnTheScreen();
  });

  test("survives a cancelled deletion", async () => {
    const { calendarStore } = await openExistingEvent();
    await press("Supprimer l’événement", "Annuler");
    expect(calendarStore.events.size).toBe(1);
  });

  test("reports a failed deletion", async () => {
    const { calendarStore } = await openExistingEvent();
    calendarStore.faults.deleteEvent = "unavailable";
    await press("Supprimer l’événement", "Supprimer");
    expect(screen.getByText(/L’événement n’a pas changé/)).toBeOnTheScreen();
  });

  test.each(["Modifier", "Supprimer l’événement"])(
    "opens in the system calendar on « %s » when it recurs",
    async (action) => {
      const { calendarStore } = await openExistingEvent({ isRecurring: true });
      await press(action);
      expect(calendarStore.openedEventIds).toEqual(["Dentiste"]);
    },
  );

  test("has no action in a read-only calendar", async () => {
    await openExistingEvent({ calendarId: "town" });
    expect([...queryControls("Modifier"), ...queryControls("Supprimer")]).toEqual([]);
  });
});
