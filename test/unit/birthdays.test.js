import {
  listBirthdayItems,
  listNextBirthdayItems,
} from "../../src/features/birthdays/lib/birthdayItems";
import {
  getNextBirthday,
  isMilestoneAge,
} from "../../src/features/birthdays/lib/birthdayOccurrences";
import { listBirthdayPeople } from "../../src/features/birthdays/lib/birthdayPeople";
import {
  findReferencedPerson,
  getPersonReference,
} from "../../src/features/birthdays/lib/personReferences";
import { getYearRange } from "../../src/shared/lib/dateRanges";
import { buildContact } from "../fakes/fakeContactStore";

function listPeople(...contacts) {
  return listBirthdayPeople(contacts, 2027);
}

test.each([
  [{ day: 12, month: 5, year: 1990 }, "2027-05-12", "2027-05-12", 37],
  [{ day: 12, month: 5, year: 1990 }, "2027-05-13", "2028-05-12", 38],
  [{ day: 18, month: 11 }, "2027-05-13", "2027-11-18", null],
  [{ day: 9, month: 7, year: 1604 }, "2027-05-13", "2027-07-09", null],
  [{ day: 9, month: 1, year: 2028 }, "2027-05-13", "2028-01-09", null],
  [{ day: 9, month: 7, year: 2027 }, "2027-05-13", "2027-07-09", null],
  [{ day: 29, month: 2, year: 2000 }, "2027-01-10", "2027-02-28", 27],
  [{ day: 29, month: 2, year: 2000 }, "2027-03-01", "2028-02-29", 28],
])("%j from %s is next on %s, at age %s", (birthday, today, date, age) => {
  expect(getNextBirthday(birthday, today)).toEqual({ date, age });
});

test("18 and multiples of ten are milestones", () => {
  expect([null, 1, 10, 18, 25, 70].filter(isMilestoneAge)).toEqual([10, 18, 70]);
});

test("the same name words in another order are one person", () => {
  expect(
    listPeople(buildContact("Léa Martin", "1992-04-08"), buildContact("MARTIN Lea", "1992-04-08")),
  ).toMatchObject([{ contactIds: ["Léa Martin", "MARTIN Lea"] }]);
});

test("a merged person takes the known year", () => {
  expect(
    listPeople(buildContact("Léa Martin", "--04-08"), buildContact("Martin Léa", "1992-04-08")),
  ).toMatchObject([{ birthday: { year: 1992 } }]);
});

test("namesakes with conflicting years stay two people", () => {
  expect(
    listPeople(buildContact("Léa Martin", "1992-04-08"), buildContact("Martin Léa", "1962-04-08")),
  ).toHaveLength(2);
});

test("no birthday precedes the birth", () => {
  expect(
    listBirthdayItems(getYearRange(2019), listPeople(buildContact("Inès", "2020-06-03"))),
  ).toEqual([]);
});

test.each(["2027-02-28", "2027-03-01", "2028-02-28", "2028-02-29", "2028-03-01"])(
  "each person is listed once from %s",
  (today) => {
    const people = listPeople(
      buildContact("A", "--02-28"),
      buildContact("B", "--02-29"),
      buildContact("C", "--03-01"),
    );
    expect(
      listNextBirthdayItems(people, today)
        .map(({ title }) => title)
        .sort(),
    ).toEqual(["A", "B", "C"]);
  },
);

describe("a stored reference", () => {
  const reference = getPersonReference(
    listPeople(buildContact("Léa Martin", "1992-04-08", { id: "7" }))[0],
  );

  test.each([
    ["a new id", buildContact("Léa Martin", "1992-04-08", { id: "99" })],
    ["a new last name", buildContact("Léa Durand", "1992-04-08", { id: "7" })],
    ["a corrected date", buildContact("Léa Martin", "1992-04-18", { id: "7" })],
  ])("follows the person after %s", (_change, contact) => {
    expect(findReferencedPerson(listPeople(contact), reference).displayName).toBe(
      contact.displayName,
    );
  });

  test("does not follow a reused id to a twin", () => {
    expect(
      findReferencedPerson(
        listPeople(buildContact("Hugo Martin", "1992-04-08", { id: "7" })),
        reference,
      ),
    ).toBeNull();
  });
});
