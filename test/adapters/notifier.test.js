import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createNotifier } from "../../src/app/services/notifier";
import { createFakeStorage } from "../fakes/fakeStorage";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATE = new Date("2027-05-12T09:00");
const TARGET = { kind: "day", date: "2027-05-12" };
const RESPONSE = {
  notification: {
    date: 1,
    request: { identifier: "reminder:2027-05-12", content: { data: { target: TARGET } } },
  },
};

beforeEach(() => {
  jest.useFakeTimers();
  Object.values(Notifications)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  Notifications.getPermissionsAsync.mockResolvedValue({ status: "granted" });
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: "granted" });
});

/** Launches the app's notifier on `storage`, and resolves to the tapped targets that it reports. */
async function collectTaps(storage) {
  const targets = [];
  createNotifier(storage).subscribeToTaps((target) => targets.push(target));
  await jest.runAllTimersAsync();
  return targets;
}

test("has the platform's capacity", () => {
  expect(createNotifier().capacity).toBe(Platform.select({ ios: 64, android: 400 }));
});

test("schedules with a typed date trigger that carries the channel", async () => {
  await createNotifier().schedule("reminder:2027-05-12", DATE, "Titre", "Texte", {
    channelId: "birthday",
    target: TARGET,
  });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "reminder:2027-05-12",
    content: { title: "Titre", body: "Texte", sound: true, data: { target: TARGET } },
    trigger: { type: "date", date: DATE, channelId: "birthday" },
  });
});

test("refuses to schedule when notifications are disabled, even if `granted` is true", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: "denied",
    granted: true,
    canAskAgain: false,
  });
  await expect(createNotifier().schedule("id", DATE, "Titre", "Texte")).rejects.toMatchObject({
    code: "permission_denied",
  });
});

test("creates French channels before the prompt, on Android only", async () => {
  const channelNamesAtPrompt = [];
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelNamesAtPrompt.push(
      ...Notifications.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name),
    );
    return { status: "granted" };
  });
  await createNotifier().requestPermission();
  expect(channelNamesAtPrompt).toEqual(
    Platform.select({ android: ["Anniversaires", "Fêtes", "Autres rappels"], ios: [] }),
  );
});

test("shows notifications in the foreground", async () => {
  createNotifier();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test("lists the scheduled identifiers", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: "reminder:2027-05-12" },
  ]);
  expect(await createNotifier().listScheduledIds()).toEqual(["reminder:2027-05-12"]);
});

test("reports the launching tap once when the listener receives it too", async () => {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  Notifications.addNotificationResponseReceivedListener.mockImplementation((listener) =>
    listener(RESPONSE),
  );
  expect(await collectTaps(createFakeStorage())).toEqual([TARGET]);
});

test("ignores a tap that is delivered again at the next launch", async () => {
  const storage = createFakeStorage();
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  await collectTaps(storage);
  expect(await collectTaps(storage)).toEqual([]);
});
