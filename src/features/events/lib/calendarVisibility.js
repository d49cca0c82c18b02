import { matchesCalendar, toCalendarReference } from "../../../shared/lib/calendarReferences";

/**
 * Two calendars of one account can share a title, so a title identifies one only when its id is
 * gone.
 */
function findChoice(calendar, calendars, choices) {
  const matchingChoices = choices.filter((choice) => matchesCalendar(choice, calendar));
  const isStale = (choice) =>
    !calendars.some(
      ({ id, accountName }) => id === choice.id && accountName === choice.accountName,
    );
  return (
    matchingChoices.find((choice) => choice.id === calendar.id) ?? matchingChoices.find(isStale)
  );
}

/**
 * The system's birthday calendar repeats our own birthdays, so it is off until the user chooses.
 */
export function isCalendarVisible(calendar, calendars, choices) {
  return findChoice(calendar, calendars, choices)?.isVisible ?? !calendar.isBirthdayCalendar;
}

/** Returns `choices` with that of `calendar` replaced. */
export function setCalendarVisibility(calendar, calendars, choices, isVisible) {
  const previousChoice = findChoice(calendar, calendars, choices);
  return [
    ...choices.filter((choice) => choice !== previousChoice),
    { ...toCalendarReference(calendar), isVisible },
  ];
}
