/** @jsxImportSource react */
import { useMemo } from "react";
import { Text, View } from "react-native";
import { useThemeScheme } from "../../../shared/hooks/useTheme";
import { buildMonthWeeks } from "../lib/monthGrid";
import { DayCell } from "./DayCell";
import { GRID_STYLES } from "./monthGridStyles";

const COLUMN_PERCENTAGE = 100 / 7;

function getBandStyle(styles, { firstColumn, columnCount, isOpenAtStart, isOpenAtEnd }) {
  return [
    styles.band,
    { left: `${firstColumn * COLUMN_PERCENTAGE}%`, width: `${columnCount * COLUMN_PERCENTAGE}%` },
    !isOpenAtStart && styles.closedBandStart,
    !isOpenAtEnd && styles.closedBandEnd,
  ];
}

/** The six weeks of `monthKey`, marked with `items`. */
export function MonthGrid({ monthKey, items, today, selectedDate, onSelectDate }) {
  const styles = GRID_STYLES[useThemeScheme()];
  const weeks = useMemo(() => buildMonthWeeks(monthKey, items), [monthKey, items]);

  return weeks.map(({ weekNumber, days, bands }) => (
    <View key={weekNumber} style={styles.week}>
      <Text
        aria-label={`Semaine ${weekNumber}`}
        maxFontSizeMultiplier={1.2}
        style={styles.weekNumber}
      >
        {weekNumber}
      </Text>
      <View style={styles.days}>
        {bands.map((band) => (
          <View key={band.firstColumn} style={getBandStyle(styles, band)} />
        ))}
        {days.map((day) => (
          <DayCell
            key={day.date}
            day={day}
            isToday={day.isInMonth && day.date === today}
            isSelected={day.isInMonth && day.date === selectedDate}
            styles={styles}
            onSelect={onSelectDate}
          />
        ))}
      </View>
    </View>
  ));
}
