import { ScrollView, View } from "react-native";
import { Button } from "./Button";
import { Mascot } from "./Mascot";
import { Typography } from "./Typography";

/** Fills the screen with the mascot, one sentence and one action. */
export function EmptyState({ pose = "sleep", title, message, actionLabel, onAction }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 px-9 pb-10 pt-2"
    >
      <Mascot pose={pose} size={160} />
      <Typography role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </Typography>
      <Typography color="secondaryText" className="max-w-full text-center">
        {message}
      </Typography>
      {actionLabel && (
        <View className="mt-3 self-stretch">
          <Button label={actionLabel} onPress={() => onAction()} />
        </View>
      )}
    </ScrollView>
  );
}
