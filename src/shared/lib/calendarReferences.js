/** Returns the form in which `calendar` is stored in the preferences. */
export function toCalendarReference({ id, title, accountName }) {
  return { id, title, accountName };
}

/**
 * Returns whether `reference` designates `calendar`. Android reuses ids and a restore replaces
 * them, so the account must match, together with the id (renamed) or the title (new id).
 */
export function matchesCalendar(reference, calendar) {
  return (
    reference.accountName === calendar.accountName &&
    (reference.id === calendar.id || reference.title === calendar.title)
  );
}

/**
 * Returns the stored default calendar, else the system's, else the first writable one, else null.
 */
export function chooseDefaultCalendar(writableCalendars, reference) {
  const matches = reference
    ? writableCalendars.filter((calendar) => matchesCalendar(reference, calendar))
    : [];
  return (
    matches.find((calendar) => calendar.id === reference.id) ??
    matches[0] ??
    writableCalendars.find((calendar) => calendar.isPrimary) ??
    writableCalendars[0] ??
    null
  );
}
