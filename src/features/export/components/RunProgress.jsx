import { View } from "react-native";
import { Button } from "../../../shared/components/Button";
import { ProgressBar } from "../../../shared/components/ProgressBar";
import { Typography } from "../../../shared/components/Typography";

export function RunProgress({ run, label }) {
  return (
    <View className="gap-2.5 pt-3">
      <ProgressBar ratio={run.processedCount / run.total} label={label} />
      <Typography variant="caption" color="secondaryText" isTabular className="pb-2">
        {`${label}\u00a0: ${run.processedCount} sur ${run.total}`}
      </Typography>
      <Button
        label={run.isStopping ? "Arrêt en cours…" : "Arrêter"}
        variant="neutral"
        disabled={run.isStopping}
        onPress={run.stop}
      />
    </View>
  );
}
