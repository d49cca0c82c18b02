import { array, boolean, object, string } from "yup";
import dialCodes from "../../src/features/directory/data/dialCodes.json";
import usefulLinks from "../../src/features/directory/data/usefulLinks.json";
import feasts from "../../src/features/feasts/data/feasts.json";
import nameDays from "../../src/features/nameDays/data/nameDays.json";
import celebrations from "../../src/features/saints/data/celebrations.json";
import saints from "../../src/features/saints/data/saints.json";
import schoolHolidays from "../../src/features/schoolHolidays/data/schoolHolidays.json";
import departments from "../../src/shared/data/departments.json";
import { addDays, countDaysBetween, isValidMonthDay } from "../../src/shared/lib/civilDate";
import { groupBy } from "../../src/shared/lib/collections";
import { findZoneByDepartment, ZONES } from "../../src/shared/lib/zones";

const text = string().required();
const date = string().test("civil-date", (value) => value === null || addDays(value, 0) === value);
const withMonthDay = (fields) => object(fields).test("month-day", isValidMonthDay);

const TABLES = [
  {
    name: "feasts",
    rows: feasts,
    getKey: (row) => row.id,
    schema: object({
      nameFr: text,
      tradition: text.oneOf(["catholic", "orthodox", "jewish", "muslim", "civil"]),
      isPublicHoliday: boolean().required(),
      rule: text,
      description: text.matches(/^[^.]+\.( [^.]+\.){1,2}$/),
      wikiTitle: text,
      publicHolidayZones: array(text.oneOf(ZONES.map(({ id }) => id))),
    }),
  },
  {
    name: "school holidays",
    rows: schoolHolidays,
    getKey: (row) => row.id,
    schema: object({
      zone: text.oneOf(ZONES.map(({ id }) => id)),
      schoolYear: text.matches(/^\d{4}(-\d{4})?$/),
      label: text,
      start: date.required(),
      end: date.nullable(),
    }),
  },
  {
    name: "saints",
    rows: saints,
    getKey: (row) => `${row.month}-${row.day}`,
    schema: withMonthDay({ name: text }),
  },
  {
    name: "celebrations",
    rows: celebrations,
    getKey: (row) => row.name,
    schema: withMonthDay({ name: text, shortName: text, rank: text }),
  },
  {
    name: "name days",
    rows: nameDays,
    getKey: (row) => `${row.firstName}:${row.month}-${row.day}`,
    schema: withMonthDay({ firstName: text, isPrimary: boolean().required() }),
  },
  {
    name: "departments",
    rows: departments,
    getKey: (row) => row.code,
    schema: object({ name: text, region: text, prefecture: text, regionCapital: text }),
  },
  {
    name: "dialling codes",
    rows: dialCodes,
    getKey: (row) => row.iso2,
    schema: object({ countryFr: text, code: text.matches(/^\+\d{1,3}$/) }),
  },
  {
    name: "useful links",
    rows: usefulLinks,
    getKey: (row) => row.id,
    schema: object({
      group: text,
      label: text,
      phone: string().matches(/^\d+$/).nullable(),
      url: string()
        .matches(/^https:\/\//)
        .nullable(),
    }),
  },
];

describe.each(TABLES)("$name", ({ rows, getKey, schema }) => {
  test("every row matches the schema", () => {
    expect(rows.filter((row) => !schema.isValidSync(row, { strict: true }))).toEqual([]);
  });

  test("keys are unique", () => {
    expect(new Set(rows.map(getKey)).size).toBe(rows.length);
  });
});

test("there is a saint for each of the 366 days", () => {
  expect(saints).toHaveLength(366);
});

test("there are at least 60 feasts that are observed in every zone", () => {
  expect(feasts.filter((feast) => !feast.zones).length).toBeGreaterThanOrEqual(60);
});

test("each first name has exactly one primary date", () => {
  const entriesByName = [...groupBy(nameDays, (entry) => entry.firstName).values()];
  expect(
    entriesByName.filter((entries) => entries.filter((entry) => entry.isPrimary).length !== 1),
  ).toEqual([]);
});

test("each of the 101 departments has a school zone", () => {
  expect(departments.filter(({ code }) => findZoneByDepartment(code))).toHaveLength(101);
});

test("all 13 zones have school holidays", () => {
  expect(new Set(schoolHolidays.map((period) => period.zone)).size).toBe(13);
});

test("a published school period lasts from 1 to 70 days", () => {
  const lengths = schoolHolidays
    .filter(({ end }) => end !== null)
    .map(({ start, end }) => countDaysBetween(start, end));
  expect(lengths.filter((length) => length < 1 || length > 70)).toEqual([]);
});

test("only Polynésie's two summers of 2025 overlap", () => {
  const overlappingPeriods = schoolHolidays.filter((period, index) => {
    const previous = schoolHolidays[index - 1];
    return previous?.zone === period.zone && period.start < (previous.end ?? previous.start);
  });
  expect(overlappingPeriods.map(({ id }) => id)).toEqual([
    "polynesie-francaise:2024-2025:grandes-vacances-2nd-degre",
  ]);
});
