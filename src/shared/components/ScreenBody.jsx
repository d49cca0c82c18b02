import { ScrollView } from "react-native";

export function ScreenBody({ className = "", children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`grow px-5 pb-6 ${className}`}
    >
      {children}
    </ScrollView>
  );
}
