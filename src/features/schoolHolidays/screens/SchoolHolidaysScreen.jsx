import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useState } from "react";
import { Banner } from "../../../shared/components/Banner";
import { ChipBar } from "../../../shared/components/ChipBar";
import { PickerChip } from "../../../shared/components/PickerChip";
import { Screen } from "../../../shared/components/Screen";
import { ScreenBody } from "../../../shared/components/ScreenBody";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { useDisclosure } from "../../../shared/hooks/useDisclosure";
import { useToday } from "../../../shared/hooks/useToday";
import { formatCount } from "../../../shared/lib/frenchText";
import { getZoneName, ZONES } from "../../../shared/lib/zones";
import { usePreferencesStore } from "../../../shared/stores/preferencesStore";
import { ExportFooter } from "../../export/components/ExportFooter";
import { ExportSheet } from "../../export/components/ExportSheet";
import { RemoveExportsButton } from "../../export/components/RemoveExportsButton";
import { useExportedScope } from "../../export/queries/useExportedScopes";
import { PeriodRow } from "../components/PeriodRow";
import { PeriodStatusCard } from "../components/PeriodStatusCard";
import { toSchoolExportItem } from "../lib/schoolHolidayItems";
import {
  findCurrentOrNextPeriod,
  listSchoolYears,
  listZonePeriods,
} from "../lib/schoolHolidayPeriods";
import { UNAVAILABLE_LABEL } from "../lib/schoolHolidayTexts";

export function SchoolHolidaysScreen({ route }) {
  const today = useToday();
  const userZone = usePreferencesStore((state) => state.zone);
  const [zone, setZone] = useState(route.params?.zone ?? userZone);
  const [chosenYear, setChosenYear] = useState(route.params?.schoolYear);
  const exportSheet = useDisclosure();

  const featuredPeriod = findCurrentOrNextPeriod(zone, today);
  const schoolYears = listSchoolYears(zone);
  const defaultYear = featuredPeriod?.schoolYear ?? schoolYears[schoolYears.length - 1];
  const schoolYear = schoolYears.includes(chosenYear) ? chosenYear : defaultYear;
  const periods = listZonePeriods(zone).filter((period) => period.schoolYear === schoolYear);
  const scope = {
    category: "school",
    id: `${zone}:${schoolYear}`,
    label: `${getZoneName(zone)} · ${schoolYear}`,
  };
  const exportedScope = useExportedScope(scope);

  const zoneOptions = ZONES.map(({ id, name }) => ({
    id,
    label: name,
    description: id === userZone ? "Votre zone" : undefined,
  }));

  return (
    <Screen>
      <ScreenHeader title="Vacances scolaires" />
      <ChipBar>
        <PickerChip
          title="Zone"
          options={zoneOptions}
          selectedId={zone}
          onSelect={setZone}
          isSelected
        />
        <PickerChip
          title="Année scolaire"
          options={schoolYears.map((year) => ({ id: year, label: year }))}
          selectedId={schoolYear}
          onSelect={setChosenYear}
        />
      </ChipBar>
      <ScreenBody className="pt-1">
        {!featuredPeriod && (
          <Banner
            message={`${UNAVAILABLE_LABEL} pour les prochaines vacances. Voici les dernières dates connues.`}
          />
        )}
        {featuredPeriod?.schoolYear === schoolYear && (
          <PeriodStatusCard period={featuredPeriod} today={today} />
        )}
        {exportedScope && (
          <Banner
            icon={CalendarCheck}
            message={`Dans votre calendrier\u00a0: ${formatCount(exportedScope.recordCount, "période")} sur ${periods.length}`}
          />
        )}
        {periods.map((period) => (
          <PeriodRow key={period.id} period={period} />
        ))}
      </ScreenBody>
      <ExportFooter onPress={exportSheet.open}>
        <RemoveExportsButton exportedScopes={exportedScope ? [exportedScope] : []} />
      </ExportFooter>
      <ExportSheet
        {...exportSheet.props}
        scope={scope}
        items={periods.map(toSchoolExportItem)}
        itemsTitle="Périodes"
      />
    </Screen>
  );
}
