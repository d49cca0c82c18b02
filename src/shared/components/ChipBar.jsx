import { ScrollView, View } from "react-native";

/** One scrolling line of chips, from edge to edge of the screen. */
export function ChipBar({ children }) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-5 py-2">{children}</View>
      </ScrollView>
    </View>
  );
}
