import { createRequire } from "node:module";
import { replaceApostrophes, writeTable } from "./writeTable.mjs";

const require = createRequire(import.meta.url);
const communes = require("@etalab/decoupage-administratif/data/communes.json");
const departments = require("@etalab/decoupage-administratif/data/departements.json");
const regions = require("@etalab/decoupage-administratif/data/regions.json");

function getCommuneName(code) {
  const commune = communes.find(
    (candidate) => candidate.code === code && candidate.type === "commune-actuelle",
  );
  return replaceApostrophes(commune.nom);
}

export function generateDepartments() {
  const rows = departments
    .filter((department) => department.zone !== "com")
    .map((department) => {
      const region = regions.find((candidate) => candidate.code === department.region);
      return {
        code: department.code,
        name: replaceApostrophes(department.nom),
        region: replaceApostrophes(region.nom),
        prefecture: getCommuneName(department.chefLieu),
        regionCapital: getCommuneName(region.chefLieu),
      };
    });
  writeTable("shared/data/departments.json", rows);
}
