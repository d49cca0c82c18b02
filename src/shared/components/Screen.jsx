import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StorageBanner } from "./StorageBanner";

const FILL_STYLE = { flex: 1 };

/**
 * The root of every screen: background, safe areas and keyboard. In a tab, the tab bar covers the
 * bottom inset.
 */
export function Screen({ background = "surface", isTab = false, children }) {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View className={`flex-1 bg-${background}`} style={padding}>
      {/* An edge-to-edge Android window is not resized by the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
        <StorageBanner />
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
