import { addDays } from "../../../shared/lib/civilDate";
import { listYears, overlapsRange } from "../../../shared/lib/dateRanges";
import {
  ESTIMATE_LABEL,
  findFeast,
  getFeastLabel,
  isEstimated,
  isFeastHidden,
  isObservedIn,
  isPublicHolidayIn,
  listFeastNotes,
} from "./feastCatalog";
import { listFeastOccurrences } from "./feastOccurrences";

const MAX_FEAST_DAYS = 8;

function getSubtitle(feast, isPublicHoliday) {
  if (isEstimated(feast)) return ESTIMATE_LABEL;
  if (feast.regionalLabel && !isPublicHoliday) return feast.regionalLabel;
  return getFeastLabel(feast);
}

export function toFeastItem({ feastId, date, endDate }, zone) {
  const feast = findFeast(feastId);
  const isPublicHoliday = isPublicHolidayIn(feast, zone);
  return {
    key: `feast:${feastId}:${date}`,
    kind: "feast",
    title: feast.nameFr,
    subtitle: getSubtitle(feast, isPublicHoliday),
    description: [feast.description, ...listFeastNotes(feast)].join("\n"),
    startDate: date,
    endDate,
    sourceId: feastId,
    feast,
    isPublicHoliday,
  };
}

/** Returns the CalendarItems of the feasts of `zone` in `range`, hidden ones included. */
export function listZoneFeastItems(range, zone) {
  return listYears({ startDate: addDays(range.startDate, -MAX_FEAST_DAYS), endDate: range.endDate })
    .flatMap(listFeastOccurrences)
    .filter(
      ({ feastId, date, endDate }) =>
        overlapsRange({ startDate: date, endDate }, range) &&
        isObservedIn(findFeast(feastId), zone),
    )
    .map((occurrence) => toFeastItem(occurrence, zone));
}

/**
 * Returns the CalendarItems in `range` that `filter` (`{ zone, hiddenFeastIds, hiddenTraditions }`)
 * leaves visible.
 */
export function listFeastItems(range, filter) {
  return listZoneFeastItems(range, filter.zone).filter(
    (item) => !isFeastHidden(item.feast, filter),
  );
}

/** Returns the visible feasts that start within a year from `date`. */
export function listUpcomingFeastItems(date, filter) {
  return listFeastItems({ startDate: date, endDate: addDays(date, 366) }, filter).filter(
    (item) => item.startDate >= date,
  );
}
