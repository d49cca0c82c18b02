import Pencil from "lucide-react-native/icons/pencil";
import { useEffect, useMemo } from "react";
import { ReminderControls } from "../../../notifications/components/ReminderControls";
import { Button } from "../../../shared/components/Button";
import { Card } from "../../../shared/components/Card";
import { Chip } from "../../../shared/components/Chip";
import { ContactAvatar } from "../../../shared/components/ContactAvatar";
import { ContactsAccessState } from "../../../shared/components/ContactsAccessState";
import { DetailHero } from "../../../shared/components/DetailHero";
import { Screen } from "../../../shared/components/Screen";
import { ScreenBody } from "../../../shared/components/ScreenBody";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { SectionTitle } from "../../../shared/components/SectionTitle";
import { useContactActions } from "../../../shared/hooks/useContactActions";
import { useToday } from "../../../shared/hooks/useToday";
import { addDays, countDaysBetween, getNextObservedDate } from "../../../shared/lib/civilDate";
import { showToast } from "../../../shared/stores/toastStore";
import { BirthdayFigures } from "../components/BirthdayFigures";
import { ContactButtons } from "../components/ContactButtons";
import { PersonNameDays } from "../components/PersonNameDays";
import { useBirthdayPeople } from "../hooks/useBirthdayPeople";
import { useBirthdayReminder } from "../hooks/useBirthdayReminder";
import { getNextBirthday } from "../lib/birthdayOccurrences";
import { formatBirth } from "../lib/birthdayTexts";
import { findReferencedPerson } from "../lib/personReferences";
import { hidePerson, restorePerson } from "../stores/hiddenPeopleStore";

function PersonDetail({ person, isHidden, onHide }) {
  const today = useToday();
  const reminder = useBirthdayReminder(person);
  const { date, age } = getNextBirthday(person.birthday, today);
  const followingDate = getNextObservedDate(person.birthday, addDays(date, 1));

  return (
    <ScreenBody>
      <DetailHero
        picture={<ContactAvatar person={person} size="hero" />}
        title={person.displayName}
        subtitle={formatBirth(person.birthday)}
      />
      <BirthdayFigures date={date} age={age} dayCount={countDaysBetween(today, date)} />
      <ContactButtons person={person} isBirthdayToday={date === today} />
      {!isHidden && (
        <>
          <SectionTitle>Rappel</SectionTitle>
          <Card>
            <ReminderControls reminder={reminder} occurrenceDates={[date, followingDate]} />
          </Card>
        </>
      )}
      <PersonNameDays person={person} />
      {isHidden ? (
        <Button
          label="Rétablir cette personne"
          variant="text"
          className="mt-3"
          onPress={() => restorePerson(person)}
        />
      ) : (
        <Button
          label="Masquer cette personne"
          variant="destructiveText"
          className="mt-3"
          onPress={onHide}
        />
      )}
    </ScreenBody>
  );
}

export function BirthdayDetailScreen({ navigation, route }) {
  const { reference } = route.params;
  const { allPeople, hiddenPeople, access } = useBirthdayPeople();
  const { editContact } = useContactActions();
  const person = useMemo(() => findReferencedPerson(allPeople, reference), [allPeople, reference]);
  const isMissing = person === null && access.status === "ready";

  useEffect(() => {
    if (!isMissing) return;
    showToast("Cet anniversaire n’est plus dans vos contacts.");
    navigation.popTo("Tabs", { screen: "Birthdays" });
  }, [isMissing, navigation]);

  function hideWithUndo() {
    hidePerson(person);
    navigation.goBack();
    showToast(`Personne masquée\u00a0: ${person.displayName}`, {
      label: "Annuler",
      onPress: () => restorePerson(person),
    });
  }

  return (
    <Screen background="groupedBackground">
      <ScreenHeader>
        {person && <Chip label="Modifier" icon={Pencil} onPress={() => editContact(person)} />}
      </ScreenHeader>
      {person && (
        <PersonDetail
          person={person}
          isHidden={hiddenPeople.includes(person)}
          onHide={hideWithUndo}
        />
      )}
      {!person && !isMissing && <ContactsAccessState access={access} />}
    </Screen>
  );
}
