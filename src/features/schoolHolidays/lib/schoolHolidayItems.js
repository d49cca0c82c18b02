import { addDays } from "../../../shared/lib/civilDate";
import { overlapsRange } from "../../../shared/lib/dateRanges";
import { capitalizeText, joinDetails } from "../../../shared/lib/frenchText";
import { getZoneName } from "../../../shared/lib/zones";
import { listZonePeriods } from "./schoolHolidayPeriods";
import { formatResume, PROVISIONAL_LABEL } from "./schoolHolidayTexts";

function toSchoolHolidayItem(period) {
  return {
    key: `schoolHoliday:${period.id}`,
    kind: "schoolHoliday",
    title: period.label,
    subtitle: joinDetails(
      getZoneName(period.zone),
      formatResume(period),
      period.isProvisional && PROVISIONAL_LABEL,
    ),
    startDate: period.startDate,
    endDate: period.endDate,
    sourceId: period.id,
    period,
  };
}

export function listSchoolHolidayItems(range, zone) {
  return listZonePeriods(zone)
    .filter((period) => overlapsRange(period, range))
    .map(toSchoolHolidayItem);
}

/** An exported period ends on its resume day, or lasts one day when that day is unpublished. */
export function toSchoolExportItem(period) {
  return {
    ...toSchoolHolidayItem(period),
    title: `${period.label} (${getZoneName(period.zone)})`,
    description: joinDetails(
      capitalizeText(formatResume(period)),
      period.isProvisional && PROVISIONAL_LABEL,
    ),
    endDate: period.end ?? addDays(period.start, 1),
  };
}
