import { useCallback, useDeferredValue, useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp, Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { getMonthIndex, LAST_MONTH_INDEX } from "../lib/monthGrid";
import { GRID_HEIGHT } from "./monthGridStyles";
import { MonthPage } from "./MonthPage";

const SETTLE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
// A swipe turns the page when its position, projected this far ahead, passes a quarter of the
// width.
const PROJECTION_SECONDS = 0.2;
const PAGE_TURN_RATIO = 0.25;
const PAGER_STYLE = { height: GRID_HEIGHT, overflow: "hidden" };

/**
 * The month of `selectedDate` between its two neighbours. Each page has a fixed place, so nothing
 * is recentred.
 */
export function MonthPager({ selectedDate, onSelectDate, onSelectMonth }) {
  const { width } = useWindowDimensions();
  const monthIndex = getMonthIndex(selectedDate);
  const position = useSharedValue(monthIndex);
  const gestureStart = useSharedValue(monthIndex);

  useEffect(() => {
    const isAdjacent = Math.abs(position.get() - monthIndex) <= 1;
    position.set(isAdjacent ? withTiming(monthIndex, SETTLE_TIMING) : monthIndex);
  }, [monthIndex, position]);

  const pan = Gesture.Pan()
    .withTestId("month-swipe")
    .activeOffsetX([-12, 12])
    .failOffsetY([-16, 16])
    .onStart(() => gestureStart.set(position.get()))
    .onUpdate(({ translationX }) =>
      position.set(clamp(gestureStart.get() - translationX / width, 0, LAST_MONTH_INDEX)),
    )
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      const projectedRatio = -(translationX + velocityX * PROJECTION_SECONDS) / width;
      const step =
        isSuccessful && Math.abs(projectedRatio) > PAGE_TURN_RATIO ? Math.sign(projectedRatio) : 0;
      const targetIndex = clamp(monthIndex + step, 0, LAST_MONTH_INDEX);
      position.set(withTiming(targetIndex, SETTLE_TIMING));
      if (targetIndex !== monthIndex) scheduleOnRN(onSelectMonth, targetIndex);
    });

  // A page moves with the finger, so the end of a swipe can also press the day under it.
  const selectDateAtRest = useCallback(
    (date) => Number.isInteger(position.get()) && onSelectDate(date),
    [onSelectDate, position],
  );

  // The visible month paints first; a new neighbour mounts, and fetches its events, afterwards.
  const settledIndex = useDeferredValue(monthIndex, null);
  const pageIndexes = [monthIndex - 1, monthIndex, monthIndex + 1]
    .filter((index) => index >= 0 && index <= LAST_MONTH_INDEX)
    .filter(
      (index) =>
        index === monthIndex || (settledIndex !== null && Math.abs(index - settledIndex) <= 1),
    );

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={PAGER_STYLE}>
        {pageIndexes.map((index) => (
          <MonthPage
            key={index}
            monthIndex={index}
            position={position}
            width={width}
            selectedDate={index === monthIndex ? selectedDate : null}
            onSelectDate={selectDateAtRest}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
