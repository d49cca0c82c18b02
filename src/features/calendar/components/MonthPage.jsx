import { memo } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useToday } from "../../../shared/hooks/useToday";
import { useMonthItems } from "../hooks/useMonthItems";
import { getMonthKeyAt } from "../lib/monthGrid";
import { MonthGrid } from "./MonthGrid";

const PAGE_STYLE = {
  position: "absolute",
  top: 0,
  left: 0,
  right: 0,
  paddingLeft: 8,
  paddingRight: 12,
};

/** One page of the pager. `position` is the shared, fractional index of the month in view. */
export const MonthPage = memo(function MonthPage({
  monthIndex,
  position,
  width,
  selectedDate,
  onSelectDate,
}) {
  const monthKey = getMonthKeyAt(monthIndex);
  const today = useToday();
  const { items } = useMonthItems(monthKey);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (monthIndex - position.get()) * width }],
  }));

  return (
    <Animated.View aria-hidden={selectedDate === null} style={[PAGE_STYLE, slideStyle]}>
      <MonthGrid
        monthKey={monthKey}
        items={items}
        today={today}
        selectedDate={selectedDate}
        onSelectDate={onSelectDate}
      />
    </Animated.View>
  );
});
