import { createFakeOperations, createFakePermission } from "./fakeBehaviour";

/** An in-memory Notifier. Like iOS, it silently keeps the `capacity` nearest notifications. */
export function createFakeNotifier({ status = "granted", capacity = 64, launchTarget } = {}) {
  const { permission, permissionOperations, requirePermission } = createFakePermission(status);
  const tapListeners = new Set();
  let pendingLaunchTarget = launchTarget;
  let queue = [];

  const operations = createFakeOperations({
    ...permissionOperations,
    schedule: requirePermission((id, date, title, body, options) => {
      queue = [...queue.filter((item) => item.id !== id), { id, date, title, body, ...options }]
        .sort((left, right) => left.date - right.date)
        .slice(0, capacity);
    }),
    cancel(id) {
      queue = queue.filter((item) => item.id !== id);
    },
    cancelAll() {
      queue = [];
    },
    listScheduledIds: () => queue.map((item) => item.id),
  });

  return {
    ...operations,
    capacity,
    permission,
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (pendingLaunchTarget) listener(pendingLaunchTarget);
      pendingLaunchTarget = undefined;
      return () => tapListeners.delete(listener);
    },
    getQueue: () => queue,
    /** Removes and returns the notifications due at `instant`. */
    deliverUntil(instant) {
      const deliveredItems = queue.filter((item) => item.date <= instant);
      queue = queue.slice(deliveredItems.length);
      return deliveredItems;
    },
    tapNotification: (item) => tapListeners.forEach((listener) => listener(item.target)),
  };
}
