import { showDialog } from "../stores/dialogStore";
import { useStorageFailureStore } from "../stores/storageConnection";
import { ErrorBanner } from "./ErrorBanner";

const MESSAGES = {
  read: "Vos réglages n’ont pas pu être lus. Rien n’a été effacé, mais vos changements ne sont pas enregistrés.",
  corrupt:
    "Certains de vos réglages sont illisibles. Rien n’a été effacé, mais leurs changements ne sont pas enregistrés.",
  write: "Vos derniers changements n’ont pas pu être enregistrés.",
};

function confirmReset(corruptFailures) {
  showDialog({
    title: "Remplacer les réglages illisibles\u00a0?",
    message:
      "Almacoq en garde une copie et enregistre à leur place ceux que vous voyez. Vos contacts et votre calendrier ne changent pas.",
    actions: [
      {
        label: "Remplacer",
        variant: "destructive",
        onPress: () => corruptFailures.forEach((failure) => failure.reset()),
      },
    ],
  });
}

export function StorageBanner() {
  const failures = Object.values(useStorageFailureStore());
  if (failures.length === 0) return null;

  const { kind } = failures[0];
  const similarFailures = failures.filter((failure) => failure.kind === kind);
  const action =
    kind === "corrupt"
      ? { actionLabel: "Réparer", onAction: () => confirmReset(similarFailures) }
      : { onRetry: () => similarFailures.forEach((failure) => failure.retry()) };
  return <ErrorBanner message={MESSAGES[kind]} className="mx-5 mt-2" {...action} />;
}
