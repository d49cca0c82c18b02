import Clock from "lucide-react-native/icons/clock";
import Flag from "lucide-react-native/icons/flag";
import { ReminderControls } from "../../../notifications/components/ReminderControls";
import { ScheduleStatusBanner } from "../../../notifications/components/ScheduleStatusBanner";
import { saveBirthdayDefault, useReminderStore } from "../../../notifications/stores/reminderStore";
import { Card } from "../../../shared/components/Card";
import { IconTile } from "../../../shared/components/IconTile";
import { Screen } from "../../../shared/components/Screen";
import { ScreenBody } from "../../../shared/components/ScreenBody";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { SectionTitle } from "../../../shared/components/SectionTitle";
import { Typography } from "../../../shared/components/Typography";
import { ValueRow } from "../../../shared/components/ValueRow";
import { useDisclosure } from "../../../shared/hooks/useDisclosure";
import { useServices } from "../../../shared/hooks/useServices";
import { toLocalInstant } from "../../../shared/lib/civilDate";
import { formatTime } from "../../../shared/lib/frenchDates";
import { updatePreferences, usePreferencesStore } from "../../../shared/stores/preferencesStore";
import { LinkRow } from "../components/LinkRow";

// Any day without a clock change, so that every time exists on it.
const PICKER_DATE = "2000-01-15";

function ReminderTimeRow() {
  const { DateTimePicker } = useServices();
  const time = usePreferencesStore((state) => state.reminderTime);
  const picker = useDisclosure();

  function saveTime(instant) {
    picker.props.onClose();
    updatePreferences({ reminderTime: formatTime(instant) });
  }

  return (
    <>
      <ValueRow
        leading={<IconTile icon={Clock} />}
        title="Heure des rappels"
        value={time}
        onPress={picker.open}
      />
      {picker.props.isOpen && (
        <DateTimePicker
          title="Heure des rappels"
          mode="time"
          value={toLocalInstant(PICKER_DATE, time)}
          onConfirm={saveTime}
          onDismiss={picker.props.onClose}
        />
      )}
    </>
  );
}

export function ReminderSettingsScreen() {
  const birthdayDefault = useReminderStore((state) => state.birthdayDefault);

  return (
    <Screen background="groupedBackground">
      <ScreenHeader title="Rappels" />
      <ScreenBody>
        <ScheduleStatusBanner className="mb-3" />
        <Card>
          <ReminderTimeRow />
        </Card>
        <SectionTitle>Anniversaires</SectionTitle>
        <Card>
          <ReminderControls
            title="Rappel par défaut"
            subtitle="Sauf pour les personnes réglées à part"
            reminder={{ setting: birthdayDefault, save: saveBirthdayDefault }}
          />
        </Card>
        <SectionTitle>Fêtes</SectionTitle>
        <Card>
          <LinkRow
            routeName="Feasts"
            icon={Flag}
            tone="publicHoliday"
            title="Choisir les fêtes à rappeler"
            subtitle="Avec la cloche de chaque fête"
          />
        </Card>
        <Typography variant="caption" color="secondaryText" className="px-4 pt-4">
          Tout ce qui tombe le même jour arrive en une seule notification. Pour économiser sa
          batterie, le téléphone peut la retarder un peu.
        </Typography>
      </ScreenBody>
    </Screen>
  );
}
