// The grid is the one place styled without class names: it mounts about 150 views a page, and
// NativeWind would wrap each of them in a component.
import { StyleSheet } from "react-native";
import palettes from "../../../shared/styles/palettes.json";
import { WEEK_COUNT } from "../lib/monthGrid";

const WEEK_HEIGHT = 56;
const CIRCLE_SIZE = 34;
const CIRCLE_TOP = 5;

export const GRID_HEIGHT = WEEK_COUNT * WEEK_HEIGHT;
export const KIND_COLORS = {
  feast: "feast",
  birthday: "birthday",
  nameDay: "nameDay",
  event: "accent",
  schoolHoliday: "schoolHoliday",
};

function createStyles(colors) {
  const number = {
    width: CIRCLE_SIZE + 6,
    height: CIRCLE_SIZE,
    lineHeight: CIRCLE_SIZE,
    textAlign: "center",
    fontFamily: "PretendardStd-Medium",
    fontSize: 16,
    fontVariant: ["tabular-nums"],
    color: colors.text,
  };
  const boldNumber = { ...number, fontFamily: "PretendardStd-Bold" };
  const circle = {
    position: "absolute",
    top: CIRCLE_TOP,
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
  };
  const cell = { flex: 1, alignItems: "center", paddingTop: CIRCLE_TOP };
  const dotEntries = Object.entries(KIND_COLORS).map(([kind, token]) => [
    `${kind}Dot`,
    { width: 6, height: 6, borderRadius: 3, backgroundColor: colors[token] },
  ]);

  return StyleSheet.create({
    week: {
      flexDirection: "row",
      height: WEEK_HEIGHT,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    weekNumber: {
      width: 20,
      marginTop: CIRCLE_TOP,
      lineHeight: CIRCLE_SIZE,
      textAlign: "center",
      fontFamily: "PretendardStd-Medium",
      fontSize: 11,
      color: colors.secondaryText,
    },
    days: { flex: 1, flexDirection: "row" },
    band: {
      position: "absolute",
      top: CIRCLE_TOP,
      height: CIRCLE_SIZE,
      backgroundColor: colors.schoolHolidaySubtle,
    },
    closedBandStart: {
      borderTopLeftRadius: CIRCLE_SIZE / 2,
      borderBottomLeftRadius: CIRCLE_SIZE / 2,
    },
    closedBandEnd: {
      borderTopRightRadius: CIRCLE_SIZE / 2,
      borderBottomRightRadius: CIRCLE_SIZE / 2,
    },
    cell,
    pressedCell: { ...cell, opacity: 0.6 },
    todayCircle: { ...circle, backgroundColor: colors.accent },
    selectedCircle: { ...circle, borderWidth: 1.5, borderColor: colors.accent },
    number,
    outsideNumber: {
      ...number,
      fontFamily: "PretendardStd-Regular",
      fontSize: 14,
      color: colors.secondaryText,
    },
    holidayNumber: { ...boldNumber, color: colors.publicHoliday },
    selectedNumber: { ...boldNumber, color: colors.accent },
    todayNumber: { ...boldNumber, color: colors.onAccent },
    dots: { flexDirection: "row", gap: 3, marginTop: 4 },
    ...Object.fromEntries(dotEntries),
  });
}

export const GRID_STYLES = {
  light: createStyles(palettes.light),
  dark: createStyles(palettes.dark),
};
