import { View } from "react-native";
import { Typography } from "../../../shared/components/Typography";
import { formatMonthTitle, WEEKDAY_NAMES } from "../../../shared/lib/frenchDates";

const MONTH_ACTIONS = [
  { name: "decrement", label: "Mois précédent" },
  { name: "increment", label: "Mois suivant" },
];

/**
 * The grid's column titles. For screen readers, which cannot swipe the grid, they are the control
 * that turns the page.
 */
export function WeekdayLabels({ monthKey, onStep }) {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Mois affiché"
      aria-valuetext={formatMonthTitle(monthKey, { withYear: true })}
      accessibilityActions={MONTH_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === "increment" ? 1 : -1)
      }
      className="flex-row pb-1 pl-7 pr-3 pt-1"
    >
      {WEEKDAY_NAMES.map((name) => (
        <Typography
          key={name}
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={1.2}
          className="flex-1 text-center"
        >
          {name.slice(0, 3)}
        </Typography>
      ))}
    </View>
  );
}
