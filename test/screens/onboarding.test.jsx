import { screen } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp";
import { getControl, press, queryControls, relaunchApp, typeText } from "../support/userActions";

const NOT_ASKED = { status: "requestable" };

function launchFreshInstall() {
  return renderApp({
    preferences: null,
    calendar: NOT_ASKED,
    addressBook: NOT_ASKED,
    notifications: NOT_ASKED,
  });
}

function listStatuses({ calendarStore, contactStore, notifier }) {
  return [calendarStore, contactStore, notifier].map(({ permission }) => permission.status);
}

test("no zone is preselected", async () => {
  await launchFreshInstall();
  expect(getControl("Continuer")).toBeDisabled();
});

test("a department finds its zone", async () => {
  await launchFreshInstall();
  await typeText("Département ou académie", "loire atlantique");
  expect(screen.getByText("Loire-Atlantique (44)")).toBeOnTheScreen();
  expect(queryControls("Zone ")).toEqual([getControl("Zone B")]);
});

test("each permission is asked or skipped on its own", async () => {
  const services = await launchFreshInstall();
  await press(
    "Zone A",
    "Continuer",
    "Autoriser le calendrier",
    "Plus tard",
    "Autoriser les notifications",
  );
  expect(listStatuses(services)).toEqual(["granted", "requestable", "granted"]);
});

test("a refused permission leads to the next step", async () => {
  const { calendarStore } = await launchFreshInstall();
  calendarStore.permission.promptAnswer = "blocked";
  await press("Zone A", "Continuer", "Autoriser le calendrier");
  expect(getControl("Autoriser les contacts")).toBeOnTheScreen();
});

test("a prompt that never answers can still be skipped", async () => {
  const { calendarStore } = await launchFreshInstall();
  calendarStore.faults.requestPermission = "hang";
  await press("Zone A", "Continuer", "Autoriser le calendrier", "Plus tard");
  expect(getControl("Autoriser les contacts")).toBeOnTheScreen();
});

test("the next launch opens on Today", async () => {
  const services = await launchFreshInstall();
  await press("Corse", "Continuer", "Plus tard", "Plus tard", "Plus tard");
  await relaunchApp(services);
  expect(screen.getByText("6 mai 2027")).toBeOnTheScreen();
});
