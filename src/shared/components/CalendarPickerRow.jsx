import { useServices } from "../hooks/useServices";
import { useCalendars } from "../queries/useCalendars";
import { useCreateLocalCalendar } from "../queries/useCreateLocalCalendar";
import { Banner } from "./Banner";
import { ColorDot } from "./ColorDot";
import { PickerRow } from "./PickerRow";

function NoCalendarBanner() {
  const { calendarStore } = useServices();
  const creation = useCreateLocalCalendar();

  if (!calendarStore.canCreateLocalCalendar) {
    return (
      <Banner message="Aucun calendrier n’est modifiable. Ajoutez-en un dans l’application Calendrier." />
    );
  }
  return (
    <Banner
      message="Aucun calendrier n’est modifiable sur ce téléphone."
      actionLabel={creation.isPending ? undefined : "Créer un calendrier"}
      onAction={() => creation.mutate()}
    />
  );
}

/** The choice of a writable calendar. `calendar` is null when the device has none. */
export function CalendarPickerRow({ title = "Calendrier", calendar, onSelect, ...rowProps }) {
  const { writableCalendars } = useCalendars();
  if (!calendar) return <NoCalendarBanner />;

  const options = writableCalendars.map(({ id, title: label, accountName, color }) => ({
    id,
    label,
    description: accountName,
    leading: <ColorDot color={color} />,
  }));

  return (
    <PickerRow
      {...rowProps}
      title={title}
      dotColor={calendar.color}
      options={options}
      selectedId={calendar.id}
      onSelect={(id) => onSelect(writableCalendars.find((candidate) => candidate.id === id))}
    />
  );
}
