import zones from "../data/zones.json";

export const ZONES = zones;
export const MAINLAND_ZONE_IDS = ["a", "b", "c"];

export function getZoneName(zoneId) {
  return ZONES.find((zone) => zone.id === zoneId).name;
}

export function findZoneByDepartment(departmentCode) {
  return ZONES.find((zone) =>
    zone.academies.some((academy) => academy.departmentCodes.includes(departmentCode)),
  );
}
