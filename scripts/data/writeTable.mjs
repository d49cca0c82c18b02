import { writeFileSync } from "node:fs";

/** Writes `rows` as a JSON array, one row a line, at `relativePath` under src/. */
export function writeTable(relativePath, rows) {
  const lines = rows.map((row) => `  ${JSON.stringify(row)}`);
  writeFileSync(
    new URL(`../../src/${relativePath}`, import.meta.url),
    `[\n${lines.join(",\n")}\n]\n`,
  );
  console.log(`${relativePath}: ${rows.length} rows`);
}

export function replaceApostrophes(text) {
  return text.replaceAll("'", "’");
}
