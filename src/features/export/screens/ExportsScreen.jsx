import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Trash from "lucide-react-native/icons/trash";
import { Button } from "../../../shared/components/Button";
import { CalendarAccessBanner } from "../../../shared/components/CalendarAccessBanner";
import { EmptyState } from "../../../shared/components/EmptyState";
import { IconButton } from "../../../shared/components/IconButton";
import { IconTile } from "../../../shared/components/IconTile";
import { ListSkeleton } from "../../../shared/components/ListSkeleton";
import { Row } from "../../../shared/components/Row";
import { Screen } from "../../../shared/components/Screen";
import { ScreenBody } from "../../../shared/components/ScreenBody";
import { ScreenFooter } from "../../../shared/components/ScreenFooter";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { formatCount, joinDetails } from "../../../shared/lib/frenchText";
import { useCalendars } from "../../../shared/queries/useCalendars";
import { RemovalSheet } from "../components/RemovalSheet";
import { useExportRemoval } from "../hooks/useExportRemoval";
import { getScopeKey } from "../lib/exportRecords";
import { CATEGORY_LABELS, formatScope } from "../lib/exportTexts";
import { useExportedScopes } from "../queries/useExportedScopes";

function ExportList({ exportedScopes, onRemove }) {
  const access = useCalendars();
  const isDisabled = access.status !== "ready";
  return (
    <>
      <ScreenBody>
        <CalendarAccessBanner access={access} purpose="en retirer ces événements" />
        {exportedScopes.map((exported) => (
          <Row
            key={getScopeKey(exported.scope)}
            leading={<IconTile icon={CalendarCheck} />}
            title={CATEGORY_LABELS[exported.scope.category]}
            subtitle={joinDetails(
              exported.scope.label,
              formatCount(exported.recordCount, "événement"),
            )}
            action={
              <IconButton
                icon={Trash}
                variant="muted"
                label={`Retirer ${formatScope(exported.scope)}`}
                disabled={isDisabled}
                onPress={() => onRemove([exported])}
              />
            }
          />
        ))}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Retirer tous les événements exportés"
          variant="destructive"
          disabled={isDisabled}
          onPress={() => onRemove(exportedScopes)}
        />
      </ScreenFooter>
    </>
  );
}

export function ExportsScreen({ navigation }) {
  const { exportedScopes, isLoaded, hasFailed, retry } = useExportedScopes();
  const removal = useExportRemoval();

  function renderContent() {
    if (hasFailed) {
      return (
        <EmptyState
          title="Liste indisponible"
          message="La liste de vos ajouts n’a pas pu être lue. Rien n’a été effacé."
          actionLabel="Réessayer"
          onAction={retry}
        />
      );
    }
    if (!isLoaded) return <ListSkeleton onRetry={retry} />;
    if (exportedScopes.length > 0) {
      return <ExportList exportedScopes={exportedScopes} onRemove={removal.confirmRemoval} />;
    }
    return (
      <EmptyState
        title="Aucun événement exporté"
        message="Les fêtes, vacances, prénoms et saints que vous ajoutez à votre calendrier se retirent d’ici."
        actionLabel="Voir les vacances scolaires"
        onAction={() => navigation.navigate("SchoolHolidays")}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Événements exportés" />
      {renderContent()}
      <RemovalSheet removal={removal} />
    </Screen>
  );
}
