import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { EmptyState } from "../../../shared/components/EmptyState";
import { ListSkeleton } from "../../../shared/components/ListSkeleton";
import { Screen } from "../../../shared/components/Screen";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { useServices } from "../../../shared/hooks/useServices";
import { queryKeys } from "../../../shared/queries/queryKeys";
import { WikipediaPage } from "../components/WikipediaPage";
import { findFeast } from "../lib/feastCatalog";
import { buildWikipediaUrl } from "../lib/wikipedia";

export function EncyclopediaScreen({ route }) {
  const feast = findFeast(route.params.feastId);
  const { network } = useServices();
  const [attempt, setAttempt] = useState({ index: 0, hasFailed: false });
  const connection = useQuery({
    queryKey: queryKeys.isOnline(attempt.index),
    queryFn: () => network.isOnline(),
    gcTime: 0,
  });
  const reloadPage = () => setAttempt({ index: attempt.index + 1, hasFailed: false });

  function renderContent() {
    if (connection.isPending) return <ListSkeleton onRetry={reloadPage} />;
    if (!connection.data || attempt.hasFailed) {
      return (
        <EmptyState
          title="Connexion requise"
          message="Cette page vient de Wikipédia. Tout le reste d’Almacoq fonctionne sans Internet."
          actionLabel="Réessayer"
          onAction={reloadPage}
        />
      );
    }
    return (
      <WikipediaPage
        key={attempt.index}
        url={buildWikipediaUrl(feast.wikiTitle)}
        onFailure={() => setAttempt({ ...attempt, hasFailed: true })}
        onReload={reloadPage}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={feast.nameFr} />
      {renderContent()}
    </Screen>
  );
}
