import { useMemo } from "react";
import { getMonthRange } from "../../../shared/lib/dateRanges";
import { usePreferencesStore } from "../../../shared/stores/preferencesStore";
import { listSchoolHolidayItems } from "../../schoolHolidays/lib/schoolHolidayItems";
import { getGridRange } from "../lib/monthGrid";
import { useCalendarItems } from "./useCalendarItems";

/**
 * Returns the items of `monthKey` whose kind is on in the legend. School holidays extend over the
 * whole grid.
 */
export function useMonthItems(monthKey) {
  const { items: monthItems, ...accesses } = useCalendarItems(getMonthRange(monthKey));
  const zone = usePreferencesStore((state) => state.zone);
  const hiddenKinds = usePreferencesStore((state) => state.hiddenItemKinds);

  const items = useMemo(
    () =>
      [
        ...monthItems.filter(({ kind }) => kind !== "schoolHoliday"),
        ...listSchoolHolidayItems(getGridRange(monthKey), zone),
      ].filter(({ kind }) => !hiddenKinds.includes(kind)),
    [monthItems, monthKey, zone, hiddenKinds],
  );
  return { items, ...accesses };
}
