import { formatIsoDate } from "../../../shared/lib/civilDate";
import { formatDate, formatMonthDay } from "../../../shared/lib/frenchDates";
import { formatCount } from "../../../shared/lib/frenchText";

export function formatAge(age) {
  return formatCount(age, "an");
}

/** "ses 36 ans", "son premier anniversaire" or "son anniversaire", after a form of « fêter ». */
export function formatCelebration(age) {
  if (age === null) return "son anniversaire";
  return age === 1 ? "son premier anniversaire" : `ses ${formatAge(age)}`;
}

export function formatBirth({ day, month, year }) {
  if (year === null) return `Anniversaire le ${formatMonthDay({ day, month })}`;
  return `Naissance le ${formatDate(formatIsoDate(year, month, day), { withWeekday: true, withYear: true })}`;
}

/** The prefilled SMS. It suits both « tu » and « vous ». */
export function formatGreeting({ firstName }) {
  return `Joyeux anniversaire${firstName ? ` ${firstName}` : ""}\u00a0! 🎂`;
}
