import Church from "lucide-react-native/icons/church";
import Flower2 from "lucide-react-native/icons/flower-2";
import { Card } from "../../../shared/components/Card";
import { DetailHero } from "../../../shared/components/DetailHero";
import { IconTile } from "../../../shared/components/IconTile";
import { Row } from "../../../shared/components/Row";
import { Screen } from "../../../shared/components/Screen";
import { ScreenBody } from "../../../shared/components/ScreenBody";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { SectionTitle } from "../../../shared/components/SectionTitle";
import { Typography } from "../../../shared/components/Typography";
import { parseIsoDate } from "../../../shared/lib/civilDate";
import { formatDate } from "../../../shared/lib/frenchDates";
import { capitalizeText } from "../../../shared/lib/frenchText";
import { getSaintTitle, listCelebrations } from "../lib/saintDays";

export function SaintDetailScreen({ navigation, route }) {
  const { date } = route.params;
  const monthDay = parseIsoDate(date);
  const celebrations = listCelebrations(monthDay);

  return (
    <Screen background="groupedBackground">
      <ScreenHeader />
      <ScreenBody>
        <DetailHero
          icon={Church}
          tone="feast"
          title={getSaintTitle(monthDay)}
          subtitle={capitalizeText(formatDate(date, { withWeekday: true, withYear: true }))}
        />
        <Card>
          <Row
            leading={<IconTile icon={Flower2} tone="nameDay" />}
            title="Prénoms fêtés ce jour"
            hasChevron
            onPress={() => navigation.navigate("NameDayDetail", { date })}
          />
          <Row
            leading={<IconTile icon={Church} tone="feast" />}
            title="Tous les saints de l’année"
            hasChevron
            onPress={() => navigation.navigate("Saints", undefined, { pop: true })}
          />
        </Card>
        <SectionTitle>Calendrier liturgique catholique</SectionTitle>
        <Card>
          {celebrations.map(({ name, rank }) => (
            <Row key={name} title={name} titleLines={8} subtitle={rank} />
          ))}
          {celebrations.length === 0 && (
            <Row
              title="Pas de célébration propre"
              subtitle="Le calendrier liturgique de France n’en fixe aucune à cette date."
            />
          )}
        </Card>
        {celebrations.length > 0 && (
          <Typography variant="caption" color="secondaryText" className="px-4 pt-3">
            Certaines années, un dimanche ou une fête mobile l’emporte sur la célébration de cette
            date.
          </Typography>
        )}
      </ScreenBody>
    </Screen>
  );
}
