import { createSearchIndex } from "../../../shared/lib/searchIndex";
import dialCodes from "../data/dialCodes.json";

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - "A".charCodeAt(0);
// Names that people type for a country listed under another.
const ALIASES = {
  US: "USA Amérique",
  GB: "Angleterre Écosse pays de Galles Grande-Bretagne",
  NL: "Hollande",
  CZ: "République tchèque",
  CD: "RDC République démocratique du Congo",
  PF: "Tahiti",
};

const searchByName = createSearchIndex(
  dialCodes,
  ({ countryFr, iso2 }) => `${countryFr} ${ALIASES[iso2] ?? ""}`,
);

export function getFlagEmoji(iso2) {
  return String.fromCodePoint(
    ...[...iso2].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}

/**
 * Returns the territories that `query` names, or that have its code: "+32", "0032", "32", or a
 * whole number.
 */
export function searchDialCodes(query) {
  const compactQuery = query.replace(/[\s().-]/g, "");
  if (!/^(\+\d*|\d+)$/.test(compactQuery)) return searchByName(query);

  // Calling codes are prefix-free, so at most one of them starts a number.
  const number = `+${compactQuery.replace(/^(\+|00?$|00)/, "")}`;
  const exactMatches = dialCodes.filter(({ code }) => number.startsWith(code));
  return exactMatches.length > 0
    ? exactMatches
    : dialCodes.filter(({ code }) => code.startsWith(number));
}
