import { Sheet } from "../../../shared/components/Sheet";
import { formatRemovalCounts } from "../lib/exportTexts";
import { RunProgress } from "./RunProgress";
import { RunSummary } from "./RunSummary";

/** The progress and summary of `removal`, from useExportRemoval. */
export function RemovalSheet({ removal }) {
  const { run, sheetProps, retryRemoval } = removal;
  return (
    <Sheet {...sheetProps} isLocked={run.isLocked} title="Retirer du calendrier">
      {run.summary ? (
        <RunSummary
          summary={run.summary}
          noun="Retrait"
          countsText={formatRemovalCounts(run.summary.counts)}
          onRetry={retryRemoval}
          onClose={sheetProps.onClose}
        />
      ) : (
        <RunProgress run={run} label="Retrait en cours" />
      )}
    </Sheet>
  );
}
