import { MONTH_NAMES, SHORT_MONTH_NAMES } from "../lib/frenchDates";
import { capitalizeText } from "../lib/frenchText";
import { ChoiceGrid } from "./ChoiceGrid";

const MONTH_OPTIONS = SHORT_MONTH_NAMES.map((shortName, index) => ({
  id: index + 1,
  label: capitalizeText(shortName),
  accessibilityLabel: MONTH_NAMES[index],
}));

/** `month` is 1 to 12, or null for no selection. */
export function MonthChoiceGrid({ month, onSelect }) {
  return (
    <ChoiceGrid options={MONTH_OPTIONS} selectedIds={[month]} onSelect={onSelect} columnCount={4} />
  );
}
