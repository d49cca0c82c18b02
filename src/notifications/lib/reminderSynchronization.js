import { getLocalDate } from "../../shared/lib/civilDate";
import {
  buildReminderPlan,
  getFirstFireDate,
  getNotificationId,
  listDueMessages,
} from "./reminderPlan";

/**
 * Makes the device's queue match the plan, and resolves to the last day whose reminders are all
 * scheduled, or null without reminders. It never starts with cancelAll(): Android delivers late,
 * and would lose today's reminder if it were cancelled after its time.
 */
export async function synchronizeReminders({ notifier, clock, sources, time }) {
  const scheduledIds = await notifier.listScheduledIds();
  const now = clock.now();
  const today = getLocalDate(now);
  const isTodayDelayed =
    getFirstFireDate(now, time) !== today &&
    scheduledIds.includes(getNotificationId(today)) &&
    listDueMessages(sources, today).length > 0;

  const keptIds = isTodayDelayed ? [getNotificationId(today)] : [];
  const plan = buildReminderPlan({
    sources,
    now,
    time,
    capacity: notifier.capacity - keptIds.length,
  });
  const plannedIds = new Set([...keptIds, ...plan.map(({ id }) => id)]);

  const obsoleteIds = scheduledIds.filter((id) => !plannedIds.has(id));
  const operations = [
    ...obsoleteIds.map((id) => () => notifier.cancel(id)),
    // Android lists requests whose alarms a force-stop has cleared, so listed ones are scheduled
    // again.
    ...plan.map(
      ({ id, instant, title, body, channelId, target }) =>
        () =>
          notifier.schedule(id, instant, title, body, { channelId, target }),
    ),
  ];

  // One failure must not cost the other reminders.
  const errors = [];
  for (const operation of operations) await operation().catch((error) => errors.push(error));
  if (errors.length > 0) throw errors[0];

  return plan.filter(({ isRenewalNotice }) => !isRenewalNotice).pop()?.fireDate ?? null;
}
