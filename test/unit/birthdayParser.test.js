import * as fc from "fast-check";
import { parseBirthday } from "../../src/shared/lib/birthdayParser";
import { addDays, isValidMonthDay, parseIsoDate } from "../../src/shared/lib/civilDate";
import { formatDate } from "../../src/shared/lib/frenchDates";
import { PROPERTY_OPTIONS } from "../support/propertyOptions";

test.each([
  ["19900512", 12, 5, 1990],
  ["1990-05-12T00:00:00Z", 12, 5, 1990],
  ["1990-05-12 00:00:00.000", 12, 5, 1990],
  ["--0512", 12, 5, null],
  ["--11-18", 18, 11, null],
  ["--02-29", 29, 2, null],
  ["25/12/1990", 25, 12, 1990],
  ["12-05-1990", 12, 5, 1990],
  [" 12 / 5 / 1990 ", 12, 5, 1990],
  ["12/25/1990", 25, 12, 1990],
  ["12/05/90", 12, 5, null],
  ["1er Août 1985", 1, 8, 1985],
  ["3 janv. 1980", 3, 1, 1980],
  ["1604-07-09", 9, 7, null],
  ["0000-07-09", 9, 7, null],
  ["1990-02-29", 29, 2, null],
])("reads %j", (text, day, month, year) => {
  expect(parseBirthday(text)).toEqual({ day, month, year });
});

test.each(["vers Noël", "", "1990", "1990-13-01", "31/04/1990", "12 jui 1990", "642470400000"])(
  "rejects %j",
  (text) => {
    expect(parseBirthday(text)).toBeNull();
  },
);

test("every spelling of a date gives that date", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 45_000 }), (dayCount) => {
      const date = addDays("1900-01-01", dayCount);
      const { year, month, day } = parseIsoDate(date);
      const spellings = [
        date,
        date.replace(/-/g, ""),
        `${day}/${month}/${year}`,
        `${day}.${month}.${year}`,
        formatDate(date, { withWeekday: true, withYear: true }),
      ];
      for (const text of spellings) expect(parseBirthday(text)).toEqual({ year, month, day });
    }),
    PROPERTY_OPTIONS,
  );
});

test("any text gives null or a real calendar day", () => {
  const dateLikeText = fc.string({ unit: fc.constantFrom(..."0011223-/. T"), maxLength: 12 });
  fc.assert(
    fc.property(fc.oneof(dateLikeText, fc.string({ unit: "binary" })), (text) => {
      const birthday = parseBirthday(text);
      expect(birthday === null || isValidMonthDay(birthday)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
