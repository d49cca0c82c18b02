import { MIN_BIRTH_YEAR } from "../../../shared/lib/birthdayParser";
import { getNextObservedDate, getYear } from "../../../shared/lib/civilDate";

/**
 * Returns `year` if it can be a birth year in `currentYear`, and null for a placeholder or a future
 * one.
 */
export function getKnownBirthYear(year, currentYear) {
  return year >= MIN_BIRTH_YEAR && year <= currentYear ? year : null;
}

/** Returns the age reached on the birthday in `year`, or null when it is unknown or 0. */
export function getAgeInYear(birthYear, year) {
  return birthYear !== null && year > birthYear ? year - birthYear : null;
}

/** Returns `{ date, age }` for the first birthday on or after `today`. */
export function getNextBirthday(birthday, today) {
  const date = getNextObservedDate(birthday, today);
  return {
    date,
    age: getAgeInYear(getKnownBirthYear(birthday.year, getYear(today)), getYear(date)),
  };
}

export function isMilestoneAge(age) {
  return age !== null && (age === 18 || age % 10 === 0);
}
