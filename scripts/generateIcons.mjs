// Renders the app icons and the splash image from assets/mascot.svg.
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { launchChromium } from "./preview/previewBrowser.mjs";

const ASSETS_URL = new URL("../assets/", import.meta.url);
const mascot = readFileSync(new URL("mascot.svg", ASSETS_URL), "utf8");
const mascotShapes = mascot.replace(/<\/?svg[^>]*>/g, "");
const shapesWithoutShadow = mascotShapes.replace(/<ellipse[^>]*fill-opacity[^>]*>/, "");

// Android tints these by their alpha channel, so the eyes and the beak are cut out of one colour.
const maskShapes = shapesWithoutShadow
  .replace(/fill="#(FFFFFF|FFB629)"/g, 'fill="black"')
  .replace(/(fill|stroke)="#\w{6}"/g, '$1="white"');
const silhouette = `<mask id="mascot">${maskShapes}</mask><rect width="200" height="200" fill="white" mask="url(#mascot)"/>`;

// An adaptive icon keeps its subject inside the central two thirds.
const IMAGES = [
  { fileName: "icon.png", size: 1024, scale: 0.86, shapes: mascotShapes, background: "#FFF0D4" },
  { fileName: "adaptive-icon.png", size: 1024, scale: 0.56, shapes: shapesWithoutShadow },
  { fileName: "monochrome-icon.png", size: 1024, scale: 0.56, shapes: silhouette },
  { fileName: "notification-icon.png", size: 96, scale: 1.08, shapes: silhouette },
  { fileName: "../../dev/public/favicon.ico", size: 64, scale: 1.08, shapes: shapesWithoutShadow },
  { fileName: "splash-icon.png", size: 1024, scale: 0.72, shapes: mascotShapes },
];

const browser = await launchChromium();
for (const { fileName, size, scale, shapes, background } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0; background: ${background ?? "transparent"}">
    <svg viewBox="0 0 200 200" style="display: block"><g transform="translate(100 100) scale(${scale}) translate(-110 -105)">${shapes}</g></svg>`);
  await page.screenshot({
    path: fileURLToPath(new URL(`images/${fileName}`, ASSETS_URL)),
    type: "png",
    omitBackground: !background,
  });
}
await browser.close();
