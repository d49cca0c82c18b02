// Checks the output of `npm run build:native`.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import { test } from "node:test";

const MAX_BUNDLE_BYTES = 5_500_000;
const { fileMetadata } = JSON.parse(readFileSync("dist/metadata.json", "utf8"));

for (const platform of ["ios", "android"]) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;

  test(`the ${platform} bundle has no development module`, () => {
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
    const projectSources = sources.filter((source) => !source.includes("node_modules"));
    assert.ok(projectSources.includes("/src/app/App.jsx"));
    assert.deepEqual(
      projectSources.filter((source) => /^\/(dev|test|scripts|benchmarks)\//.test(source)),
      [],
    );
  });

  test(`the ${platform} bundle is at most 5.5 MB`, () => {
    const { size } = statSync(bundlePath);
    assert.ok(
      size <= MAX_BUNDLE_BYTES,
      `size must be at most ${MAX_BUNDLE_BYTES}, received ${size}`,
    );
  });
}
