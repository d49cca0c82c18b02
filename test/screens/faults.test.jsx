import { screen } from "@testing-library/react-native";
import * as saintDays from "../../src/features/saints/lib/saintDays";
import { advanceTime, renderApp, returnToForeground } from "../support/renderApp";
import { followRoute, ROUTE_DEVICE, SCREEN_ROUTES } from "../support/screenRoutes";
import { getControl, openTab, press, queryControls } from "../support/userActions";

const DEVICE_SERVICES = [
  "calendarStore",
  "contactStore",
  "notifier",
  "network",
  "storage",
  "linking",
  "haptics",
];
const FAULTS = ["permission_denied", "unavailable", "hang"];

function injectFault(services, fault) {
  DEVICE_SERVICES.forEach((serviceName) =>
    Object.assign(services[serviceName].faults, { "*": fault }),
  );
}

function revokePermissions({ calendarStore, contactStore, notifier }) {
  [calendarStore, contactStore, notifier].forEach(({ permission }) =>
    Object.assign(permission, { status: "blocked" }),
  );
}

/** The user can leave the screen, and a skeleton comes with a retry. */
function expectUsableScreen() {
  expect([...queryControls("Retour"), ...screen.queryAllByRole("tab")]).not.toEqual([]);
  const isStuckLoading =
    screen.queryByLabelText("Chargement") !== null && queryControls("Réessayer").length === 0;
  expect(isStuckLoading).toBe(false);
}

test.each(Object.entries(SCREEN_ROUTES))(
  "%s stays usable while every service fails, hangs or loses its permission",
  async (_name, route) => {
    const services = await renderApp(ROUTE_DEVICE);
    await followRoute(route);

    for (const fault of [...FAULTS, undefined]) {
      injectFault(services, fault);
      if (!fault) revokePermissions(services);
      await returnToForeground();
      await advanceTime(8000);
      expectUsableScreen();
    }
  },
);

describe.each(FAULTS)("with reads that are %s from launch", (fault) => {
  const faults = {
    calendarStore: { listCalendars: fault, listEvents: fault },
    contactStore: { listContacts: fault },
    notifier: { getPermission: fault },
    network: { isOnline: fault },
    storage: { listKeys: fault },
  };

  test.each([
    ...[
      "Today",
      "Month",
      "Agenda",
      "Birthdays",
      "EventEditor",
      "CalendarSettings",
      "HiddenPeople",
      "ReminderSettings",
      "Exports",
      "Encyclopedia",
    ].map((name) => [name, SCREEN_ROUTES[name]]),
    ["NameDays", [...SCREEN_ROUTES.NameDays, "Mes contacts"]],
    ["the export sheet", [...SCREEN_ROUTES.Saints, "Ajouter au calendrier"]],
  ])("%s offers a remedy", async (_name, route) => {
    await renderApp({ ...ROUTE_DEVICE, faults });
    await followRoute(route);
    await advanceTime(8000);
    expect([...queryControls("Réessayer"), ...queryControls("Ouvrir les réglages")]).not.toEqual(
      [],
    );
  });
});

test("a permission revoked in the background hides its data", async () => {
  revokePermissions(await renderApp(ROUTE_DEVICE));
  await returnToForeground();
  expect(screen.queryByText(/Déjeuner|Camille/)).toBeNull();
});

test("a permission granted in the system settings shows its data on return", async () => {
  const { contactStore } = await renderApp({ ...ROUTE_DEVICE, addressBook: { status: "blocked" } });
  await openTab("Anniversaires");
  contactStore.permission.status = "granted";
  await returnToForeground();
  expect(screen.getByText("Camille Laurent")).toBeOnTheScreen();
});

test("a calendar retry shows the events", async () => {
  const { calendarStore } = await renderApp({
    ...ROUTE_DEVICE,
    faults: { calendarStore: { listEvents: "unavailable" } },
  });
  delete calendarStore.faults.listEvents;
  await press("Le calendrier du téléphone ne répond pas");
  expect(screen.getByText("Déjeuner")).toBeOnTheScreen();
});

test("a rendering error shows a retry that restores the app", async () => {
  console.error.mockImplementation(() => undefined);
  const saintTitleSpy = jest.spyOn(saintDays, "getSaintTitle").mockImplementation(() => {
    throw new Error("Injected rendering error");
  });
  await renderApp();
  saintTitleSpy.mockRestore();
  expect(console.error).toHaveBeenCalled();
  console.error.mockClear();

  await press("Réessayer");
  expect(getControl("Bienheureuse Prudence")).toBeOnTheScreen();
});
