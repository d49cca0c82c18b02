import { ScrollView } from "react-native";

export function ScreenBody({ className = "", children, ...scrollViewProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`grow px-5 pb-6 ${className}`}
      {...scrollViewProps}
    >
      {children}
    </ScrollView>
  );
}
