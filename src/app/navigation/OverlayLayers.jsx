import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { View } from "react-native";
import { RootDialog } from "../../shared/components/RootDialog";
import { RootToast } from "../../shared/components/RootToast";
import { useDialogStore } from "../../shared/stores/dialogStore";
import { useSheetCountStore } from "../../shared/stores/sheetCountStore";

/**
 * Stacks sheets, the toast and the dialog over the screens, and hides what they cover from screen
 * readers.
 */
export function OverlayLayers({ children }) {
  const hasDialog = useDialogStore((state) => state.dialog !== null);
  const hasSheet = useSheetCountStore((state) => state.openCount > 0);

  return (
    <>
      <View aria-hidden={hasDialog} collapsable={false} className="flex-1">
        <BottomSheetModalProvider>
          <View aria-hidden={hasSheet} collapsable={false} className="flex-1">
            {children}
          </View>
        </BottomSheetModalProvider>
        <RootToast />
      </View>
      <RootDialog />
    </>
  );
}
