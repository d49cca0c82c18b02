import { serializeDocument } from "../../src/shared/lib/storedDocuments";
import { usePreferencesStore } from "../../src/shared/stores/preferencesStore";
import { createFakeOperations } from "./fakeBehaviour";
import { createFakeCalendarStore } from "./fakeCalendarStore";
import { createFakeContactStore } from "./fakeContactStore";
import { FakeDateTimePicker } from "./FakeDateTimePicker";
import { createFakeNotifier } from "./fakeNotifier";
import { createFakeStorage } from "./fakeStorage";
import { FakeWebView } from "./FakeWebView";

function createFakeNetwork(isOnline) {
  const connection = { isOnline };
  return { ...createFakeOperations({ isOnline: () => connection.isOnline }), connection };
}

function createFakeLinking() {
  const openedUrls = [];
  const operations = createFakeOperations({
    openUrl: (url) => openedUrls.push(url),
    openSettings: () => openedUrls.push("app-settings:"),
  });
  return { ...operations, openedUrls };
}

function createFakeSystemUi() {
  const state = { isSplashScreenVisible: true, appearance: "system" };
  return {
    state,
    hideSplashScreen: () => Object.assign(state, { isSplashScreenVisible: false }),
    setAppearance: (appearance) => Object.assign(state, { appearance }),
  };
}

/**
 * Returns a fake of every service. With `preferences`, storage holds an onboarded user's settings;
 * with null, the app is freshly installed. The other options configure each fake.
 */
export function createFakeServices({
  preferences = null,
  storedEntries,
  calendar,
  addressBook,
  notifications,
  isOnline = true,
  clock,
} = {}) {
  const preferenceEntries = preferences && {
    preferences: serializeDocument({
      ...usePreferencesStore.getInitialState(),
      onboarded: true,
      ...preferences,
    }),
  };
  return {
    storage: createFakeStorage({ ...preferenceEntries, ...storedEntries }),
    calendarStore: createFakeCalendarStore(calendar),
    contactStore: createFakeContactStore(addressBook),
    notifier: createFakeNotifier(notifications),
    network: createFakeNetwork(isOnline),
    linking: createFakeLinking(),
    haptics: createFakeOperations({ playSelection: () => undefined }),
    clock: clock ?? { now: () => new Date() },
    systemUi: createFakeSystemUi(),
    WebView: FakeWebView,
    DateTimePicker: FakeDateTimePicker,
  };
}
