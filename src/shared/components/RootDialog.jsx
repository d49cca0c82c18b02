import { useEffect } from "react";
import { AccessibilityInfo, Keyboard, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useBackHandler } from "../hooks/useBackHandler";
import { hideDialog, useDialogStore } from "../stores/dialogStore";
import { Button } from "./Button";
import { DialogCard } from "./DialogCard";
import { Typography } from "./Typography";

const FADE_IN = FadeIn.duration(120);

/**
 * An overlay rather than a native modal, which on iOS would dismiss a system screen that its action
 * opens.
 */
export function RootDialog() {
  const dialog = useDialogStore((state) => state.dialog);
  useBackHandler(dialog !== null, hideDialog);

  useEffect(() => {
    if (!dialog) return;
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(dialog.title);
  }, [dialog]);

  if (!dialog) return null;

  function runAction(action) {
    hideDialog();
    action.onPress();
  }

  return (
    <Animated.View entering={FADE_IN} style={StyleSheet.absoluteFill}>
      <DialogCard title={dialog.title}>
        <Typography color="secondaryText" className="pb-3 text-center">
          {dialog.message}
        </Typography>
        {dialog.actions.map((action) => (
          <Button
            key={action.label}
            label={action.label}
            variant={action.variant}
            onPress={() => runAction(action)}
          />
        ))}
        <Button label={dialog.cancelLabel} variant="neutral" onPress={hideDialog} />
      </DialogCard>
    </Animated.View>
  );
}
