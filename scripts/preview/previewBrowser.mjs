import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { chromium } from "playwright-core";
import sirv from "sirv";

const PREVIEW_DIRECTORY = fileURLToPath(new URL("../../dev/dist", import.meta.url));
const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromiumPath() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(", ")} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({ executablePath: findChromiumPath(), args: ["--disable-quic"] });
}

/**
 * Serves dev/dist on a loopback port, unless PREVIEW_URL names a running preview, and starts
 * Chromium.
 */
export async function startPreview() {
  const server = createServer(sirv(PREVIEW_DIRECTORY, { dev: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  const baseUrl = process.env.PREVIEW_URL ?? `http://127.0.0.1:${server.address().port}`;
  const browser = await launchChromium();

  /**
   * Opens the app with the URL `parameters`. `errors` collects what the page throws or logs as an
   * error.
   */
  async function openPage(parameters, pageOptions) {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      locale: "fr-FR",
      timezoneId: "Europe/Paris",
      ...pageOptions,
    });
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    await page.goto(`${baseUrl}/?${new URLSearchParams(parameters)}`, { timeout: 120_000 });
    return { page, errors };
  }

  async function close() {
    await browser.close();
    server.close();
  }

  return { openPage, close };
}
