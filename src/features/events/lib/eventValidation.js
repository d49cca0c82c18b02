import { date, object, string, ValidationError } from "yup";
import { getLocalDate, MAX_YEAR, MIN_YEAR } from "../../../shared/lib/civilDate";
import { formatNumber } from "../../../shared/lib/frenchText";

/** Longer text that came from another app stays valid as long as it does not grow. */
function createTextSchema(field, maxLength, subject) {
  return string()
    .trim()
    .test(
      "max-length",
      ({ value }) =>
        `${subject} à ${formatNumber(maxLength)} caractères (${formatNumber(value.length)} saisis).`,
      (text, { options }) =>
        text.length <= Math.max(maxLength, options.context.initialDraft[field].length),
    );
}

const instantSchema = date().test(
  "covered-year",
  `Choisissez une date entre ${MIN_YEAR} et ${MAX_YEAR}.`,
  (instant) => instant.getFullYear() >= MIN_YEAR && instant.getFullYear() <= MAX_YEAR,
);

const draftSchema = object({
  title: createTextSchema("title", 200, "Le titre est limité").required("Saisissez un titre."),
  location: createTextSchema("location", 500, "Le lieu est limité"),
  notes: createTextSchema("notes", 10_000, "Les notes sont limitées"),
  start: instantSchema,
  end: instantSchema.test(
    "after-start",
    "La fin ne peut pas précéder le début.",
    (end, { parent }) =>
      parent.allDay ? getLocalDate(end) >= getLocalDate(parent.start) : end >= parent.start,
  ),
});

/** Returns a message for each invalid field of `draft`, by field name. */
export function validateDraft(draft, initialDraft) {
  try {
    draftSchema.validateSync(draft, { abortEarly: false, context: { initialDraft } });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}
