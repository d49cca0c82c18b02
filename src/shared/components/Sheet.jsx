import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SheetFrame } from "./SheetFrame";
import { SheetTitle } from "./SheetTitle";

const MAX_HEIGHT_RATIO = 0.86;

/** A titled bottom sheet as tall as its content, which scrolls when the screen is too short. */
export function Sheet({ isOpen, onClose, isLocked = false, title, subtitle, children }) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <SheetFrame
      isOpen={isOpen}
      onClose={onClose}
      isLocked={isLocked}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
    >
      <BottomSheetScrollView>
        <View aria-hidden={!isOpen} className="px-5" style={{ paddingBottom: insets.bottom + 16 }}>
          <SheetTitle title={title} subtitle={subtitle} onClose={isLocked ? undefined : onClose} />
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
