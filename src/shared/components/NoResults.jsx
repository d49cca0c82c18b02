import { EmptyState } from "./EmptyState";

export function NoResults({
  message = "Vérifiez l’orthographe ou essayez un autre mot.",
  onClear,
}) {
  return (
    <EmptyState
      pose="search"
      title="Aucun résultat"
      message={message}
      actionLabel="Tout afficher"
      onAction={onClear}
    />
  );
}
