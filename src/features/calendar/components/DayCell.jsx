/** @jsxImportSource react */
import { memo } from "react";
import { Pressable, Text, View } from "react-native";

function getNumberStyle(styles, day, isToday, isSelected) {
  if (!day.isInMonth) return styles.outsideNumber;
  if (isToday) return styles.todayNumber;
  if (day.isPublicHoliday) return styles.holidayNumber;
  return isSelected ? styles.selectedNumber : styles.number;
}

export const DayCell = memo(function DayCell({ day, isToday, isSelected, styles, onSelect }) {
  return (
    <Pressable
      role="button"
      aria-label={isToday ? `Aujourd’hui, ${day.label}` : day.label}
      aria-selected={isSelected}
      style={({ pressed }) => (pressed ? styles.pressedCell : styles.cell)}
      onPress={() => onSelect(day.date)}
    >
      {(isToday || isSelected) && (
        <View style={isToday ? styles.todayCircle : styles.selectedCircle} />
      )}
      <Text maxFontSizeMultiplier={1.2} style={getNumberStyle(styles, day, isToday, isSelected)}>
        {day.dayNumber}
      </Text>
      {day.dotKinds.length > 0 && (
        <View style={styles.dots}>
          {day.dotKinds.map((kind) => (
            <View key={kind} style={styles[`${kind}Dot`]} />
          ))}
        </View>
      )}
    </Pressable>
  );
});
