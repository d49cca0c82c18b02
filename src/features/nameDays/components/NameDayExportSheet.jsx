import { useCallback, useState } from "react";
import { PickerRow } from "../../../shared/components/PickerRow";
import { YearExportSheet } from "../../export/components/YearExportSheet";
import { useNameDayMatches } from "../hooks/useNameDayMatches";
import { listPersonalExportItems, listTableExportItems } from "../lib/nameDayCalendar";

const CONTENT_OPTIONS = [
  { id: "personal", label: "Mes contacts et mes prénoms", description: "Un événement par prénom" },
  { id: "table", label: "Tous les prénoms", description: "Un événement par jour" },
];

export function NameDayExportSheet(sheetProps) {
  const { matches, customNameDays } = useNameDayMatches();
  const [chosenContentId, setChosenContentId] = useState(null);
  const contentId =
    chosenContentId ?? (matches.length + customNameDays.length > 0 ? "personal" : "table");

  const listItems = useCallback(
    (range) =>
      contentId === "personal"
        ? listPersonalExportItems(range, matches, customNameDays)
        : listTableExportItems(range, customNameDays),
    [contentId, matches, customNameDays],
  );

  return (
    <YearExportSheet {...sheetProps} category="nameday" itemsTitle="Dates" listItems={listItems}>
      <PickerRow
        title="Contenu"
        options={CONTENT_OPTIONS}
        selectedId={contentId}
        onSelect={setChosenContentId}
      />
    </YearExportSheet>
  );
}
