import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

const THUMB_TRAVEL = 20;

/** The drawing of a switch; ToggleRow makes the whole row its control. */
export function Toggle({ isOn }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <View
      className={`h-[30px] w-[50px] items-start rounded-full p-[3px] ${isOn ? "bg-accent" : "bg-secondaryText/30"}`}
    >
      <Animated.View style={thumbStyle}>
        <View className={`h-6 w-6 rounded-full ${isOn ? "bg-onAccent" : "bg-onBrand"}`} />
      </Animated.View>
    </View>
  );
}
