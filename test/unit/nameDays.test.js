import {
  createCustomNameDay,
  findCustomNameError,
} from "../../src/features/nameDays/lib/customNameValidation";
import {
  listNameDayItems,
  listPersonalExportItems,
  matchContacts,
} from "../../src/features/nameDays/lib/nameDayCalendar";
import { findNameDays } from "../../src/features/nameDays/lib/nameMatching";
import { listSaintItems } from "../../src/features/saints/lib/saintDays";
import { getDayRange, getYearRange } from "../../src/shared/lib/dateRanges";
import { buildContact } from "../fakes/fakeContactStore";

function listItemTitles(contacts) {
  return listNameDayItems(getYearRange(2027), matchContacts(contacts, [])).map(
    ({ title }) => title,
  );
}

test.each([
  ["Jean", [[12, 27]]],
  [
    "Jean-Baptiste",
    [
      [12, 27],
      [6, 24],
    ],
  ],
  [
    "jean baptiste",
    [
      [12, 27],
      [6, 24],
    ],
  ],
  ["Marie", [[8, 15]]],
  ["Lætitia", [[8, 18]]],
  [" HUGO❤️", [[4, 1]]],
  ["Xqz", []],
  ["", []],
])("%j is celebrated on %j", (firstName, monthDays) => {
  expect(findNameDays(firstName, [])).toEqual(monthDays.map(([month, day]) => ({ month, day })));
});

test("a custom entry replaces the table's date", () => {
  expect(findNameDays("maelys", [{ firstName: "Maëlys", month: 8, day: 13 }])).toEqual([
    { month: 8, day: 13 },
  ]);
});

test("a hyphenated custom name does not match its first part", () => {
  expect(findNameDays("Marie", [{ firstName: "Marie-Lou", month: 3, day: 3 }])).toEqual([
    { month: 8, day: 15 },
  ]);
});

test("a company has no name day", () => {
  expect(listItemTitles([buildContact("Hugo Boss", null, { isCompany: true })])).toEqual([]);
});

test("duplicate contacts are celebrated once", () => {
  expect(
    listItemTitles([
      buildContact("Hugo Rey"),
      buildContact("REY Hugo", null, { firstName: "Hugo" }),
    ]),
  ).toEqual(["Hugo Rey"]);
});

test("more than three people on one day are grouped", () => {
  const contacts = ["Rey", "Roy", "Ruiz", "Roux"].map((lastName) =>
    buildContact(`Hugo ${lastName}`),
  );
  expect(listItemTitles(contacts)).toEqual(["Hugo Rey, Hugo Roux et 2 autres"]);
});

test("a personal export has one event per first name", () => {
  const matches = matchContacts([buildContact("Hugo Rey"), buildContact("hugo Roy")], []);
  expect(listPersonalExportItems(getYearRange(2027), matches, [])).toMatchObject([
    { title: "Bonne fête Hugo", startDate: "2027-04-01" },
  ]);
});

test("a personal export contains no last name", () => {
  const matches = matchContacts([buildContact("Hugo Rey")], []);
  expect(JSON.stringify(listPersonalExportItems(getYearRange(2027), matches, []))).not.toContain(
    "Rey",
  );
});

test.each([
  ["  ", 4, 1, "Saisissez un prénom."],
  ["123", 4, 1, "Un prénom contient au moins une lettre."],
  ["a".repeat(51), 4, 1, "Le prénom est limité à 50 caractères."],
  [" HUGO ", 4, 1, "Le prénom Hugo est déjà fêté le 1er avril."],
  ["Jean", 6, 24, null],
])("the custom name %j on %i/%i gives the error %j", (firstName, month, day, expected) => {
  expect(findCustomNameError(createCustomNameDay({ firstName, month, day }), [])).toBe(expected);
});

test("the printed saint and the same liturgical celebration share one line", () => {
  expect(listSaintItems(getDayRange("2027-04-25"))).toMatchObject([
    { title: "Saint Marc", subtitle: "Fête" },
  ]);
});

test("a different liturgical celebration is added with its rank", () => {
  expect(listSaintItems(getDayRange("2027-05-30"))).toMatchObject([
    { title: "Saint Ferdinand", subtitle: "Sainte Jeanne d’Arc · Mémoire" },
  ]);
});
