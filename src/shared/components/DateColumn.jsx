import { View } from "react-native";
import { parseIsoDate } from "../lib/civilDate";
import { formatDate, formatShortWeekday, SHORT_MONTH_NAMES } from "../lib/frenchDates";
import { Typography } from "./Typography";

/**
 * The day number at the start of a dated row, under its weekday or, with `hasMonth`, above its
 * month.
 */
export function DateColumn({ date, color = "text", hasMonth = false }) {
  const { day, month } = parseIsoDate(date);
  const captionProps = {
    variant: "caption",
    color: color === "text" ? "secondaryText" : color,
    maxFontSizeMultiplier: 1,
  };
  return (
    <View
      accessible
      aria-label={formatDate(date, { withWeekday: true })}
      className="w-9 items-center"
    >
      {!hasMonth && <Typography {...captionProps}>{formatShortWeekday(date)}</Typography>}
      <Typography
        variant="heading"
        color={color}
        maxFontSizeMultiplier={1.15}
        className="-my-0.5"
        isTabular
      >
        {day}
      </Typography>
      {hasMonth && <Typography {...captionProps}>{SHORT_MONTH_NAMES[month - 1]}</Typography>}
    </View>
  );
}
