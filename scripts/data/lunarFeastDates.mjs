import { writeTable } from "./writeTable.mjs";

const MILLISECONDS_PER_DAY = 86_400_000;
const SATURDAY = 6;

// Keys are "<month> <day>" as Intl formats them. A leap year names its second Adar "Adar II".
const CALENDARS = [
  {
    options: { calendar: "hebrew", month: "long" },
    feastIds: {
      "Tishri 1": "rosh-hashanah",
      "Tishri 10": "yom-kippur",
      "Tishri 15": "sukkot",
      "Tishri 22": "shemini-atzeret",
      "Tishri 23": "simchat-torah",
      "Kislev 25": "hanukkah",
      "Shevat 15": "tu-bishvat",
      "Adar 14": "purim",
      "Adar II 14": "purim",
      "Nisan 15": "passover",
      "Iyar 18": "lag-baomer",
      "Sivan 6": "shavuot",
      "Av 9": "tisha-beav",
    },
  },
  {
    options: { calendar: "islamic-umalqura", month: "numeric" },
    feastIds: {
      "1 1": "islamic-new-year",
      "1 10": "ashura",
      "3 12": "mawlid",
      "7 27": "isra-miraj",
      "9 1": "ramadan-start",
      "9 27": "laylat-al-qadr",
      "10 1": "eid-al-fitr",
      "12 9": "day-of-arafah",
      "12 10": "eid-al-adha",
    },
  },
];

export function generateLunarFeastDates() {
  const datesByFeastId = new Map();
  for (const { options, feastIds } of CALENDARS) {
    const formatter = new Intl.DateTimeFormat("en", {
      ...options,
      day: "numeric",
      timeZone: "UTC",
    });
    for (
      let time = Date.UTC(2000, 0, 1);
      time < Date.UTC(2101, 0, 1);
      time += MILLISECONDS_PER_DAY
    ) {
      const parts = Object.fromEntries(
        formatter.formatToParts(time).map(({ type, value }) => [type, value]),
      );
      const feastId = feastIds[`${parts.month} ${parts.day}`];
      if (!feastId) continue;
      const isPostponed = feastId === "tisha-beav" && new Date(time).getUTCDay() === SATURDAY;
      const date = new Date(isPostponed ? time + MILLISECONDS_PER_DAY : time)
        .toISOString()
        .slice(0, 10);
      datesByFeastId.set(feastId, [...(datesByFeastId.get(feastId) ?? []), date]);
    }
  }
  const rows = [...datesByFeastId].map(([feastId, dates]) => ({ feastId, dates }));
  writeTable("features/feasts/data/lunarFeastDates.json", rows);
}
