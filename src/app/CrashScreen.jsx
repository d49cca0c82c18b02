import { EmptyState } from "../shared/components/EmptyState";
import { Screen } from "../shared/components/Screen";

export function CrashScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <EmptyState
        title="Almacoq a trébuché"
        message="Une erreur inattendue s’est produite. Vos données sont intactes."
        actionLabel="Réessayer"
        onAction={resetErrorBoundary}
      />
    </Screen>
  );
}
