import { View } from "react-native";
import { CalendarAccessBanner } from "../../../shared/components/CalendarAccessBanner";
import { ColorDot } from "../../../shared/components/ColorDot";
import { Row } from "../../../shared/components/Row";
import { ToggleRow } from "../../../shared/components/ToggleRow";
import { useCalendars } from "../../../shared/queries/useCalendars";
import { updatePreferences, usePreferencesStore } from "../../../shared/stores/preferencesStore";
import { isCalendarVisible, setCalendarVisibility } from "../lib/calendarVisibility";

/** A visibility switch for each device calendar. */
export function CalendarToggles() {
  const access = useCalendars();
  const { calendars } = access;
  const choices = usePreferencesStore((state) => state.calendarVisibility);

  return (
    <>
      <CalendarAccessBanner access={access} purpose="choisir ceux à afficher" />
      {access.status === "ready" && calendars.length === 0 && (
        <Row title="Aucun calendrier sur ce téléphone" />
      )}
      {calendars.map((calendar) => (
        <ToggleRow
          key={calendar.id}
          leading={
            <View className="w-6 items-center">
              <ColorDot color={calendar.color} />
            </View>
          }
          title={calendar.title}
          subtitle={calendar.accountName}
          isOn={isCalendarVisible(calendar, calendars, choices)}
          onChange={(isOn) =>
            updatePreferences({
              calendarVisibility: setCalendarVisibility(calendar, calendars, choices, isOn),
            })
          }
        />
      ))}
    </>
  );
}
