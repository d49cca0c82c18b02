import { View } from "react-native";
import { Button } from "../../../shared/components/Button";
import { ErrorBanner } from "../../../shared/components/ErrorBanner";
import { Mascot } from "../../../shared/components/Mascot";
import { Typography } from "../../../shared/components/Typography";
import { formatFailureCause } from "../lib/exportTexts";

/** `noun` names the operation in the headline: « Ajout » or « Retrait ». */
export function RunSummary({ summary, noun, countsText, onRetry, onClose }) {
  const isComplete = !summary.isStopped && summary.error === null;
  const incompleteWord = summary.isStopped ? "arrêté" : "incomplet";

  return (
    <View className="gap-2">
      <View accessible aria-live="polite" className="items-center gap-1 pb-3">
        <Mascot pose={isComplete ? "party" : "sleep"} size={112} />
        <Typography variant="subheading">{`${noun} ${isComplete ? "terminé" : incompleteWord}`}</Typography>
        <Typography color="secondaryText" className="text-center">
          {countsText}
        </Typography>
      </View>
      {summary.error && (
        <ErrorBanner message={formatFailureCause(summary.error)} className="mb-1" />
      )}
      {!isComplete && (
        <Button label={summary.isStopped ? "Reprendre" : "Réessayer"} onPress={onRetry} />
      )}
      <Button label="Terminé" variant={isComplete ? "primary" : "neutral"} onPress={onClose} />
    </View>
  );
}
