import { number, object, string } from "yup";
import { isValidMonthDay } from "../../../shared/lib/civilDate";
import { formatMonthDay } from "../../../shared/lib/frenchDates";
import { getInitials } from "../../../shared/lib/initials";
import { listEntriesOfName, normalizeFirstName } from "./nameMatching";

export const MAX_NAME_LENGTH = 50;
export const NAME_LIMIT_MESSAGE = `Le prénom est limité à ${MAX_NAME_LENGTH} caractères.`;

export const customNameDaySchema = object({
  id: string().required(),
  firstName: string().required(),
  normalized: string().required(),
  month: number().required(),
  day: number().required(),
  source: string().oneOf(["user"]).required(),
}).test("month-day", "month and day must be a calendar day", (entry) => isValidMonthDay(entry));

export function createCustomNameDay({ firstName, month, day }) {
  const cleanName = firstName.replace(/\s+/g, " ").trim();
  const normalized = normalizeFirstName(cleanName);
  return {
    id: `${month}-${day}:${normalized}`,
    firstName: cleanName,
    normalized,
    month,
    day,
    source: "user",
  };
}

/** Returns the message that explains why `entry` cannot be added, or null. */
export function findCustomNameError(entry, customNameDays) {
  if (entry.firstName === "") return "Saisissez un prénom.";
  if (entry.firstName.length > MAX_NAME_LENGTH) return NAME_LIMIT_MESSAGE;
  if (getInitials(entry.firstName) === "?") return "Un prénom contient au moins une lettre.";

  const duplicate = listEntriesOfName(entry.normalized, customNameDays).find(
    ({ month, day }) => month === entry.month && day === entry.day,
  );
  return duplicate
    ? `Le prénom ${duplicate.firstName} est déjà fêté le ${formatMonthDay(entry)}.`
    : null;
}
