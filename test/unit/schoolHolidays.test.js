import {
  listSchoolHolidayItems,
  toSchoolExportItem,
} from "../../src/features/schoolHolidays/lib/schoolHolidayItems";
import {
  findSchoolHolidayPeriod,
  hasSchoolData,
} from "../../src/features/schoolHolidays/lib/schoolHolidayPeriods";
import { getDayRange } from "../../src/shared/lib/dateRanges";

test("the day before the resume day is a holiday", () => {
  expect(findSchoolHolidayPeriod("c", "2026-03-08").label).toBe("Vacances d’hiver");
});

test("the resume day is a school day", () => {
  expect(findSchoolHolidayPeriod("c", "2026-03-09")).toBeNull();
});

test("a summer without an end is running, with an unpublished resume date", () => {
  expect(listSchoolHolidayItems(getDayRange("2028-08-09"), "c")).toMatchObject([
    { title: "Vacances d’été", subtitle: "Zone C · reprise non publiée" },
  ]);
});

test("a summer without an end lasts as long as the zone's shortest one", () => {
  expect(findSchoolHolidayPeriod("c", "2028-08-09").endDate).toBe("2028-09-01");
});

test("a period exports until its resume day", () => {
  expect(toSchoolExportItem(findSchoolHolidayPeriod("c", "2026-03-08"))).toMatchObject({
    startDate: "2026-02-21",
    endDate: "2026-03-09",
  });
});

test("a period without an end exports as a single day", () => {
  expect(toSchoolExportItem(findSchoolHolidayPeriod("c", "2028-08-09"))).toMatchObject({
    startDate: "2028-07-05",
    endDate: "2028-07-06",
  });
});

test.each([
  ["b", "2027-09-15", true],
  ["b", "2028-09-15", false],
  ["b", "2023-09-15", false],
  ["guyane", "2027-07-20", false],
])("zone %s has data on %s: %s", (zone, date, expected) => {
  expect(hasSchoolData(zone, date)).toBe(expected);
});
