import { View } from "react-native";
import { parseIsoDate } from "../lib/civilDate";
import { formatDate, formatShortWeekday } from "../lib/frenchDates";
import { Typography } from "./Typography";

/** The weekday above the day number, at the start of a dated row. */
export function DateColumn({ date, color = "text" }) {
  return (
    <View
      accessible
      aria-label={formatDate(date, { withWeekday: true })}
      className="w-9 items-center"
    >
      <Typography
        variant="caption"
        color={color === "text" ? "secondaryText" : color}
        maxFontSizeMultiplier={1.15}
      >
        {formatShortWeekday(date)}
      </Typography>
      <Typography variant="heading" color={color} maxFontSizeMultiplier={1.15} isTabular>
        {parseIsoDate(date).day}
      </Typography>
    </View>
  );
}
