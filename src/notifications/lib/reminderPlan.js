// A reminder source is a function from a civil date to the messages to deliver that day. A message
// is { date, title, body, sentence, channelId, target }: `date` is the day it announces, and
// `sentence` replaces its title and body when it shares a notification.
import { addDays, getLocalDate, toLocalInstant } from "../../shared/lib/civilDate";
import { compareStrings } from "../../shared/lib/collections";

const HORIZON_DAYS = 2 * 365;
// Every reminder recurs within a year and a month, movable feasts included.
const MAX_RECURRENCE_DAYS = 400;
// iOS rejects a date that has passed by the time it is processed.
const MIN_LEAD_TIME_MS = 5000;

export function getNotificationId(fireDate) {
  return `reminder:${fireDate}`;
}

export function listDueMessages(sources, fireDate) {
  return sources
    .flatMap((listMessages) => listMessages(fireDate))
    .sort((left, right) => compareStrings(left.date, right.date));
}

/** Returns the first day on which a notification at `time` can still be scheduled. */
export function getFirstFireDate(now, time) {
  const today = getLocalDate(now);
  return toLocalInstant(today, time) - now >= MIN_LEAD_TIME_MS ? today : addDays(today, 1);
}

/**
 * Returns the next day that has a reminder, for `offsets` before the ascending `occurrenceDates`.
 */
export function findNextFireDate({ occurrenceDates, offsets, now, time }) {
  const firstFireDate = getFirstFireDate(now, time);
  const fireDates = occurrenceDates.flatMap((date) =>
    offsets.map((offsetDays) => addDays(date, -offsetDays)),
  );
  return fireDates.filter((fireDate) => fireDate >= firstFireDate).sort()[0] ?? null;
}

function combineMessages(messages) {
  const [{ date, title, body, channelId, target }] = messages;
  if (messages.length === 1) return { title, body, channelId, target };
  const sentences = messages
    .map((message) => message.sentence)
    .filter((sentence) => sentence !== title);
  return { title, body: sentences.join("\n"), channelId, target: { kind: "day", date } };
}

function createRenewalNotice(fireDate) {
  return {
    title: "Un rappel vous attend dans Almacoq",
    body: "Ouvrez l’application pour le voir et continuer à recevoir les suivants.",
    channelId: "general",
    target: { kind: "day", date: fireDate },
    isRenewalNotice: true,
  };
}

/**
 * Returns at most `capacity` notifications, one per day, in date order. The last one takes the
 * place of the first reminder that does not fit, and asks the user to open the app.
 */
export function buildReminderPlan({ sources, now, time, capacity }) {
  const firstFireDate = getFirstFireDate(now, time);
  const plan = [];
  for (let dayIndex = 0; dayIndex < HORIZON_DAYS + MAX_RECURRENCE_DAYS; dayIndex += 1) {
    const fireDate = addDays(firstFireDate, dayIndex);
    const messages = listDueMessages(sources, fireDate);
    if (messages.length === 0) continue;

    const isLast = plan.length === capacity - 1 || dayIndex >= HORIZON_DAYS;
    const content = isLast ? createRenewalNotice(fireDate) : combineMessages(messages);
    plan.push({
      id: getNotificationId(fireDate),
      fireDate,
      instant: toLocalInstant(fireDate, time),
      ...content,
    });
    if (isLast) break;
  }
  return plan;
}
