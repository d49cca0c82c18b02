import { Chip } from "../../../shared/components/Chip";
import { ContactAvatar } from "../../../shared/components/ContactAvatar";
import { ContactsAccessState } from "../../../shared/components/ContactsAccessState";
import { EmptyState } from "../../../shared/components/EmptyState";
import { Row } from "../../../shared/components/Row";
import { Screen } from "../../../shared/components/Screen";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { SectionedList } from "../../../shared/components/SectionedList";
import { formatMonthDay } from "../../../shared/lib/frenchDates";
import { useBirthdayPeople } from "../hooks/useBirthdayPeople";
import { restorePerson } from "../stores/hiddenPeopleStore";

function renderRow(person) {
  return (
    <Row
      leading={<ContactAvatar person={person} />}
      title={person.displayName}
      subtitle={formatMonthDay(person.birthday)}
      action={
        <Chip
          label="Rétablir"
          aria-label={`Rétablir ${person.displayName}`}
          onPress={() => restorePerson(person)}
        />
      }
    />
  );
}

export function HiddenPeopleScreen({ navigation }) {
  const { hiddenPeople, access } = useBirthdayPeople();

  function renderContent() {
    if (hiddenPeople.length > 0) return <SectionedList rows={hiddenPeople} renderRow={renderRow} />;
    if (access.status !== "ready") return <ContactsAccessState access={access} />;
    return (
      <EmptyState
        pose="idle"
        title="Aucune personne masquée"
        message="Masquer une personne depuis sa fiche retire son anniversaire et sa fête. Le contact reste dans votre téléphone."
        actionLabel="Voir les anniversaires"
        onAction={() => navigation.popTo("Tabs", { screen: "Birthdays" })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Personnes masquées" />
      {renderContent()}
    </Screen>
  );
}
