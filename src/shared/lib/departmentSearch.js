import departments from "../data/departments.json";
import { createSearchIndex } from "./searchIndex";
import { normalizeSearchText } from "./textNormalization";

const searchByText = createSearchIndex(
  departments,
  ({ name, prefecture, region }) => `${name} ${prefecture} ${region}`,
);
const searchByOwnName = createSearchIndex(
  departments,
  ({ name, prefecture }) => `${name} ${prefecture}`,
);

/**
 * Returns the department code that `query` spells ("1", "2a", the postcode "44000"), or null for
 * text.
 */
export function parseDepartmentCode(query) {
  const text = query.replace(/\s/g, "").toUpperCase();
  if (!/^(\d+|2[AB])$/.test(text)) return null;
  if (text.length !== 5) return text.padStart(2, "0");
  if (text.startsWith("20")) return text < "20200" ? "2A" : "2B";
  return text.slice(0, text >= "97000" ? 3 : 2);
}

function searchByCode(code, query) {
  // Corsica was department 20 until it was split.
  const prefix = code === "20" ? /^2[AB]/ : new RegExp(`^${query.replace(/\s/g, "")}`, "i");
  return [
    ...departments.filter((department) => department.code === code),
    ...departments.filter((department) => department.code !== code && prefix.test(department.code)),
  ];
}

/** Returns the matching departments: an exact number or name first, a match on the region last. */
export function searchDepartments(query) {
  const code = parseDepartmentCode(query);
  if (code !== null) return searchByCode(code, query);

  const normalizedQuery = normalizeSearchText(query);
  const ownMatches = searchByOwnName(query);
  const exactMatches = ownMatches.filter(({ name }) => name.length === normalizedQuery.length);
  return [...new Set([...exactMatches, ...ownMatches, ...searchByText(query)])];
}
