import { useState } from "react";
import { useDisclosure } from "../../../shared/hooks/useDisclosure";
import { formatCount } from "../../../shared/lib/frenchText";
import { showDialog } from "../../../shared/stores/dialogStore";
import { removeExports } from "../lib/exportOperations";
import { countRecords, getScopeKey } from "../lib/exportRecords";
import { formatScope } from "../lib/exportTexts";
import { useExportedScopes } from "../queries/useExportedScopes";
import { useExportRun } from "./useExportRun";

function describeScopes(exportedScopes) {
  return exportedScopes.length === 1
    ? formatScope(exportedScopes[0].scope)
    : "Tous les ajouts d’Almacoq";
}

/**
 * Returns `confirmRemoval(exportedScopes)`, which asks and then removes, and the state that RemovalSheet
 * shows.
 */
export function useExportRemoval() {
  const run = useExportRun(removeExports);
  const sheet = useDisclosure();
  const { exportedScopes: currentScopes } = useExportedScopes();
  const [requestedScopes, setRequestedScopes] = useState([]);

  function startRemoval(exportedScopes) {
    run.start({ exportedScopes }, Math.max(1, countRecords(exportedScopes)));
  }

  function confirmRemoval(exportedScopes) {
    function removeScopes() {
      setRequestedScopes(exportedScopes);
      sheet.open();
      startRemoval(exportedScopes);
    }
    showDialog({
      title: `Retirer ${formatCount(countRecords(exportedScopes), "événement")}\u00a0?`,
      message: `${describeScopes(exportedScopes)}. Vos propres événements ne sont pas touchés.`,
      actions: [{ label: "Retirer", variant: "destructive", onPress: removeScopes }],
    });
  }

  function retryRemoval() {
    const requestedKeys = requestedScopes.map(({ scope }) => getScopeKey(scope));
    startRemoval(currentScopes.filter(({ scope }) => requestedKeys.includes(getScopeKey(scope))));
  }

  return {
    confirmRemoval,
    retryRemoval,
    run,
    sheetProps: { ...sheet.props, subtitle: describeScopes(requestedScopes) },
  };
}
