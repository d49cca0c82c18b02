import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import * as SplashScreen from "expo-splash-screen";
import { Appearance } from "react-native";
import { WebView } from "react-native-webview";
import { callDevice } from "../../shared/lib/serviceError";
import { createCalendarStore } from "./calendarStore";
import { createContactStore } from "./contactStore";
import { DeviceDateTimePicker } from "./DeviceDateTimePicker";
import { createNetwork } from "./network";
import { createNotifier } from "./notifier";

/** Returns the adapters of a real phone. Call it once, before the first render. */
export function createDeviceServices() {
  SplashScreen.preventAutoHideAsync();

  const storage = {
    getItem: (key) => callDevice("storage.getItem", () => AsyncStorage.getItem(key)),
    setItem: (key, text) => callDevice("storage.setItem", () => AsyncStorage.setItem(key, text)),
    removeItem: (key) => callDevice("storage.removeItem", () => AsyncStorage.removeItem(key)),
    listKeys: () => callDevice("storage.listKeys", () => AsyncStorage.getAllKeys()),
  };

  return {
    storage,
    calendarStore: createCalendarStore(),
    contactStore: createContactStore(),
    notifier: createNotifier(storage),
    network: createNetwork(),
    linking: {
      // canOpenURL misreports undeclared schemes; openURL rejects when no app handles the URL.
      openUrl: (url) => callDevice("linking.openUrl", () => Linking.openURL(url)),
      openSettings: () => callDevice("linking.openSettings", () => Linking.openSettings()),
    },
    haptics: {
      playSelection: () => callDevice("haptics.playSelection", () => Haptics.selectionAsync()),
    },
    clock: { now: () => new Date() },
    systemUi: {
      hideSplashScreen: () => SplashScreen.hide(),
      // Native pickers and the keyboard follow this setting.
      setAppearance: (appearance) =>
        Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
    },
    WebView,
    DateTimePicker: DeviceDateTimePicker,
  };
}
