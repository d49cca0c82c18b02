// Usage: node scripts/captureScreenshots.mjs [pattern of scene names]
import { fileURLToPath } from "node:url";
import pLimit from "p-limit";
import { createPageActions } from "./preview/pageActions.mjs";
import { startPreview } from "./preview/previewBrowser.mjs";
import { SCENES } from "./preview/scenes.mjs";

const OUTPUT_DIRECTORY = fileURLToPath(new URL("../screenshots", import.meta.url));
const VIEWPORTS = [
  { width: 390, height: 780 },
  { width: 320, height: 600 },
];
const SETTLE_MS = 600;
const STEP_TIMEOUT_MS = 15_000;

async function captureScene(preview, { name, steps, parameters }, viewport) {
  const { page, errors } = await preview.openPage(parameters, { viewport, deviceScaleFactor: 2 });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const actions = createPageActions(page);
  try {
    await page.getByRole("button").first().waitFor();
    for (const step of steps) {
      await (typeof step === "string" ? actions.press(step) : step(actions));
    }
    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}-${viewport.width}.png`,
      });
    }
  } catch (error) {
    errors.push(error.message);
  }
  await page.close();
  return errors.map((message) => `${name} at ${viewport.width}: ${message}`);
}

const namePattern = new RegExp(process.argv[2] ?? "");
const scenes = SCENES.filter(({ name }) => namePattern.test(name));
const preview = await startPreview();
const enqueue = pLimit(4);
const captures = scenes.flatMap((scene) =>
  VIEWPORTS.map((viewport) => enqueue(() => captureScene(preview, scene, viewport))),
);
const errors = (await Promise.all(captures)).flat();
await preview.close();

console.log(`${scenes.length} scenes captured in ${OUTPUT_DIRECTORY}`);
errors.forEach((message) => console.error(message));
process.exitCode = errors.length > 0 ? 1 : 0;
