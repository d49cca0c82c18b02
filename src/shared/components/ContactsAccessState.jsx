import { EmptyState } from "./EmptyState";
import { ListSkeleton } from "./ListSkeleton";

/**
 * The full-screen state of an address book that is not ready. `subject` completes « pour voir … ».
 */
export function ContactsAccessState({ access, subject = "les anniversaires de vos proches" }) {
  const { status, permission, retry } = access;
  const explanation = `Autorisez l’accès aux contacts pour voir ${subject}. Almacoq ne les envoie nulle part.`;

  switch (status) {
    case "loading":
      return <ListSkeleton onRetry={retry} />;
    case "requestable":
      return (
        <EmptyState
          pose="party"
          title="N’oubliez plus personne"
          message={explanation}
          actionLabel="Autoriser les contacts"
          onAction={permission.request}
        />
      );
    case "blocked":
      return (
        <EmptyState
          title="Accès aux contacts refusé"
          message={explanation}
          actionLabel="Ouvrir les réglages"
          onAction={permission.openSettings}
        />
      );
    default:
      return (
        <EmptyState
          title="Contacts indisponibles"
          message="Le carnet d’adresses du téléphone ne répond pas."
          actionLabel="Réessayer"
          onAction={retry}
        />
      );
  }
}
