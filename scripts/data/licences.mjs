import { readdirSync, readFileSync } from "node:fs";
import { writeTable } from "./writeTable.mjs";

const ROOT_URL = new URL("../../", import.meta.url);
// Development dependencies whose data ships in the app.
const DATA_PACKAGES = ["romcal", "libphonenumber-js"];

function readText(relativePath) {
  return readFileSync(new URL(relativePath, ROOT_URL), "utf8");
}

function readPackageLicence(name) {
  const directory = `node_modules/${name}/`;
  const { license } = JSON.parse(readText(`${directory}package.json`));
  const fileName = readdirSync(new URL(directory, ROOT_URL)).find((candidate) =>
    /^licen[cs]e(\.(md|txt))?$/i.test(candidate),
  );
  return {
    name,
    licence: license,
    text: fileName ? readText(directory + fileName) : `${license} License`,
  };
}

function unwrapLines(text) {
  return text
    .replace(/\r/g, "")
    .replace(/(?<=\S) *\n *(?=\S)/g, " ")
    .trim();
}

export function generateLicences() {
  const packageNames = [
    ...Object.keys(JSON.parse(readText("package.json")).dependencies),
    ...DATA_PACKAGES,
  ];
  const entries = [
    { name: "Pretendard Std", licence: "OFL-1.1", text: readText("assets/fonts/LICENSE.txt") },
    ...packageNames.map(readPackageLicence),
  ];

  const rowsByText = new Map();
  for (const { name, licence, text } of entries) {
    const row = rowsByText.get(text) ?? { names: [], licence, text: unwrapLines(text) };
    rowsByText.set(text, { ...row, names: [...row.names, name] });
  }
  writeTable("features/settings/data/licences.json", [...rowsByText.values()]);
}
