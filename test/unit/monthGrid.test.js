import { buildMonthWeeks, getGridRange } from "../../src/features/calendar/lib/monthGrid";
import { listSchoolHolidayItems } from "../../src/features/schoolHolidays/lib/schoolHolidayItems";

function findDay(weeks, date) {
  return weeks.flatMap((week) => week.days).find((day) => day.date === date);
}

test("a page starts on a Monday and numbers its ISO weeks", () => {
  const weeks = buildMonthWeeks("2027-01", []);
  expect(weeks[0].days[0]).toMatchObject({ date: "2026-12-28", isInMonth: false });
  expect(weeks.map((week) => week.weekNumber)).toEqual([53, 1, 2, 3, 4, 5]);
});

test("a school break is a band that stays open between weeks", () => {
  const weeks = buildMonthWeeks("2027-02", listSchoolHolidayItems(getGridRange("2027-02"), "b"));
  expect(weeks.slice(2, 5).map((week) => week.bands)).toEqual([
    [{ firstColumn: 5, columnCount: 2, isOpenAtStart: false, isOpenAtEnd: true }],
    [{ firstColumn: 0, columnCount: 7, isOpenAtStart: true, isOpenAtEnd: true }],
    [{ firstColumn: 0, columnCount: 7, isOpenAtStart: true, isOpenAtEnd: false }],
  ]);
});

test("a day has one dot per kind", () => {
  const items = ["event", "event", "birthday"].map((kind) => ({
    kind,
    startDate: "2027-05-12",
    endDate: "2027-05-13",
  }));
  expect(findDay(buildMonthWeeks("2027-05", items), "2027-05-12").dotKinds).toEqual([
    "birthday",
    "event",
  ]);
});

test("an item longer than the page marks every day of the month", () => {
  const weeks = buildMonthWeeks("2027-05", [
    { kind: "event", startDate: "2020-01-01", endDate: "2030-01-01" },
  ]);
  expect(weeks.flatMap((week) => week.days).filter((day) => day.dotKinds.length > 0)).toHaveLength(
    31,
  );
});
