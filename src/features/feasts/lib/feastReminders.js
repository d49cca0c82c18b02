import { addDays, getYear } from "../../../shared/lib/civilDate";
import { formatDate, formatRelativeDays } from "../../../shared/lib/frenchDates";
import { capitalizeText, joinDetails } from "../../../shared/lib/frenchText";
import {
  ESTIMATE_LABEL,
  findFeast,
  isEstimated,
  isFeastHidden,
  isObservedIn,
  isPublicHolidayIn,
} from "./feastCatalog";
import { listFeastOccurrences } from "./feastOccurrences";

export const DEFAULT_FEAST_SETTING = { isEnabled: false, offsets: [1] };

function createMessage(feast, date, offsetDays, zone) {
  const title = `${capitalizeText(formatRelativeDays(offsetDays))}\u00a0: ${feast.nameFr}`;
  const body = joinDetails(
    capitalizeText(formatDate(date, { withWeekday: true })),
    isPublicHolidayIn(feast, zone) && "Jour férié",
    isEstimated(feast) && ESTIMATE_LABEL,
  );
  return {
    date,
    title,
    body,
    sentence: title,
    channelId: "feast",
    target: { kind: "feast", id: feast.id, date },
  };
}

/**
 * Returns the reminder source of the visible feasts. `settings` is a Map from feast id to its
 * setting.
 */
export function createFeastReminderSource(settings, filter) {
  const reminders = [...settings]
    .map(([feastId, setting]) => ({ feast: findFeast(feastId), ...setting }))
    .filter(
      ({ feast, isEnabled }) =>
        isEnabled && feast && isObservedIn(feast, filter.zone) && !isFeastHidden(feast, filter),
    )
    .flatMap(({ feast, offsets }) => offsets.map((offsetDays) => ({ feast, offsetDays })));

  return (fireDate) =>
    reminders.flatMap(({ feast, offsetDays }) => {
      const date = addDays(fireDate, offsetDays);
      const isDue = listFeastOccurrences(getYear(date)).some(
        (occurrence) => occurrence.date === date && occurrence.feastId === feast.id,
      );
      return isDue ? [createMessage(feast, date, offsetDays, filter.zone)] : [];
    });
}
