import { Modal, ScrollView, View } from "react-native";
import { ThemedRoot } from "./ThemedRoot";
import { Typography } from "./Typography";

/** A centred modal card, visible while mounted. Android's back button calls `onClose`. */
export function DialogFrame({ title, onClose, children }) {
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ThemedRoot>
        <View className="flex-1 items-center justify-center bg-black/50 px-5 py-14">
          <View aria-modal className="max-h-full w-full max-w-[360px] rounded-card bg-surface">
            <ScrollView bounces={false} contentContainerClassName="gap-2 p-5">
              <Typography role="heading" variant="heading" className="text-center">
                {title}
              </Typography>
              {children}
            </ScrollView>
          </View>
        </View>
      </ThemedRoot>
    </Modal>
  );
}
