import { View } from "react-native";
import { Card } from "../../../shared/components/Card";
import { ProgressBar } from "../../../shared/components/ProgressBar";
import { Typography } from "../../../shared/components/Typography";
import { countDaysBetween } from "../../../shared/lib/civilDate";
import { formatDate, formatRelativeDays } from "../../../shared/lib/frenchDates";
import { capitalizeText, joinDetails } from "../../../shared/lib/frenchText";
import { formatResume, PROVISIONAL_LABEL } from "../lib/schoolHolidayTexts";

function describeTiming(period, today) {
  const formatCountdown = (date) => formatRelativeDays(countDaysBetween(today, date));
  if (today < period.start) {
    return `À partir du ${formatDate(period.start, { withWeekday: true })}, ${formatCountdown(period.start)}`;
  }
  const resume = capitalizeText(formatResume(period));
  return period.end === null ? resume : `${resume}, ${formatCountdown(period.end)}`;
}

/** The countdown of a `period` that is running or still to come. */
export function PeriodStatusCard({ period, today }) {
  const isRunning = today >= period.start;
  return (
    <Card background="schoolHolidaySubtle" className="mb-2 gap-0.5 p-4">
      <Typography variant="label" color="schoolHoliday">
        {joinDetails(
          isRunning ? "En ce moment" : "Prochaines vacances",
          period.isProvisional && PROVISIONAL_LABEL,
        )}
      </Typography>
      <Typography variant="heading">{period.label}</Typography>
      <Typography color="secondaryText">{describeTiming(period, today)}</Typography>
      {isRunning && period.end !== null && (
        <View className="pt-3">
          <ProgressBar
            label="Avancement des vacances"
            tone="schoolHoliday"
            trackColor="surface"
            ratio={
              (countDaysBetween(period.start, today) + 1) /
              countDaysBetween(period.start, period.end)
            }
          />
        </View>
      )}
    </Card>
  );
}
