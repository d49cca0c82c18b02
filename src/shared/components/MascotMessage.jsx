import { useEffect } from "react";
import { Pressable, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { useIsCompactLayout } from "../hooks/useIsCompactLayout";
import { Mascot } from "./Mascot";
import { Typography } from "./Typography";

const BUBBLE_CLASS = "gap-0.5 rounded-card border border-border bg-surface px-4 py-3.5";

// Reanimated skips these animations when the system asks for reduced motion.
function HoppingMascot({ pose, size }) {
  const offsetY = useSharedValue(0);
  const hopStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withDelay(250, withSequence(withTiming(-12, { duration: 160 }), withSpring(0))));
  }, [offsetY]);

  return (
    <Animated.View style={hopStyle}>
      <Mascot pose={pose} size={size} />
    </Animated.View>
  );
}

/** The mascot and its speech bubble. `sentence` is `{ before, emphasis, after }`. */
export function MascotMessage({ pose, overline, sentence, onPress }) {
  const isCompact = useIsCompactLayout();
  const content = (
    <>
      <Typography variant="caption" color="secondaryText">
        {overline}
      </Typography>
      <Typography variant="subheading" maxFontSizeMultiplier={1.4}>
        {sentence.before}
        <Typography variant="subheading" color="accent" maxFontSizeMultiplier={1.4}>
          {sentence.emphasis}
        </Typography>
        {sentence.after}
      </Typography>
    </>
  );

  return (
    <View className="-mr-1 flex-row items-center gap-2">
      <View className="flex-1 justify-center">
        {onPress ? (
          <Pressable
            role="button"
            onPress={onPress}
            className={`${BUBBLE_CLASS} active:opacity-60`}
          >
            {content}
          </Pressable>
        ) : (
          <View accessible className={BUBBLE_CLASS}>
            {content}
          </View>
        )}
        <View className="absolute -right-[5.5px] h-3 w-3 rotate-45 border-r border-t border-border bg-surface" />
      </View>
      <HoppingMascot pose={pose} size={isCompact ? 96 : 128} />
    </View>
  );
}
