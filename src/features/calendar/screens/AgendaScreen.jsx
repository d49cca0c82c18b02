import { useEffect, useRef, useState } from "react";
import { ChipBar } from "../../../shared/components/ChipBar";
import { FilterChips } from "../../../shared/components/FilterChips";
import { Screen } from "../../../shared/components/Screen";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { SearchField } from "../../../shared/components/SearchField";
import { useSearchQuery } from "../../../shared/hooks/useSearchQuery";
import { useToday } from "../../../shared/hooks/useToday";
import { addDays } from "../../../shared/lib/civilDate";
import { formatDate, formatMonthTitle } from "../../../shared/lib/frenchDates";
import { AddEventButton } from "../../events/components/AddEventButton";
import { AgendaList } from "../components/AgendaList";
import { SourceBanners } from "../components/SourceBanners";
import { useAgenda } from "../hooks/useAgenda";

const KIND_FILTERS = [
  { id: "all", label: "Tout" },
  { id: "event", label: "Événements" },
  { id: "feast", label: "Fêtes" },
  { id: "birthday", label: "Anniversaires" },
  { id: "schoolHoliday", label: "Vacances" },
  { id: "nameDay", label: "Prénoms" },
];

function describeRange({ range, isSearching }, today) {
  if (isSearching) {
    const formatMonth = (date) => formatMonthTitle(date, { withYear: true });
    return `${formatMonth(range.startDate)} à ${formatMonth(addDays(range.endDate, -1)).toLowerCase()}`;
  }
  return range.startDate === today
    ? "À partir d’aujourd’hui"
    : `À partir du ${formatDate(range.startDate, { withYear: true })}`;
}

export function AgendaScreen({ navigation, route }) {
  const today = useToday();
  const search = useSearchQuery();
  const [kind, setKind] = useState("all");
  const agenda = useAgenda(search.query, kind);
  const inputRef = useRef(null);
  const focusesSearch = route.params?.focusesSearch ?? false;

  useEffect(() => {
    if (!focusesSearch) return undefined;
    // The tab's native view is attached one frame after it renders.
    const frame = requestAnimationFrame(() => {
      inputRef.current.focus();
      navigation.setParams({ focusesSearch: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [focusesSearch, navigation]);

  function resetFilters() {
    search.clearQuery();
    setKind("all");
  }

  return (
    <Screen isTab>
      <ScreenHeader overline={describeRange(agenda, today)} title="Agenda">
        <AddEventButton date={today} />
      </ScreenHeader>
      <SearchField ref={inputRef} label="Fête, prénom, événement…" {...search.fieldProps} />
      <ChipBar>
        <FilterChips filters={KIND_FILTERS} selectedId={kind} onSelect={setKind} />
      </ChipBar>
      <SourceBanners
        calendarAccess={agenda.calendarAccess}
        contactsAccess={agenda.contactsAccess}
        className="mx-5 my-1"
      />
      <AgendaList
        key={`${kind}:${agenda.isSearching}`}
        agenda={agenda}
        search={search}
        onReset={resetFilters}
      />
    </Screen>
  );
}
