import { Banner } from "../../../shared/components/Banner";
import { CalendarPickerRow } from "../../../shared/components/CalendarPickerRow";
import { Card } from "../../../shared/components/Card";
import { Screen } from "../../../shared/components/Screen";
import { ScreenBody } from "../../../shared/components/ScreenBody";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { SectionTitle } from "../../../shared/components/SectionTitle";
import { matchesCalendar, toCalendarReference } from "../../../shared/lib/calendarReferences";
import { useCalendars } from "../../../shared/queries/useCalendars";
import { updatePreferences, usePreferencesStore } from "../../../shared/stores/preferencesStore";
import { CalendarToggles } from "../../events/components/CalendarToggles";

export function CalendarSettingsScreen() {
  const { status, defaultCalendar } = useCalendars();
  const reference = usePreferencesStore((state) => state.defaultCalendar);
  const isFallback =
    reference !== null && defaultCalendar !== null && !matchesCalendar(reference, defaultCalendar);

  return (
    <Screen background="groupedBackground">
      <ScreenHeader title="Calendriers" />
      <ScreenBody>
        {status === "ready" && (
          <>
            <SectionTitle>Pour les exports et les nouveaux événements</SectionTitle>
            <Card>
              <CalendarPickerRow
                title="Calendrier par défaut"
                calendar={defaultCalendar}
                onSelect={(calendar) =>
                  updatePreferences({ defaultCalendar: toCalendarReference(calendar) })
                }
              />
              {isFallback && (
                <Banner
                  message={`«\u00a0${reference.title}\u00a0» n’est plus disponible. «\u00a0${defaultCalendar.title}\u00a0» le remplace.`}
                  className="mb-3"
                />
              )}
            </Card>
          </>
        )}
        <SectionTitle>Affichés dans Almacoq</SectionTitle>
        <Card>
          <CalendarToggles />
        </Card>
      </ScreenBody>
    </Screen>
  );
}
