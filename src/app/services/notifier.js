import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { assertPermissionGranted, toPermissionStatus } from "../../shared/lib/permissionStatus";
import { callDevice } from "../../shared/lib/serviceError";

// iOS silently keeps 64 requests; Android throws beyond 500 alarms.
const CAPACITIES = { ios: 64, android: 400 };
const CHANNEL_NAMES = { birthday: "Anniversaires", feast: "Fêtes", general: "Autres rappels" };
const HANDLED_TAP_KEY = "handledNotificationTap";

async function getPermission() {
  return toPermissionStatus(await Notifications.getPermissionsAsync());
}

export function createNotifier(storage) {
  let hasChannels = false;
  let lastTapId = null;

  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function createChannels() {
    if (Platform.OS !== "android" || hasChannels) return;
    for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
      await Notifications.setNotificationChannelAsync(channelId, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    hasChannels = true;
  }

  async function requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await createChannels();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  }

  async function schedule(id, date, title, body, { channelId = "general", target = null } = {}) {
    // The library accepts a request without the permission, then never shows it.
    assertPermissionGranted(await getPermission());
    await createChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: target ? { target } : {} },
      // A trigger without a type fires immediately.
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId },
    });
  }

  /** Android can deliver the tap that launched the app again at the next launch. */
  async function handleTap({ notification }, listener) {
    const tapId = `${notification.request.identifier}@${notification.date}`;
    if (tapId === lastTapId) return;
    lastTapId = tapId;
    Notifications.clearLastNotificationResponse();

    // If storage fails, a repeated tap is better than a lost one.
    if ((await storage.getItem(HANDLED_TAP_KEY).catch(console.warn)) === tapId) return;
    listener(notification.request.content.data?.target ?? null);
    await storage.setItem(HANDLED_TAP_KEY, tapId);
  }

  /**
   * Calls `listener` with the `target` of each tapped notification, including one that launched the
   * app.
   */
  function subscribeToTaps(listener) {
    const handleResponse = (response) => handleTap(response, listener).catch(console.warn);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  }

  return {
    capacity: CAPACITIES[Platform.OS],
    getPermission: () => callDevice("notifier.getPermission", getPermission),
    requestPermission: () => callDevice("notifier.requestPermission", requestPermission),
    schedule: (...parameters) => callDevice("notifier.schedule", () => schedule(...parameters)),
    cancel: (id) =>
      callDevice("notifier.cancel", () => Notifications.cancelScheduledNotificationAsync(id)),
    cancelAll: () =>
      callDevice("notifier.cancelAll", () => Notifications.cancelAllScheduledNotificationsAsync()),
    listScheduledIds: () =>
      callDevice("notifier.listScheduledIds", async () =>
        (await Notifications.getAllScheduledNotificationsAsync()).map(
          (request) => request.identifier,
        ),
      ),
    subscribeToTaps,
  };
}
