import { getWeekday } from "../../../shared/lib/civilDate";
import feasts from "../data/feasts.json";

const FEASTS_BY_ID = new Map(feasts.map((feast) => [feast.id, feast]));
const TUESDAY = 2;
const THURSDAY = 4;

export const ESTIMATE_LABEL = "La date peut varier d’un jour";

export const TRADITIONS = [
  { id: "civil", label: "Civiles", singularLabel: "Fête civile" },
  { id: "catholic", label: "Catholiques", singularLabel: "Fête catholique" },
  { id: "orthodox", label: "Orthodoxes", singularLabel: "Fête orthodoxe" },
  { id: "jewish", label: "Juives", singularLabel: "Fête juive" },
  { id: "muslim", label: "Musulmanes", singularLabel: "Fête musulmane" },
];

export function findFeast(feastId) {
  return FEASTS_BY_ID.get(feastId) ?? null;
}

/** A day that is not a celebration has a `label` of its own. */
export function getFeastLabel(feast) {
  return feast.label ?? TRADITIONS.find(({ id }) => id === feast.tradition).singularLabel;
}

export function isPublicHolidayIn(feast, zone) {
  return feast.isPublicHoliday || (feast.publicHolidayZones?.includes(zone) ?? false);
}

export function isObservedIn(feast, zone) {
  return feast.zones?.includes(zone) ?? true;
}

export function isEstimated(feast) {
  return feast.tradition === "muslim";
}

/** Hiding a tradition leaves its public holidays visible. */
export function isHiddenByTradition(feast, { zone, hiddenTraditions }) {
  return hiddenTraditions.includes(feast.tradition) && !isPublicHolidayIn(feast, zone);
}

/** `filter` is `{ zone, hiddenFeastIds, hiddenTraditions }`. */
export function isFeastHidden(feast, filter) {
  return filter.hiddenFeastIds.includes(feast.id) || isHiddenByTradition(feast, filter);
}

export function allowsLongWeekend(item) {
  return item.isPublicHoliday && [TUESDAY, THURSDAY].includes(getWeekday(item.startDate));
}

export function listFeastNotes(feast) {
  const startsInEvening = feast.tradition === "jewish" || feast.tradition === "muslim";
  return [
    isEstimated(feast) && `${ESTIMATE_LABEL}, selon l’observation de la lune.`,
    startsInEvening && "Cette journée commence la veille au soir.",
    feast.note,
  ].filter(Boolean);
}
