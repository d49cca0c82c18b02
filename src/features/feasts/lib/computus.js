import { addDays, formatIsoDate } from "../../../shared/lib/civilDate";

/** Converts a date of the Julian calendar into the Gregorian one. */
export function convertJulianDate(year, month, day) {
  // The gap grows on the Julian 29 February of a century year that is not a Gregorian leap year.
  const century = Math.floor((month <= 2 ? year - 1 : year) / 100);
  const gapDays = century - Math.floor(century / 4) - 2;
  return addDays(formatIsoDate(year, month, day), gapDays);
}

/** Gregorian computus (Meeus, Jones and Butcher). */
export function getWesternEaster(year) {
  const metonicYear = year % 19;
  const century = Math.floor(year / 100);
  const yearOfCentury = year % 100;
  const lunarCorrection = Math.floor((century - Math.floor((century + 8) / 25) + 1) / 3);
  const daysToFullMoon =
    (19 * metonicYear + century - Math.floor(century / 4) - lunarCorrection + 15) % 30;
  const daysToSunday =
    (32 +
      2 * (century % 4) +
      2 * Math.floor(yearOfCentury / 4) -
      daysToFullMoon -
      (yearOfCentury % 4)) %
    7;
  const weekCorrection = Math.floor((metonicYear + 11 * daysToFullMoon + 22 * daysToSunday) / 451);
  return addDays(`${year}-03-22`, daysToFullMoon + daysToSunday - 7 * weekCorrection);
}

/** Julian computus (Meeus), converted to the Gregorian calendar. */
export function getOrthodoxEaster(year) {
  const daysToFullMoon = (19 * (year % 19) + 15) % 30;
  const daysToSunday = (2 * (year % 4) + 4 * (year % 7) - daysToFullMoon + 34) % 7;
  return addDays(convertJulianDate(year, 3, 22), daysToFullMoon + daysToSunday);
}
