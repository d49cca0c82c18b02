import { formatDate, formatShortDate } from "../../../shared/lib/frenchDates";
import { capitalizeText } from "../../../shared/lib/frenchText";

export const UNAVAILABLE_LABEL = "Dates non disponibles dans cette version";
export const PROVISIONAL_LABEL = "À confirmer";
const UNPUBLISHED_LABEL = "reprise non publiée";

/** "reprise le lundi 8 mars" or "reprise non publiée". */
export function formatResume(period) {
  return period.end === null
    ? UNPUBLISHED_LABEL
    : `reprise le ${formatDate(period.end, { withWeekday: true })}`;
}

/** "sam. 17 oct. → reprise lun. 2 nov." */
export function formatPeriodDates(period) {
  const formatUnbrokenDate = (date) => formatShortDate(date).replace(/ /g, "\u00a0");
  const resume =
    period.end === null ? UNPUBLISHED_LABEL : `reprise ${formatUnbrokenDate(period.end)}`;
  return `${formatUnbrokenDate(period.start)} → ${resume}`;
}

/** "Toussaint" for "Vacances de la Toussaint". */
export function formatShortLabel(period) {
  return capitalizeText(period.label.replace(/^Vacances (de la |de |d’)/, ""));
}
