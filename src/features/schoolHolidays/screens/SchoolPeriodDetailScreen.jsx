import { Badge } from "../../../shared/components/Badge";
import { Banner } from "../../../shared/components/Banner";
import { Button } from "../../../shared/components/Button";
import { Card } from "../../../shared/components/Card";
import { DetailHero } from "../../../shared/components/DetailHero";
import { Screen } from "../../../shared/components/Screen";
import { ScreenBody } from "../../../shared/components/ScreenBody";
import { ScreenFooter } from "../../../shared/components/ScreenFooter";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { SectionTitle } from "../../../shared/components/SectionTitle";
import { ValueRow } from "../../../shared/components/ValueRow";
import { useToday } from "../../../shared/hooks/useToday";
import { countDaysBetween } from "../../../shared/lib/civilDate";
import { formatDate, formatRelativeDays } from "../../../shared/lib/frenchDates";
import { capitalizeText, formatCount, joinDetails } from "../../../shared/lib/frenchText";
import { getZoneName, MAINLAND_ZONE_IDS } from "../../../shared/lib/zones";
import { getPeriodIcon } from "../components/periodIcons";
import { PeriodRow } from "../components/PeriodRow";
import { findPeriodById, listZonePeriods } from "../lib/schoolHolidayPeriods";
import { PROVISIONAL_LABEL } from "../lib/schoolHolidayTexts";

function describeStatus(period, today) {
  if (today < period.startDate) {
    return capitalizeText(formatRelativeDays(countDaysBetween(today, period.startDate)));
  }
  return today < period.endDate ? "En ce moment" : "Période passée";
}

function listOtherZonePeriods({ zone, schoolYear, label }) {
  if (!MAINLAND_ZONE_IDS.includes(zone)) return [];
  return MAINLAND_ZONE_IDS.filter((otherZone) => otherZone !== zone)
    .flatMap(listZonePeriods)
    .filter((period) => period.schoolYear === schoolYear && period.label === label);
}

export function SchoolPeriodDetailScreen({ navigation, route }) {
  const today = useToday();
  const period = findPeriodById(route.params.periodId);
  const { zone, schoolYear, start, end } = period;
  const otherPeriods = listOtherZonePeriods(period);
  const formatFullDate = (date) => formatDate(date, { withWeekday: true, withYear: true });

  return (
    <Screen background="groupedBackground">
      <ScreenHeader />
      <ScreenBody>
        <DetailHero
          icon={getPeriodIcon(period)}
          tone="schoolHoliday"
          title={period.label}
          subtitle={joinDetails(getZoneName(zone), schoolYear)}
        >
          <Badge label={describeStatus(period, today)} tone="schoolHoliday" />
        </DetailHero>
        <Card>
          <ValueRow title="Premier jour" value={formatFullDate(start)} />
          <ValueRow title="Reprise" value={end === null ? "non publiée" : formatFullDate(end)} />
          {end !== null && (
            <ValueRow title="Durée" value={formatCount(countDaysBetween(start, end), "jour")} />
          )}
        </Card>
        {period.isProvisional && (
          <Banner
            tone="nameDay"
            message={`${PROVISIONAL_LABEL}\u00a0: vérifiez ces dates auprès de l’établissement.`}
            className="mt-3"
          />
        )}
        {otherPeriods.length > 0 && (
          <>
            <SectionTitle>Dans les autres zones</SectionTitle>
            <Card>
              {otherPeriods.map((otherPeriod) => (
                <PeriodRow
                  key={otherPeriod.id}
                  period={otherPeriod}
                  title={getZoneName(otherPeriod.zone)}
                />
              ))}
            </Card>
          </>
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Voir toute l’année scolaire"
          onPress={() => navigation.replace("SchoolHolidays", { zone, schoolYear })}
        />
      </ScreenFooter>
    </Screen>
  );
}
