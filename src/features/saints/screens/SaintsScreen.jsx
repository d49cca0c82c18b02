import { useCallback, useMemo } from "react";
import { DateColumn } from "../../../shared/components/DateColumn";
import { Screen } from "../../../shared/components/Screen";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { SearchField } from "../../../shared/components/SearchField";
import { SearchResultList } from "../../../shared/components/SearchResultList";
import { useDatedRows } from "../../../shared/hooks/useDatedRows";
import { useDisclosure } from "../../../shared/hooks/useDisclosure";
import { useSearchQuery } from "../../../shared/hooks/useSearchQuery";
import { useToday } from "../../../shared/hooks/useToday";
import { getYear } from "../../../shared/lib/civilDate";
import { getYearRangeFrom } from "../../../shared/lib/dateRanges";
import { ExportFooter } from "../../export/components/ExportFooter";
import { YearExportSheet } from "../../export/components/YearExportSheet";
import { SaintItemRow } from "../components/SaintItemRow";
import { listSaintItems } from "../lib/saintDays";

function getSearchText(item) {
  return `${item.title} ${item.subtitle}`;
}

export function SaintsScreen() {
  const today = useToday();

  const search = useSearchQuery();
  const exportSheet = useDisclosure();
  const items = useMemo(() => listSaintItems(getYearRangeFrom(today)), [today]);
  const rows = useDatedRows(items, getSearchText, search.query);
  const renderRow = useCallback(
    (item) => (
      <SaintItemRow
        item={item}
        leading={
          <DateColumn
            hasMonth

            date={item.startDate}
            color={item.startDate === today ? "accent" : "text"}
          />
        }
      />
    ),
    [today],
  );

  return (
    <Screen>
      <ScreenHeader title="Saints" />
      <SearchField label="Nom d’un saint" {...search.fieldProps} />
      <SearchResultList
        search={search}
        rows={rows}

        renderRow={renderRow}
      />
      {search.query === "" && <ExportFooter onPress={exportSheet.open} />}
      <YearExportSheet
        {...exportSheet.props}
        category="saint"
        initialYear={getYear(today)}
        itemsTitle="Jours"
        listItems={listSaintItems}
      />
    </Screen>
  );
}
