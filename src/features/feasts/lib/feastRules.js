import {
  addDays,
  formatIsoDate,
  getDaysInMonth,
  getWeekday,
  getYear,
} from "../../../shared/lib/civilDate";
import lunarFeastDates from "../data/lunarFeastDates.json";
import { convertJulianDate, getOrthodoxEaster, getWesternEaster } from "./computus";

const SUNDAY = 7;

function getWeekdayOnOrBefore(date, weekday) {
  return addDays(date, -((getWeekday(date) - weekday + 7) % 7));
}

/** `ordinal` is 1 to 4, or "last". `weekday` is 1 for Monday to 7 for Sunday. */
function getNthWeekday(year, month, ordinal, weekday) {
  const latestDay = ordinal === "last" ? getDaysInMonth(year, month) : 7 * Number(ordinal);
  return getWeekdayOnOrBefore(formatIsoDate(year, month, latestDay), weekday);
}

/** The last Sunday of May, or the next Sunday when that one is Pentecost. */
function getMothersDay(year) {
  const lastSunday = getNthWeekday(year, 5, "last", SUNDAY);
  return lastSunday === addDays(getWesternEaster(year), 49) ? addDays(lastSunday, 7) : lastSunday;
}

/** 25 March, transferred out of Holy Week, the Easter octave and the Sundays of Lent. */
function getAnnunciation(year) {
  const date = `${year}-03-25`;
  const easter = getWesternEaster(year);
  if (date >= addDays(easter, -7)) return addDays(easter, 8);
  return getWeekday(date) === SUNDAY ? addDays(date, 1) : date;
}

/** Returns the start dates of `feast` in `year`. A Muslim feast can have two. */
export function listRuleDates(feast, year) {
  const [ruleType, ...parameters] = feast.rule.split(":");
  switch (ruleType) {
    case "fixed":
      return [`${year}-${parameters[0]}`];
    case "julian": {
      const [month, day] = parameters[0].split("-").map(Number);
      const dates = [year - 1, year].map((julianYear) => convertJulianDate(julianYear, month, day));
      return dates.filter((date) => getYear(date) === year);
    }
    case "easter":
      return [addDays(getWesternEaster(year), Number(parameters[0]))];
    case "orthodox-easter":
      return [addDays(getOrthodoxEaster(year), Number(parameters[0]))];
    case "nth-weekday":
      return [getNthWeekday(year, Number(parameters[0]), parameters[1], Number(parameters[2]))];
    case "mothers-day":
      return [getMothersDay(year)];
    case "annunciation":
      return [getAnnunciation(year)];
    case "advent":
      return [getWeekdayOnOrBefore(`${year}-12-03`, SUNDAY)];
    case "external":
      return lunarFeastDates
        .find(({ feastId }) => feastId === feast.id)
        .dates.filter((date) => date.startsWith(`${year}-`));
    default:
      throw new Error(`rule of feast ${feast.id} is unknown, received ${feast.rule}`);
  }
}
