import { BottomSheetBackdrop, BottomSheetModal } from "@gorhom/bottom-sheet";
import { useCallback, useEffect, useRef } from "react";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackHandler } from "../hooks/useBackHandler";
import { useThemeColors } from "../hooks/useTheme";
import { registerOpenSheet } from "../stores/sheetCountStore";

const TOP_MARGIN = 24;

// The library's own handle and background carry English accessibility labels.
function SheetHandle() {
  return <View className="mb-3 mt-2.5 h-[5px] w-11 self-center rounded-full bg-border" />;
}

function SheetBackground({ style }) {
  const colors = useThemeColors();
  return (
    <View
      style={[
        style,
        { backgroundColor: colors.surface, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
      ]}
    />
  );
}

/** A modal bottom sheet that follows `isOpen`. While `isLocked`, the user cannot dismiss it. */
export function SheetFrame({ isOpen, onClose, isLocked = false, children, ...modalProps }) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current.present();
    } else {
      modalRef.current.dismiss();
    }
  }, [isOpen]);

  useEffect(() => (isOpen ? registerOpenSheet() : undefined), [isOpen]);

  useBackHandler(isOpen, () => {
    if (!isLocked) onClose();
  });

  function handleDismiss() {
    isPresentedRef.current = false;
    onClose();
  }

  const renderBackdrop = useCallback(
    (backdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isLocked ? "none" : "close"}
        accessibilityLabel="Fermer le panneau"
        accessibilityHint="Revient à l’écran précédent"
      />
    ),
    [isLocked],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      topInset={insets.top + TOP_MARGIN}
      enablePanDownToClose={!isLocked}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      {...modalProps}
    >
      {children}
    </BottomSheetModal>
  );
}
