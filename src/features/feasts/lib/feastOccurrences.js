import { addDays } from "../../../shared/lib/civilDate";
import { compareStrings } from "../../../shared/lib/collections";
import feasts from "../data/feasts.json";
import { listRuleDates } from "./feastRules";

const occurrencesByYear = new Map();

export function createOccurrence(feast, date) {
  return { feastId: feast.id, date, endDate: addDays(date, feast.durationDays ?? 1) };
}

function computeOccurrences(year) {
  return feasts
    .filter(({ firstYear = year }) => firstYear <= year)
    .flatMap((feast) => listRuleDates(feast, year).map((date) => createOccurrence(feast, date)))
    .sort((left, right) => compareStrings(left.date, right.date));
}

/** Returns `[{ feastId, date, endDate }]` for every feast that starts in `year`, in date order. */
export function listFeastOccurrences(year) {
  if (!occurrencesByYear.has(year)) occurrencesByYear.set(year, computeOccurrences(year));
  return occurrencesByYear.get(year);
}

/** Returns the occurrences of `feastId` that start in `yearCount` years from `firstYear`. */
export function listOccurrencesOfFeast(feastId, firstYear, yearCount) {
  return Array.from({ length: yearCount }, (_, index) => listFeastOccurrences(firstYear + index))
    .flat()
    .filter((occurrence) => occurrence.feastId === feastId);
}
