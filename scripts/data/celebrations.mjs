import { createRequire } from "node:module";
import { replaceApostrophes, writeTable } from "./writeTable.mjs";

const require = createRequire(import.meta.url);
const { France_Fr } = require("@romcal/calendar.france");
const { Romcal } = require("romcal");
const saints = require("../../src/features/saints/data/saints.json");

const RANK_LABELS = {
  SOLEMNITY: "Solennité",
  FEAST: "Fête",
  MEMORIAL: "Mémoire",
  OPTIONAL_MEMORIAL: "Mémoire facultative",
};

// romcal computes these dates with functions, because an impeded solemnity is transferred.
const FIXED_DATES = {
  mary_mother_of_god: { month: 1, date: 1 },
  presentation_of_the_lord: { month: 2, date: 2 },
  annunciation_of_the_lord: { month: 3, date: 25 },
  nativity_of_john_the_baptist: { month: 6, date: 24 },
  peter_and_paul_apostles: { month: 6, date: 29 },
  transfiguration_of_the_lord: { month: 8, date: 6 },
  assumption_of_the_blessed_virgin_mary: { month: 8, date: 15 },
  exaltation_of_the_holy_cross: { month: 9, date: 14 },
  all_saints: { month: 11, date: 1 },
  immaculate_conception_of_the_blessed_virgin_mary: { month: 12, date: 8 },
  nativity_of_the_lord: { month: 12, date: 25 },
};

const LABEL_CORRECTIONS = [
  // Several of the years of death are wrong, so none is kept.
  [/,? \(†[^)]*\)/g, ""],
  ["Saint Teresa of Calcutta, Virgin", "Sainte Teresa de Calcutta, vierge"],
  ["Gabriel and Raphaël", "Gabriel et Raphaël"],
  ["ses douze compagnons", "ses compagnons"],
  ["Carmélite, martyr ", "Carmélite, martyre "],
  ["Naziance", "Nazianze"],
  ["Ecosse", "Écosse"],
  ["Ephrem", "Éphrem"],
  ["vierge Marie", "Vierge Marie"],
  [/^martyre/, "Martyre"],
  [/ (de|et) Saint(e?) /g, " $1 saint$2 "],
  [
    /(?<=, |et |prêtre |religieux )(Éducateur|Moniale|Moine|Époux|Confesseur|Artisan|Jésuite|Patriarche|Maronite|Carmélite|Capucin|Visitandine|Dominicain|Mère de saint)|Basilien|Missionnaire/g,
    (word) => word.toLowerCase(),
  ],
];

// The printed calendar and the liturgy name these celebrations differently.
const SAME_CELEBRATION_DATES = ["3-17", "6-24", "9-14", "11-1", "12-25"];

function correctLabel(label) {
  return replaceApostrophes(
    LABEL_CORRECTIONS.reduce(
      (text, [pattern, replacement]) => text.replace(pattern, replacement),
      label,
    ),
  );
}

/**
 * Drops the offices and titles, keeping every person: "Saint Pothin, sainte Blandine et leurs
 * compagnons".
 */
function shortenLabel(label) {
  const [firstPart, ...otherParts] = label.split(", ");
  const personParts = otherParts.filter((part) =>
    /^(et |Sainte? |Marie |Gabriel |Isaac )/.test(part),
  );
  return [firstPart, ...personParts]
    .join(", ")
    .replaceAll(", et ", " et ")
    .replace(", Saint", ", saint");
}

function namesPrintedSaint(name, month, day) {
  const saint = saints.find((candidate) => candidate.month === month && candidate.day === day);
  const simplifyText = (text) => text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
  const [firstWord] = simplifyText(saint.name).split(" ");
  return (
    simplifyText(name).includes(firstWord) || SAME_CELEBRATION_DATES.includes(`${month}-${day}`)
  );
}

export async function generateCelebrations() {
  const definitions = await new Romcal({ localizedCalendar: France_Fr }).getAllDefinitions();
  const rows = Object.values(definitions)
    .flat()
    .map((definition) => ({ definition, ...(FIXED_DATES[definition.id] ?? definition.dateDef) }))
    .filter(({ definition, month, date }) => month && date && RANK_LABELS[definition.rank])
    .map(({ definition, month, date: day }) => {
      const name = correctLabel(definition.name);
      // All Souls ranks with the solemnities without being one.
      const rank = month === 11 && day === 2 ? "Commémoration" : RANK_LABELS[definition.rank];
      return {
        month,
        day,
        name,
        shortName: shortenLabel(name),
        rank,
        isPrintedSaint: namesPrintedSaint(name, month, day),
      };
    })
    .sort((left, right) => left.month - right.month || left.day - right.day);
  writeTable("features/saints/data/celebrations.json", rows);
}
