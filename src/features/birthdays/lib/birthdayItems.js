import { addDays, getYear } from "../../../shared/lib/civilDate";
import { listDates } from "../../../shared/lib/dateRanges";
import { getAgeInYear } from "./birthdayOccurrences";
import { listPeopleOnDate } from "./birthdayPeople";
import { formatAge } from "./birthdayTexts";

/** Returns the CalendarItems of the birthdays in `range`, in date order. None precedes a birth. */
export function listBirthdayItems(range, people) {
  if (people.length === 0) return [];
  return listDates(range).flatMap((date) => {
    const year = getYear(date);
    const endDate = addDays(date, 1);
    return listPeopleOnDate(people, date)
      .filter(({ birthday }) => birthday.year === null || birthday.year <= year)
      .map((person) => {
        const age = getAgeInYear(person.birthday.year, year);
        return {
          key: `birthday:${date}:${person.key}`,
          kind: "birthday",
          title: person.displayName,
          subtitle: age === null ? "Anniversaire" : `Anniversaire · ${formatAge(age)}`,
          startDate: date,
          endDate,
          sourceId: person.key,
          searchKey: person.nameKey,
          person,
          age,
        };
      });
  });
}

/** Returns each person's next birthday from `today`, in date order. */
export function listNextBirthdayItems(people, today) {
  // 366 days can hold the same birthday twice.
  const range = { startDate: today, endDate: addDays(today, 366) };
  const items = listBirthdayItems(range, people);
  const todayPeople = new Set(listPeopleOnDate(people, today));
  return items.filter((item) => item.startDate === today || !todayPeople.has(item.person));
}
