import { View } from "react-native";
import { Button } from "../../../shared/components/Button";
import { EmptyState } from "../../../shared/components/EmptyState";
import { ListSkeleton } from "../../../shared/components/ListSkeleton";
import { NoResults } from "../../../shared/components/NoResults";
import { SearchResultList } from "../../../shared/components/SearchResultList";
import { addDays } from "../../../shared/lib/civilDate";
import { formatDate } from "../../../shared/lib/frenchDates";
import { formatCount } from "../../../shared/lib/frenchText";
import { AgendaRow } from "./AgendaRow";

function renderRow(row) {
  return <AgendaRow row={row} />;
}

function EmptyAgenda({ agenda, onReset }) {
  if (agenda.calendarAccess.status === "loading") {
    return <ListSkeleton onRetry={agenda.calendarAccess.retry} />;
  }
  if (agenda.isSearching) {
    return (
      <NoResults
        message="La recherche porte sur l’année écoulée et les deux années à venir."
        onClear={onReset}
      />
    );
  }
  const lastDate = formatDate(addDays(agenda.range.endDate, -1), { withYear: true });
  return (
    <EmptyState
      title="Rien à afficher"
      message={`Almacoq ne voit rien dans cette catégorie d’ici au ${lastDate}.`}
      actionLabel="Tout afficher"
      onAction={onReset}
    />
  );
}

/** `agenda` comes from useAgenda; `onReset` clears the query and the filter. */
export function AgendaList({ agenda, search, onReset }) {
  if (agenda.rows.length === 0) return <EmptyAgenda agenda={agenda} onReset={onReset} />;

  const earlierLabel = agenda.isSearching
    ? `Voir ${formatCount(agenda.pastResultCount, "résultat passé", "résultats passés")}`
    : "Voir les jours précédents";
  return (
    <SearchResultList
      search={search}
      rows={agenda.rows}
      renderRow={renderRow}
      ListHeaderComponent={
        <View>
          {agenda.canLoadEarlier && (
            <Button label={earlierLabel} variant="text" onPress={agenda.loadEarlier} />
          )}
        </View>
      }
      ListFooterComponent={
        <View>
          {agenda.canLoadLater && (
            <Button label="Voir les jours suivants" variant="text" onPress={agenda.loadLater} />
          )}
        </View>
      }
      onEndReached={agenda.canLoadLater && !agenda.isLastStepEmpty ? agenda.loadLater : undefined}
    />
  );
}
