import { addDays, parseIsoDate } from "../../../shared/lib/civilDate";
import { groupBy } from "../../../shared/lib/collections";
import { listDates } from "../../../shared/lib/dateRanges";
import celebrations from "../data/celebrations.json";
import saints from "../data/saints.json";

function getDayKey({ month, day }) {
  return month * 100 + day;
}

const SAINTS_BY_DAY = new Map(saints.map((saint) => [getDayKey(saint), saint]));
const CELEBRATIONS_BY_DAY = groupBy(celebrations, getDayKey);

/** "Sainte Geneviève": the entry that French calendars print on a `{ month, day }`. */
export function getSaintTitle(monthDay) {
  const { title, name } = SAINTS_BY_DAY.get(getDayKey(monthDay));
  return title ? `${title} ${name}` : name;
}

/** Returns the first names printed on a `{ month, day }`: none when the day prints a feast. */
export function listSaintFirstNames(monthDay) {
  const { title, name } = SAINTS_BY_DAY.get(getDayKey(monthDay));
  return title ? name.split(" et ").map((fullName) => fullName.split(" ")[0]) : [];
}

/** Returns the Roman Catholic celebrations in France, `[{ name, rank, isPrintedSaint }]`. */
export function listCelebrations(monthDay) {
  return CELEBRATIONS_BY_DAY.get(getDayKey(monthDay)) ?? [];
}

/** One line per celebration; the printed saint's own line is only its rank. */
function describeCelebrations(monthDay) {
  const dayCelebrations = listCelebrations(monthDay);
  const ownLines = dayCelebrations
    .filter(({ isPrintedSaint }) => isPrintedSaint)
    .map(({ rank }) => rank);
  const otherLines = dayCelebrations
    .filter(({ isPrintedSaint }) => !isPrintedSaint)
    .map(({ shortName, rank }) => `${shortName} · ${rank}`);
  return [...ownLines, ...otherLines].join("\n");
}

export function listSaintItems(range) {
  return listDates(range).map((date) => {
    const monthDay = parseIsoDate(date);
    const subtitle = describeCelebrations(monthDay);
    return {
      key: `saint:${date}`,
      kind: "saint",
      title: getSaintTitle(monthDay),
      subtitle,
      description: subtitle,
      startDate: date,
      endDate: addDays(date, 1),
      sourceId: date,
    };
  });
}
