import { useEffect } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hideToast, useToastStore } from "../stores/toastStore";
import { Typography } from "./Typography";

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;
// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 76;

export function RootToast() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  function runAction() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <View
      className="absolute left-5 right-5 min-h-[52px] flex-row items-center rounded-control bg-text pl-4"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <Typography variant="caption" color="surface" className="flex-1 py-3 pr-4">
        {toast.message}
      </Typography>
      {toast.action && (
        <Pressable
          role="button"
          onPress={runAction}
          className="min-h-11 justify-center pr-4 active:opacity-60"
        >
          <Typography variant="rowTitle" color="accentSubtle">
            {toast.action.label}
          </Typography>
        </Pressable>
      )}
    </View>
  );
}
