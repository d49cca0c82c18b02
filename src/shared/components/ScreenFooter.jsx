import { View } from "react-native";

/** The actions pinned below a screen's scrolling content, above the keyboard. */
export function ScreenFooter({ children }) {
  return <View className="gap-1 px-5 pb-3 pt-2">{children}</View>;
}
