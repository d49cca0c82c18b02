import Plus from "lucide-react-native/icons/plus";
import { useCallback, useMemo, useState } from "react";
import { ChipBar } from "../../../shared/components/ChipBar";
import { ContactsAccessState } from "../../../shared/components/ContactsAccessState";
import { EmptyState } from "../../../shared/components/EmptyState";
import { FilterChips } from "../../../shared/components/FilterChips";
import { IconButton } from "../../../shared/components/IconButton";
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
import { NameDayExportSheet } from "../components/NameDayExportSheet";
import { NameDayListRow } from "../components/NameDayListRow";
import { useNameDayMatches } from "../hooks/useNameDayMatches";
import { listNameDayEntries } from "../lib/nameDayCalendar";

const FILTERS = [
  { id: "all", label: "Tous", matchesEntry: () => true },
  {
    id: "contacts",
    label: "Mes contacts",
    matchesEntry: (entry) => entry.people.length > 0,
    emptyTitle: "Aucun contact à fêter",
    emptyMessage: "Aucun prénom de vos contacts ne figure au calendrier. Vous pouvez l’y ajouter.",
  },
  {
    id: "custom",
    label: "Mes ajouts",
    matchesEntry: (entry) => entry.customEntries.length > 0,
    emptyTitle: "Aucun prénom ajouté",
    emptyMessage: "Ajoutez un prénom qui manque, ou fêtez-en un à la date de votre famille.",
  },
];

function getSearchText({ names, people }) {
  return [...names, ...people.map(({ displayName }) => displayName)].join(" ");
}

export function NameDaysScreen({ navigation }) {
  const today = useToday();
  const { matches, customNameDays, access } = useNameDayMatches();
  const [filterId, setFilterId] = useState("all");
  const search = useSearchQuery();
  const exportSheet = useDisclosure();
  const filter = FILTERS.find(({ id }) => id === filterId);

  const yearEntries = useMemo(
    () => listNameDayEntries(getYearRangeFrom(today), matches, customNameDays),
    [today, matches, customNameDays],
  );
  const entries = useMemo(() => yearEntries.filter(filter.matchesEntry), [yearEntries, filter]);
  const rows = useDatedRows(entries, getSearchText, search.query);
  const renderRow = useCallback(
    (entry) => <NameDayListRow entry={entry} showsPeopleFirst={filterId === "contacts"} />,
    [filterId],
  );
  const addName = () => navigation.navigate("CustomName");

  function renderContent() {
    if (filterId === "contacts" && access.status !== "ready") {
      return <ContactsAccessState access={access} subject="la fête de vos proches" />;
    }
    if (entries.length === 0) {
      return (
        <EmptyState
          title={filter.emptyTitle}
          message={filter.emptyMessage}
          actionLabel="Ajouter un prénom"
          onAction={addName}
        />
      );
    }
    return (
      <>
        <SearchResultList
          key={filterId}
          search={search}
          rows={rows}

          renderRow={renderRow}
        />
        {search.query === "" && <ExportFooter onPress={exportSheet.open} />}
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Prénoms">
        <IconButton icon={Plus} variant="filled" label="Nouveau prénom" onPress={addName} />
      </ScreenHeader>
      <SearchField label="Rechercher un prénom" {...search.fieldProps} />
      <ChipBar>
        <FilterChips filters={FILTERS} selectedId={filterId} onSelect={setFilterId} />
      </ChipBar>
      {renderContent()}
      <NameDayExportSheet {...exportSheet.props} initialYear={getYear(today)} />
    </Screen>
  );
}
