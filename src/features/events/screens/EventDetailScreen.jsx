import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import Lock from "lucide-react-native/icons/lock";
import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import Repeat from "lucide-react-native/icons/repeat";
import { useState } from "react";
import { Banner } from "../../../shared/components/Banner";
import { Button } from "../../../shared/components/Button";
import { CalendarAccessBanner } from "../../../shared/components/CalendarAccessBanner";
import { Card } from "../../../shared/components/Card";
import { Chip } from "../../../shared/components/Chip";
import { ColorDot } from "../../../shared/components/ColorDot";
import { DetailHero } from "../../../shared/components/DetailHero";
import { EmptyState } from "../../../shared/components/EmptyState";
import { ErrorBanner } from "../../../shared/components/ErrorBanner";
import { IconTile } from "../../../shared/components/IconTile";
import { Row } from "../../../shared/components/Row";
import { Screen } from "../../../shared/components/Screen";
import { ScreenBody } from "../../../shared/components/ScreenBody";
import { ScreenFooter } from "../../../shared/components/ScreenFooter";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { SectionTitle } from "../../../shared/components/SectionTitle";
import { Typography } from "../../../shared/components/Typography";
import { useCalendars } from "../../../shared/queries/useCalendars";
import { showToast } from "../../../shared/stores/toastStore";
import { getEventIcon } from "../components/EventTile";
import { useEventActions } from "../hooks/useEventActions";
import { getEventTitle } from "../lib/eventItems";
import { describeSchedule } from "../lib/eventTexts";
import { useEvent } from "../queries/useEvent";

function EventDetail({ event, access, onDeleted }) {
  const calendar = useCalendars().calendars.find(({ id }) => id === event.calendarId);
  const { editEvent, deleteEvent, isPending, hasFailed } = useEventActions(event, onDeleted);
  const { dates, times } = describeSchedule(event);
  const isWritable = calendar?.isWritable ?? false;

  return (
    <>
      <ScreenHeader>
        {isWritable && <Chip label="Modifier" icon={Pencil} onPress={editEvent} />}
      </ScreenHeader>
      <ScreenBody>
        <DetailHero
          icon={getEventIcon(event)}
          tone="accent"
          title={getEventTitle(event)}
          subtitle={dates}
        />
        <CalendarAccessBanner access={access} purpose="modifier cet événement" className="mb-3" />
        <Card>
          <Row leading={<IconTile icon={Clock} />} title={times} titleLines={4} />
          {event.location !== "" && (
            <Row leading={<IconTile icon={MapPin} />} title={event.location} titleLines={0} />
          )}
          {calendar && (
            <Row
              leading={<IconTile icon={Calendar} />}
              title={calendar.title}
              subtitle={calendar.accountName}
              trailing={<ColorDot color={calendar.color} />}
            />
          )}
        </Card>
        {calendar && !isWritable && (
          <Banner icon={Lock} message="Ce calendrier est en lecture seule." className="mt-3" />
        )}
        {isWritable && event.isRecurring && (
          <Banner
            icon={Repeat}
            message="Cet événement se répète. Il se modifie et se supprime dans le calendrier du téléphone."
            className="mt-3"
          />
        )}
        {event.notes !== "" && (
          <>
            <SectionTitle>Notes</SectionTitle>
            <Card className="p-4">
              <Typography selectable>{event.notes}</Typography>
            </Card>
          </>
        )}
      </ScreenBody>
      {isWritable && (
        <ScreenFooter>
          {hasFailed && (
            <ErrorBanner message="Le calendrier a refusé l’opération. L’événement n’a pas changé." />
          )}
          <Button
            label="Supprimer l’événement"
            variant="destructiveText"
            disabled={isPending}
            onPress={deleteEvent}
          />
        </ScreenFooter>
      )}
    </>
  );
}

export function EventDetailScreen({ navigation, route }) {
  const { event: currentEvent, access } = useEvent(route.params.event);
  // A deleted event stays on display while the screen slides out.
  const [deletedEvent, setDeletedEvent] = useState(null);
  const event = deletedEvent ?? currentEvent;

  function leaveAfterDeletion() {
    setDeletedEvent(event);
    showToast("Événement supprimé");
    navigation.goBack();
  }

  return (
    <Screen background="groupedBackground">
      {event ? (
        <EventDetail event={event} access={access} onDeleted={leaveAfterDeletion} />
      ) : (
        <>
          <ScreenHeader />
          <EmptyState
            title="Événement introuvable"
            message="Il a été supprimé ou déplacé dans une autre application."
            actionLabel="Revenir au calendrier"
            onAction={() => navigation.goBack()}
          />
        </>
      )}
    </Screen>
  );
}
