import { parseDepartmentCode, searchDepartments } from "./departmentSearch";
import { formatList } from "./frenchText";
import { createSearchMatcher, normalizeSearchText } from "./textNormalization";
import { findZoneByDepartment, ZONES } from "./zones";

const MAX_REASONS = 3;

/**
 * Returns `[{ zone, reason }]` for the zones that `query` designates by department, academy or
 * name.
 */
export function searchZones(query) {
  const code = parseDepartmentCode(query);
  const departments = searchDepartments(query);
  const exactDepartments = departments.filter((department) => department.code === code);
  const matchesQuery = createSearchMatcher(query);
  const matchesText = (text) => matchesQuery(normalizeSearchText(text));

  const matches = [
    ...(exactDepartments.length > 0 ? exactDepartments : departments).map((department) => ({
      zone: findZoneByDepartment(department.code),
      reason: `${department.name} (${department.code})`,
    })),
    ...ZONES.flatMap((zone) =>
      [...zone.academies.map(({ name }) => name), ...(zone.otherTerritories ?? [])]
        .filter(matchesText)
        .map((reason) => ({ zone, reason })),
    ),
    ...ZONES.filter(
      (zone) =>
        zone === findZoneByDepartment(code) ||
        normalizeSearchText(zone.name) === normalizeSearchText(query),
    ).map((zone) => ({ zone })),
  ];

  return [...new Set(matches.map(({ zone }) => zone))].map((zone) => {
    const reasons = matches
      .filter((match) => match.zone === zone && match.reason)
      .map(({ reason }) => reason);
    return { zone, reason: formatList(reasons, MAX_REASONS) };
  });
}
