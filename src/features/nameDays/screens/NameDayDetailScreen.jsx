import Flower2 from "lucide-react-native/icons/flower-2";
import Trash from "lucide-react-native/icons/trash";
import { useMemo } from "react";
import { View } from "react-native";
import { Badge } from "../../../shared/components/Badge";
import { Button } from "../../../shared/components/Button";
import { ContactsAccessBanner } from "../../../shared/components/ContactsAccessBanner";
import { DetailHero } from "../../../shared/components/DetailHero";
import { IconButton } from "../../../shared/components/IconButton";
import { IconTile } from "../../../shared/components/IconTile";
import { Row } from "../../../shared/components/Row";
import { Screen } from "../../../shared/components/Screen";
import { ScreenFooter } from "../../../shared/components/ScreenFooter";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { SectionedList } from "../../../shared/components/SectionedList";
import { SectionTitle } from "../../../shared/components/SectionTitle";
import { Typography } from "../../../shared/components/Typography";
import { getDayRange } from "../../../shared/lib/dateRanges";
import { formatDate } from "../../../shared/lib/frenchDates";
import { capitalizeText } from "../../../shared/lib/frenchText";
import { showToast } from "../../../shared/stores/toastStore";
import { NameDayPersonRow } from "../components/NameDayPersonRow";
import { useNameDayMatches } from "../hooks/useNameDayMatches";
import { listNameDayEntries } from "../lib/nameDayCalendar";
import { deleteCustomNameDay, saveCustomNameDay } from "../stores/customNameStore";

const EMPTY_ENTRY = { names: [], customEntries: [], people: [] };

function deleteWithUndo(entry) {
  deleteCustomNameDay(entry.id);
  showToast(`Prénom supprimé\u00a0: ${entry.firstName}`, {
    label: "Annuler",
    onPress: () => saveCustomNameDay(entry),
  });
}

function renderPersonRow({ person }) {
  return <NameDayPersonRow person={person} canWish />;
}

export function NameDayDetailScreen({ navigation, route }) {
  const { date } = route.params;
  const { matches, customNameDays, access } = useNameDayMatches();
  const { names, customEntries, people } = useMemo(
    () => listNameDayEntries(getDayRange(date), matches, customNameDays)[0] ?? EMPTY_ENTRY,
    [date, matches, customNameDays],
  );

  const header = (
    <View>
      <DetailHero
        icon={Flower2}
        tone="nameDay"
        title={capitalizeText(formatDate(date, { withWeekday: true }))}
        subtitle={names.length > 0 ? "Prénoms fêtés ce jour" : "Aucun prénom n’est fêté ce jour"}
      >
        {names.map((name) => (
          <Badge key={name} label={name} tone="nameDay" />
        ))}
      </DetailHero>
      {customEntries.length > 0 && <SectionTitle>Vos ajouts</SectionTitle>}
      {customEntries.map((entry) => (
        <Row
          key={entry.id}
          leading={<IconTile icon={Flower2} tone="nameDay" />}
          title={entry.firstName}
          action={
            <IconButton
              icon={Trash}
              variant="muted"
              label={`Supprimer ${entry.firstName}`}
              onPress={() => deleteWithUndo(entry)}
            />
          }
        />
      ))}
      <SectionTitle>Dans vos contacts</SectionTitle>
      <ContactsAccessBanner access={access} />
      {access.status === "ready" && people.length === 0 && (
        <Typography color="secondaryText">Personne n’est à fêter ce jour-là.</Typography>
      )}
    </View>
  );

  return (
    <Screen>
      <ScreenHeader />
      <SectionedList
        ListHeaderComponent={header}
        rows={people.map((person) => ({ key: person.contactIds[0], person }))}
        renderRow={renderPersonRow}
      />
      <ScreenFooter>
        <Button
          label="Ajouter un prénom à cette date"
          variant="subtle"
          onPress={() => navigation.navigate("CustomName", { date })}
        />
      </ScreenFooter>
    </Screen>
  );
}
