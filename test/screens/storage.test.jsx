import { screen } from "@testing-library/react-native";
import { buildContact } from "../fakes/fakeContactStore";
import format1 from "../fixtures/storageFormat1.json";
import { advanceTime, flushUpdates, renderApp } from "../support/renderApp";
import { openFromMore, press } from "../support/userActions";

const FORMAT_1_ENTRIES = Object.fromEntries(
  Object.entries(format1).map(([key, document]) => [key, JSON.stringify(document)]),
);
const ONBOARDING_STEPS = ["Zone A", "Continuer", "Plus tard", "Plus tard", "Plus tard"];

test("format 1 keeps its reminders and hidden people", async () => {
  const contacts = [
    buildContact("Hugo Bernard", "1990-05-12"),
    buildContact("Yanis Robert", "--05-10"),
  ];
  const { notifier } = await renderApp({ storedEntries: FORMAT_1_ENTRIES, contacts });
  expect(
    notifier
      .getQueue()
      .slice(0, 2)
      .map(({ date }) => date),
  ).toEqual([new Date("2027-05-09T18:30"), new Date("2027-05-16T18:30")]);
});

test("format 1 keeps its exports", async () => {
  await renderApp({ storedEntries: FORMAT_1_ENTRIES });
  await openFromMore("Réglages", "Événements exportés");
  expect(screen.getByText("2027 · 1 événement")).toBeOnTheScreen();
});

test("with failing storage, the app opens, says so and writes nothing", async () => {
  const { storage } = await renderApp({ faults: { storage: { getItem: "unavailable" } } });
  await press(...ONBOARDING_STEPS);
  expect(screen.getByText(/Vos réglages n’ont pas pu être lus/)).toBeOnTheScreen();
  expect(storage.calls).not.toContain("setItem");
});

test("with storage that never answers, the splash screen still ends", async () => {
  const { systemUi } = await renderApp({ faults: { storage: { "*": "hang" } } });
  await advanceTime(5000);
  await flushUpdates();
  expect(systemUi.state.isSplashScreenVisible).toBe(false);
});

test("a retry loads the stored settings", async () => {
  const { storage } = await renderApp({ faults: { storage: { getItem: "unavailable" } } });
  delete storage.faults.getItem;
  await press("Vos réglages n’ont pas pu être lus");
  expect(screen.getByText("6 mai 2027")).toBeOnTheScreen();
});

test("with corrupt storage, the app opens, says so and overwrites nothing", async () => {
  const { storage } = await renderApp({ storedEntries: { preferences: "{corrupt" } });
  await press(...ONBOARDING_STEPS);
  expect(screen.getByText(/Certains de vos réglages sont illisibles/)).toBeOnTheScreen();
  expect(storage.entries.get("preferences")).toBe("{corrupt");
});

test("a repair keeps a copy of the corrupt text", async () => {
  const { storage } = await renderApp({ storedEntries: { customNames: "{corrupt" } });
  await press("Certains de vos réglages", "Remplacer");
  expect(storage.entries.get("customNames.corrupt")).toBe("{corrupt");
  expect(screen.queryByText(/illisibles/)).toBeNull();
});

test("a failed write is reported and saved on retry", async () => {
  const { storage } = await renderApp({ faults: { storage: { setItem: "unavailable" } } });
  await press("Ascension", "Afficher cette fête");
  delete storage.faults.setItem;
  await press("Vos derniers changements n’ont pas pu être enregistrés");
  expect(JSON.parse(storage.entries.get("preferences")).data.hiddenFeastIds).toEqual(["ascension"]);
});
