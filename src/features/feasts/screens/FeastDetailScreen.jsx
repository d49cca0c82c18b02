import BookOpen from "lucide-react-native/icons/book-open";
import { useCallback } from "react";
import { Badge } from "../../../shared/components/Badge";
import { Banner } from "../../../shared/components/Banner";
import { Button } from "../../../shared/components/Button";
import { Card } from "../../../shared/components/Card";
import { DetailHero } from "../../../shared/components/DetailHero";
import { Screen } from "../../../shared/components/Screen";
import { ScreenBody } from "../../../shared/components/ScreenBody";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { SectionTitle } from "../../../shared/components/SectionTitle";
import { ToggleRow } from "../../../shared/components/ToggleRow";
import { Typography } from "../../../shared/components/Typography";
import { ValueRow } from "../../../shared/components/ValueRow";
import { useDisclosure } from "../../../shared/hooks/useDisclosure";
import { getYear } from "../../../shared/lib/civilDate";
import { formatDate, formatDateRange } from "../../../shared/lib/frenchDates";
import { capitalizeText } from "../../../shared/lib/frenchText";
import { ExportFooter } from "../../export/components/ExportFooter";
import { YearExportSheet } from "../../export/components/YearExportSheet";
import { getFeastAppearance } from "../components/feastAppearance";
import { FeastBadges } from "../components/FeastBadges";
import { FeastReminderControls } from "../components/FeastReminderControls";
import { useFeastFilter } from "../hooks/useFeastFilter";
import { useFeastVisibility } from "../hooks/useFeastVisibility";
import { findFeast, getFeastLabel, listFeastNotes } from "../lib/feastCatalog";
import { listZoneFeastItems, toFeastItem } from "../lib/feastItems";
import { createOccurrence, listOccurrencesOfFeast } from "../lib/feastOccurrences";

const COMING_DATE_COUNT = 4;

function ComingDates({ feastId, date }) {
  const occurrences = listOccurrencesOfFeast(feastId, getYear(date), COMING_DATE_COUNT + 1)
    .filter((occurrence) => occurrence.date > date)
    .slice(0, COMING_DATE_COUNT);
  if (occurrences.length === 0) return null;

  return (
    <>
      <SectionTitle>Les années suivantes</SectionTitle>
      <Card>
        {occurrences.map((occurrence) => (
          <ValueRow
            key={occurrence.date}
            title={String(getYear(occurrence.date))}
            value={formatDate(occurrence.date, { withWeekday: true })}
          />
        ))}
      </Card>
    </>
  );
}

export function FeastDetailScreen({ navigation, route }) {
  const { feastId, date } = route.params;
  const feast = findFeast(feastId);
  const { zone } = useFeastFilter();
  const { isVisible, setIsVisible } = useFeastVisibility(feast);
  const exportSheet = useDisclosure();
  const item = toFeastItem(createOccurrence(feast, date), zone);
  const notes = listFeastNotes(feast);
  const listExportItems = useCallback(
    (range) => listZoneFeastItems(range, zone).filter(({ sourceId }) => sourceId === feastId),
    [feastId, zone],
  );

  return (
    <Screen background="groupedBackground">
      <ScreenHeader />
      <ScreenBody>
        <DetailHero
          {...getFeastAppearance(item)}
          title={feast.nameFr}
          subtitle={capitalizeText(formatDateRange(item))}
        >
          <Badge label={getFeastLabel(feast)} tone="feast" />
          <FeastBadges item={item} />
        </DetailHero>
        <Card className="gap-3 p-4">
          <Typography>{feast.description}</Typography>
          {notes.length > 0 && <Banner tone="feast" message={notes.join(" ")} className="" />}
          <Button
            label="En savoir plus"
            icon={BookOpen}
            variant="subtle"
            onPress={() => navigation.navigate("Encyclopedia", { feastId })}
          />
        </Card>
        <SectionTitle>Dans Almacoq</SectionTitle>
        <Card>
          <ToggleRow
            title="Afficher cette fête"
            subtitle={isVisible ? undefined : "Masquée partout, et sans rappel"}
            isOn={isVisible}
            onChange={setIsVisible}
          />
          {isVisible && <FeastReminderControls feastId={feastId} />}
        </Card>
        <ComingDates feastId={feastId} date={date} />
      </ScreenBody>
      {isVisible && <ExportFooter onPress={exportSheet.open} />}
      <YearExportSheet
        {...exportSheet.props}
        key={item.key}
        category="feast"
        initialYear={getYear(date)}
        itemsTitle={feast.nameFr}
        listItems={listExportItems}
        canRemove={false}
      />
    </Screen>
  );
}
