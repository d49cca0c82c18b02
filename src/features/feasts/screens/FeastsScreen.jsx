import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { Button } from "../../../shared/components/Button";
import { ChipBar } from "../../../shared/components/ChipBar";
import { FilterChips } from "../../../shared/components/FilterChips";
import { IconButton } from "../../../shared/components/IconButton";
import { Screen } from "../../../shared/components/Screen";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { Sheet } from "../../../shared/components/Sheet";
import { YearStepper } from "../../../shared/components/YearStepper";
import { useDisclosure } from "../../../shared/hooks/useDisclosure";
import { useToday } from "../../../shared/hooks/useToday";
import { getYear } from "../../../shared/lib/civilDate";
import { getYearRange } from "../../../shared/lib/dateRanges";
import { ExportFooter } from "../../export/components/ExportFooter";
import { YearExportSheet } from "../../export/components/YearExportSheet";
import { FeastList } from "../components/FeastList";
import { FeastReminderControls } from "../components/FeastReminderControls";
import { TraditionToggles } from "../components/TraditionToggles";
import { useFeastFilter } from "../hooks/useFeastFilter";
import { TRADITIONS } from "../lib/feastCatalog";
import { listFeastItems, listZoneFeastItems } from "../lib/feastItems";

const CATEGORIES = [
  { id: "all", label: "Toutes" },
  { id: "publicHoliday", label: "Jours fériés" },
  ...TRADITIONS,
];

function matchesCategory(item, categoryId) {
  if (categoryId === "publicHoliday") return item.isPublicHoliday;
  return categoryId === "all" || item.feast.tradition === categoryId;
}

function listYearItems(year, zone, categoryId) {
  return listZoneFeastItems(getYearRange(year), zone).filter(
    (item) => getYear(item.startDate) === year && matchesCategory(item, categoryId),
  );
}

export function FeastsScreen() {
  const today = useToday();
  const filter = useFeastFilter();
  const [year, setYear] = useState(getYear(today));
  const [categoryId, setCategoryId] = useState("all");
  const [reminder, setReminder] = useState({ item: null, isOpen: false });
  const traditionSheet = useDisclosure();
  const exportSheet = useDisclosure();

  const items = useMemo(
    () => listYearItems(year, filter.zone, categoryId),
    [year, filter.zone, categoryId],
  );
  const editReminder = useCallback((item) => setReminder({ item, isOpen: true }), []);
  const closeReminder = () => setReminder((current) => ({ ...current, isOpen: false }));

  const listExportItems = useCallback(
    (range) => listFeastItems(range, filter).filter((item) => matchesCategory(item, categoryId)),
    [filter, categoryId],
  );

  return (
    <Screen>
      <ScreenHeader title="Fêtes et fériés">
        <IconButton
          icon={SlidersHorizontal}
          label="Traditions affichées"
          onPress={traditionSheet.open}
        />
      </ScreenHeader>
      <View className="mx-5 mb-1 rounded-control bg-groupedBackground">
        <YearStepper year={year} onChange={setYear} />
      </View>
      <ChipBar>
        <FilterChips filters={CATEGORIES} selectedId={categoryId} onSelect={setCategoryId} />
      </ChipBar>
      <FeastList
        key={`${year}:${categoryId}`}
        items={items}
        year={year}
        onEditReminder={editReminder}
      />
      <ExportFooter onPress={exportSheet.open} />

      <YearExportSheet
        {...exportSheet.props}
        key={year}
        category="feast"
        initialYear={year}
        itemsTitle="Fêtes"
        listItems={listExportItems}
      />
      <Sheet
        {...traditionSheet.props}
        title="Traditions affichées"
        subtitle="Les jours fériés restent visibles."
      >
        <TraditionToggles />
      </Sheet>
      <Sheet
        isOpen={reminder.isOpen}
        onClose={closeReminder}
        title="Rappel"
        subtitle={reminder.item?.title}
      >
        {reminder.item && <FeastReminderControls feastId={reminder.item.sourceId} />}
        <Button label="Terminé" className="mt-2" onPress={closeReminder} />
      </Sheet>
    </Screen>
  );
}
