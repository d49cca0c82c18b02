import Backpack from "lucide-react-native/icons/backpack";
import Bell from "lucide-react-native/icons/bell";
import BellRing from "lucide-react-native/icons/bell-ring";
import Calendar from "lucide-react-native/icons/calendar";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import EyeOff from "lucide-react-native/icons/eye-off";
import Info from "lucide-react-native/icons/info";
import SunMoon from "lucide-react-native/icons/sun-moon";
import UserX from "lucide-react-native/icons/user-x";
import Users from "lucide-react-native/icons/users";
import { Card } from "../../../shared/components/Card";
import { IconTile } from "../../../shared/components/IconTile";
import { PickerRow } from "../../../shared/components/PickerRow";
import { Screen } from "../../../shared/components/Screen";
import { ScreenBody } from "../../../shared/components/ScreenBody";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { SectionTitle } from "../../../shared/components/SectionTitle";
import { formatCount, joinDetails } from "../../../shared/lib/frenchText";
import { getZoneName } from "../../../shared/lib/zones";
import { updatePreferences, usePreferencesStore } from "../../../shared/stores/preferencesStore";
import { useBirthdayPeople } from "../../birthdays/hooks/useBirthdayPeople";
import { countRecords } from "../../export/lib/exportRecords";
import { useExportedScopes } from "../../export/queries/useExportedScopes";
import { LinkRow } from "../components/LinkRow";
import { PermissionRow } from "../components/PermissionRow";

const APPEARANCE_OPTIONS = [
  { id: "system", label: "Automatique", description: "Comme le téléphone" },
  { id: "light", label: "Claire" },
  { id: "dark", label: "Sombre" },
];

function formatOptionalCount(count, word) {
  return count > 0 && formatCount(count, word);
}

export function SettingsScreen() {
  const { zone, reminderTime, appearance, hiddenFeastIds, hiddenTraditions } =
    usePreferencesStore();
  const { hiddenPeople } = useBirthdayPeople();
  const { exportedScopes } = useExportedScopes();
  const hiddenFeastsText = joinDetails(
    formatOptionalCount(hiddenTraditions.length, "tradition"),
    formatOptionalCount(hiddenFeastIds.length, "fête"),
  );

  return (
    <Screen background="groupedBackground">
      <ScreenHeader title="Réglages" />
      <ScreenBody>
        <Card>
          <LinkRow
            routeName="ZoneSettings"
            icon={Backpack}
            tone="schoolHoliday"
            title="Zone scolaire"
            subtitle={getZoneName(zone)}
          />
          <LinkRow
            routeName="ReminderSettings"
            icon={BellRing}
            tone="birthday"
            title="Rappels"
            subtitle={`À ${reminderTime}`}
          />
          <PickerRow
            leading={<IconTile icon={SunMoon} tone="nameDay" />}
            title="Apparence"
            options={APPEARANCE_OPTIONS}
            selectedId={appearance}
            onSelect={(id) => updatePreferences({ appearance: id })}
          />
        </Card>

        <SectionTitle>Contenu</SectionTitle>
        <Card>
          <LinkRow
            routeName="HiddenFeasts"
            icon={EyeOff}
            tone="feast"
            title="Fêtes masquées"
            subtitle={hiddenFeastsText || "Aucune"}
          />
          <LinkRow
            routeName="HiddenPeople"
            icon={UserX}
            tone="birthday"
            title="Personnes masquées"
            subtitle={formatOptionalCount(hiddenPeople.length, "personne") || "Aucune"}
          />
          <LinkRow
            routeName="CalendarSettings"
            icon={CalendarDays}
            title="Calendriers"
            subtitle="Affichage et calendrier par défaut"
          />
          <LinkRow
            routeName="Exports"
            icon={CalendarCheck}
            title="Événements exportés"
            subtitle={
              formatOptionalCount(countRecords(exportedScopes), "événement") ||
              "Les voir, les retirer"
            }
          />
        </Card>

        <SectionTitle>Autorisations</SectionTitle>
        <Card>
          <PermissionRow serviceName="calendarStore" icon={Calendar} title="Calendrier" />
          <PermissionRow serviceName="contactStore" icon={Users} title="Contacts" />
          <PermissionRow serviceName="notifier" icon={Bell} title="Notifications" />
        </Card>

        <Card className="mt-5 px-4 py-1">
          <LinkRow
            routeName="About"
            icon={Info}
            title="À propos"
            subtitle="Confidentialité, sources, licences"
          />
        </Card>
      </ScreenBody>
    </Screen>
  );
}
