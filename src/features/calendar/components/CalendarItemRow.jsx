import { memo } from "react";
import { BirthdayItemRow } from "../../birthdays/components/BirthdayItemRow";
import { EventItemRow } from "../../events/components/EventItemRow";
import { FeastItemRow } from "../../feasts/components/FeastItemRow";
import { NameDayItemRow } from "../../nameDays/components/NameDayItemRow";
import { SaintItemRow } from "../../saints/components/SaintItemRow";
import { SchoolHolidayItemRow } from "../../schoolHolidays/components/SchoolHolidayItemRow";

const ROW_COMPONENTS = {
  birthday: BirthdayItemRow,
  nameDay: NameDayItemRow,
  feast: FeastItemRow,
  schoolHoliday: SchoolHolidayItemRow,
  saint: SaintItemRow,
  event: EventItemRow,
};

/** Draws `item`, listed under `date`, with its own feature's row. */
export const CalendarItemRow = memo(function CalendarItemRow({ item, ...rowProps }) {
  const ItemRow = ROW_COMPONENTS[item.kind];
  return <ItemRow item={item} {...rowProps} />;
});
