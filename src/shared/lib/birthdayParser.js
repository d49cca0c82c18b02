import { getDaysInMonth, isValidMonthDay } from "./civilDate";
import { MONTH_NAMES } from "./frenchDates";
import { normalizeSearchText } from "./textNormalization";

export const MIN_BIRTH_YEAR = 1900;
const TIME_SUFFIX = /[T ]\d{1,2}:\d{2}.*$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})(?:T\d{6}Z?)?$/;
const YEARLESS_PATTERN = /^--(\d{1,2})-?(\d{2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/. ](\d{1,2})(?:[-/. ](\d{4}|\d{2}))?$/;
const MONTH_NAME_PATTERN = /^(?:[a-z]+ )?(\d{1,2})(?:er)? ([a-z]{3,})(?: (\d{4}))?$/;
const NORMALIZED_MONTH_NAMES = MONTH_NAMES.map(normalizeSearchText);

/**
 * Returns `{ day, month, year }`, or null for an impossible day. A placeholder year becomes null.
 */
export function createBirthday(year, month, day) {
  if (!isValidMonthDay({ month, day })) return null;
  const isRealYear = year >= MIN_BIRTH_YEAR && day <= getDaysInMonth(year, month);
  return { day, month, year: isRealYear ? year : null };
}

function parseMonthNameDate(text) {
  const match = normalizeSearchText(text).match(MONTH_NAME_PATTERN);
  if (!match) return null;
  const monthNames = NORMALIZED_MONTH_NAMES.filter((name) => name.startsWith(match[2]));
  if (monthNames.length !== 1) return null;
  return createBirthday(
    Number(match[3]),
    NORMALIZED_MONTH_NAMES.indexOf(monthNames[0]) + 1,
    Number(match[1]),
  );
}

/**
 * Parses a birthday as address books store it, or returns null. Numeric dates are day first, as in
 * France, unless only month first is possible. A two-digit year has no century and is dropped.
 */
export function parseBirthday(rawText) {
  const text = rawText
    .replace(/\s+/g, " ")
    .replace(/ ?([-/.]) ?/g, "$1")
    .trim()
    .replace(TIME_SUFFIX, "");

  const yearFirstMatch = text.match(YEAR_FIRST_PATTERN) ?? text.match(COMPACT_PATTERN);
  if (yearFirstMatch) return createBirthday(...yearFirstMatch.slice(1).map(Number));

  const yearlessMatch = text.match(YEARLESS_PATTERN);
  if (yearlessMatch) {
    return createBirthday(null, Number(yearlessMatch[1]), Number(yearlessMatch[2]));
  }

  const yearLastMatch = text.match(YEAR_LAST_PATTERN);
  if (yearLastMatch) {
    const [first, second, year] = yearLastMatch.slice(1).map(Number);
    return createBirthday(year, second, first) ?? createBirthday(year, first, second);
  }
  return parseMonthNameDate(text);
}
