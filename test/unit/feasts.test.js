import { allowsLongWeekend } from "../../src/features/feasts/lib/feastCatalog";
import { listFeastItems } from "../../src/features/feasts/lib/feastItems";
import { listFeastOccurrences } from "../../src/features/feasts/lib/feastOccurrences";
import { buildWikipediaUrl, isWikipediaUrl } from "../../src/features/feasts/lib/wikipedia";
import { getDayRange, getYearRange } from "../../src/shared/lib/dateRanges";

function listItems(range, filter) {
  return listFeastItems(range, { zone: "b", hiddenFeastIds: [], hiddenTraditions: [], ...filter });
}

function listPublicHolidayDates(year, filter) {
  return listItems(getYearRange(year), filter)
    .filter((item) => item.isPublicHoliday)
    .map((item) => item.startDate.slice(5));
}

test.each([
  ["easter", 2000, ["2000-04-23"]],
  ["easter", 2008, ["2008-03-23"]],
  ["easter", 2026, ["2026-04-05"]],
  ["easter", 2038, ["2038-04-25"]],
  ["easter", 2100, ["2100-03-28"]],
  ["whit-monday", 2026, ["2026-05-25"]],
  ["orthodox-easter", 2026, ["2026-04-12"]],
  ["orthodox-easter", 2027, ["2027-05-02"]],
  ["orthodox-easter", 2100, ["2100-05-02"]],
  ["orthodox-christmas", 2100, ["2100-01-07"]],
  ["dormition", 2027, ["2027-08-28"]],
  ["dormition", 2100, ["2100-08-29"]],
  ["mothers-day", 2027, ["2027-05-30"]],
  ["mothers-day", 2034, ["2034-06-04"]],
  ["fathers-day", 2027, ["2027-06-20"]],
  ["grandmothers-day", 2027, ["2027-03-07"]],
  ["summer-time", 2027, ["2027-03-28"]],
  ["winter-time", 2027, ["2027-10-31"]],
  ["advent", 2023, ["2023-12-03"]],
  ["advent", 2022, ["2022-11-27"]],
  ["annunciation", 2026, ["2026-03-25"]],
  ["annunciation", 2024, ["2024-04-08"]],
  ["annunciation", 2012, ["2012-03-26"]],
  ["purim", 2027, ["2027-03-23"]],
  ["tisha-beav", 2022, ["2022-08-07"]],
  ["yom-kippur", 2026, ["2026-09-21"]],
  ["eid-al-adha", 2027, ["2027-05-16"]],
  ["ramadan-start", 2030, ["2030-01-05", "2030-12-26"]],
  ["slavery-remembrance", 2005, []],
])("%s in %i falls on %j", (feastId, year, expected) => {
  expect(
    listFeastOccurrences(year)
      .filter((occurrence) => occurrence.feastId === feastId)
      .map(({ date }) => date),
  ).toEqual(expected);
});

test("2027 has 11 public holidays, with Whit Monday but not Pentecost", () => {
  expect(listPublicHolidayDates(2027)).toEqual([
    "01-01",
    "03-29",
    "05-01",
    "05-06",
    "05-08",
    "05-17",
    "07-14",
    "08-15",
    "11-01",
    "11-11",
    "12-25",
  ]);
});

test.each([
  ["martinique", ["05-22"]],
  ["la-reunion", ["12-20"]],
  ["polynesie-francaise", ["03-05", "03-26", "11-20"]],
  ["wallis-et-futuna", ["04-28", "06-29", "07-29"]],
])("%s adds the public holidays %j", (zone, expected) => {
  const nationalDates = listPublicHolidayDates(2027);
  expect(
    listPublicHolidayDates(2027, { zone }).filter((date) => !nationalDates.includes(date)),
  ).toEqual(expected);
});

test("an overseas feast is absent from other zones", () => {
  expect(listItems(getDayRange("2027-05-22"))).toEqual([]);
});

test("the Guadeloupe zone labels the day of Saint-Martin without making it a holiday", () => {
  expect(listItems(getDayRange("2027-05-28"), { zone: "guadeloupe" })).toMatchObject([
    { isPublicHoliday: false, subtitle: "Férié à Saint-Martin" },
  ]);
});

test("Good Friday carries the Alsace-Moselle note", () => {
  expect(listItems(getDayRange("2027-03-26"))).toMatchObject([
    { isPublicHoliday: false, subtitle: "Férié en Alsace-Moselle" },
  ]);
});

test("a feast that started in December is still listed in January", () => {
  expect(listItems(getDayRange("2028-01-01")).map(({ title }) => title)).toEqual([
    "Hanoucca",
    "Jour de l’an",
  ]);
});

test("hiding a tradition leaves its public holidays", () => {
  const items = listItems(
    { startDate: "2027-03-28", endDate: "2027-03-30" },
    { hiddenTraditions: ["catholic", "civil"] },
  );
  expect(items.map(({ title }) => title)).toEqual(["Lundi de Pâques"]);
});

test("only public holidays on a Tuesday or Thursday allow a long weekend", () => {
  expect(
    listItems(getYearRange(2026))
      .filter(allowsLongWeekend)
      .map((item) => item.startDate),
  ).toEqual(["2026-01-01", "2026-05-14", "2026-07-14"]);
});

test("encodes a title into the Wikipedia URL", () => {
  expect(buildWikipediaUrl("Fête du Travail?")).toBe(
    "https://fr.wikipedia.org/wiki/F%C3%AAte_du_Travail%3F",
  );
});

test.each([
  ["https://fr.m.wikipedia.org/wiki/Avent", true],
  ["http://fr.wikipedia.org/wiki/Avent", false],
  ["https://fr.wikipedia.org.example.com/", false],
  ["https://fr.wikipedia.org@example.com/", false],
  ["https://notwikipedia.org/", false],
])("%s is allowed in the web view: %s", (url, expected) => {
  expect(isWikipediaUrl(url)).toBe(expected);
});
