import { ScrollView, View } from "react-native";
import { Typography } from "./Typography";

/** A centred card over a dimmed backdrop that fills its parent. */
export function DialogCard({ title, children }) {
  return (
    <View
      aria-modal
      className="absolute inset-0 items-center justify-center bg-black/50 px-5 py-14"
    >
      <View className="max-h-full w-full max-w-[360px] rounded-card bg-surface">
        <ScrollView bounces={false} className="grow-0" contentContainerClassName="gap-2 p-5">
          <Typography role="heading" variant="heading" className="text-center">
            {title}
          </Typography>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}
