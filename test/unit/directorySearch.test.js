import { getFlagEmoji, searchDialCodes } from "../../src/features/directory/lib/dialCodeSearch";
import { formatPhoneNumber, searchUsefulLinks } from "../../src/features/directory/lib/usefulLinks";
import { searchDepartments } from "../../src/shared/lib/departmentSearch";
import { searchZones } from "../../src/shared/lib/zoneSearch";

test.each([
  ["2a", "2A"],
  ["1", "01"],
  ["01", "01"],
  ["974", "974"],
  ["44 000", "44"],
  ["20200", "2B"],
  ["cote d or", "21"],
  ["COTE-D'OR", "21"],
  ["st etienne", "42"],
  ["loire", "42"],
  ["rhone", "69"],
  ["bretagne", "22"],
])("the first department for %j is %s", (query, expected) => {
  expect(searchDepartments(query)[0].code).toBe(expected);
});

test("the former number 20 finds both Corsican departments", () => {
  expect(searchDepartments("20").map(({ code }) => code)).toEqual(["2A", "2B"]);
});

test.each([
  ["44", ["b"]],
  ["1", ["a"]],
  ["creteil", ["c"]],
  ["Zone C", ["c"]],
  ["988", ["nouvelle-caledonie"]],
  ["st barthelemy", ["guadeloupe"]],
  ["xyz", []],
])("the zones for %j are %j", (query, expected) => {
  expect(searchZones(query).map(({ zone }) => zone.id)).toEqual(expected);
});

test.each(["+32", "0032", "32", "+ 32", "+32 2 555 12 12", "belgique"])(
  "%j finds Belgium only",
  (query) => {
    expect(searchDialCodes(query).map(({ iso2 }) => iso2)).toEqual(["BE"]);
  },
);

test("a country name matches without accents or hyphens", () => {
  expect(searchDialCodes("etats unis")[0].countryFr).toBe("États-Unis");
});

test("a shared code lists all of its territories", () => {
  expect(searchDialCodes("+1")).toHaveLength(25);
});

test("builds a flag from the country code", () => {
  expect(getFlagEmoji("FR")).toBe("🇫🇷");
});

test.each([
  ["0145425959", "01 45 42 59 59"],
  ["0800231313", "0 800 23 13 13"],
  ["116000", "116 000"],
  ["3114", "3114"],
])("%s is written %s", (phone, expected) => {
  expect(formatPhoneNumber(phone)).toBe(expected);
});

test("finds a useful number typed with spaces", () => {
  expect(searchUsefulLinks("116 000").map(({ label }) => label)).toEqual(["Enfants disparus"]);
});
