import { formatCount, joinDetails } from "../../../shared/lib/frenchText";
import { PERMISSION_DENIED } from "../../../shared/lib/serviceError";

export const CATEGORY_LABELS = {
  feast: "Fêtes",
  school: "Vacances scolaires",
  nameday: "Prénoms",
  saint: "Saints",
};
const MINUTES_PER_DAY = 24 * 60;
const ALARM_MINUTE_OF_DAY = 9 * 60;

// Each id is the alarm's offset in minutes from midnight on the event's first day.
export const ALARM_OPTIONS = [
  { id: null, label: "Aucune" },
  { id: ALARM_MINUTE_OF_DAY, label: "Le jour même à 09:00" },
  { id: ALARM_MINUTE_OF_DAY - MINUTES_PER_DAY, label: "La veille à 09:00" },
  { id: ALARM_MINUTE_OF_DAY - 7 * MINUTES_PER_DAY, label: "1 semaine avant à 09:00" },
];

export function formatScope({ category, label }) {
  return joinDetails(CATEGORY_LABELS[category], label);
}

export function formatExportCounts({ added, skipped, failed }) {
  return joinDetails(
    formatCount(added, "ajouté"),
    skipped > 0 && formatCount(skipped, "déjà présent"),
    failed > 0 && formatCount(failed, "échec"),
  );
}

export function formatRemovalCounts({ removed, skipped, failed }) {
  return joinDetails(
    formatCount(removed, "retiré"),
    skipped > 0 && formatCount(skipped, "conservé car modifié", "conservés car modifiés"),
    failed > 0 && formatCount(failed, "échec"),
  );
}

export function formatFailureCause(error) {
  return error.code === PERMISSION_DENIED
    ? "L’accès au calendrier a été retiré. Autorisez-le dans les réglages du téléphone, puis réessayez."
    : "Le téléphone a refusé l’opération. Réessayer ne crée aucun doublon.";
}
