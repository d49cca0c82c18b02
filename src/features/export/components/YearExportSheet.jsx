import { useMemo, useState } from "react";
import { PickerRow } from "../../../shared/components/PickerRow";
import { useToday } from "../../../shared/hooks/useToday";
import { getYear, MAX_YEAR } from "../../../shared/lib/civilDate";
import { getYearRange } from "../../../shared/lib/dateRanges";
import { useExportedScope } from "../queries/useExportedScopes";
import { ExportSheet } from "./ExportSheet";
import { RemoveExportsButton } from "./RemoveExportsButton";

const OFFERED_YEAR_COUNT = 5;

function listYearOptions(currentYear, initialYear) {
  const upcomingYears = Array.from(
    { length: OFFERED_YEAR_COUNT },
    (_, index) => currentYear + index,
  );
  return [...new Set([initialYear, ...upcomingYears])]
    .filter((year) => year <= MAX_YEAR)
    .sort((left, right) => left - right)
    .map((year) => ({ id: year, label: String(year) }));
}

/** The export of one year of `category`. `listItems(range)` returns its CalendarItems. */
export function YearExportSheet({
  category,
  initialYear,
  listItems,
  canRemove = true,
  children,
  ...sheetProps
}) {
  const currentYear = getYear(useToday());
  const [year, setYear] = useState(initialYear);
  const scope = { category, id: String(year), label: String(year) };
  const exportedScope = useExportedScope(scope);

  // A feast that runs over New Year belongs to the year in which it starts.
  const items = useMemo(
    () => listItems(getYearRange(year)).filter((item) => getYear(item.startDate) === year),
    [listItems, year],
  );

  return (
    <ExportSheet
      {...sheetProps}
      scope={scope}
      items={items}
      footer={
        canRemove && <RemoveExportsButton exportedScopes={exportedScope ? [exportedScope] : []} />
      }
    >
      <PickerRow
        title="Année"
        options={listYearOptions(currentYear, initialYear)}
        selectedId={year}
        onSelect={setYear}
      />
      {children}
    </ExportSheet>
  );
}
