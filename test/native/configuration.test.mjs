// Generates the native projects, which needs no SDK, and checks what the stores will see.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";

const projectDirectory = mkdtempSync(path.join(tmpdir(), "almacoq-prebuild-"));
after(() => rmSync(projectDirectory, { recursive: true }));

for (const name of ["app.json", "package.json", "assets", "plugins"]) {
  cpSync(name, path.join(projectDirectory, name), { recursive: true });
}
symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
execFileSync("npx", ["expo", "prebuild", "--no-install"], {
  cwd: projectDirectory,
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  stdio: "pipe",
});

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

function listAndroidPermissions({ isRemoved }) {
  const tags = readGeneratedFile("android/app/src/main/AndroidManifest.xml").matchAll(
    /<uses-permission android:name="[\w.]+\.(\w+)"([^>]*)>/g,
  );
  return [...tags]
    .filter(([, , attributes]) => attributes.includes("remove") === isRemoved)
    .map(([, name]) => name);
}

const infoPlist = readGeneratedFile("ios/Almacoq/Info.plist");

test("the Android manifest requests only the permissions in use", () => {
  assert.deepEqual(listAndroidPermissions({ isRemoved: false }), [
    "INTERNET",
    "READ_CALENDAR",
    "READ_CONTACTS",
    "VIBRATE",
    "WRITE_CALENDAR",
  ]);
});

test("the Android manifest removes what libraries would add", () => {
  assert.deepEqual(listAndroidPermissions({ isRemoved: true }), [
    "ACCESS_WIFI_STATE",
    "READ_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_CONTACTS",
    "WRITE_EXTERNAL_STORAGE",
    "RECEIVE",
  ]);
});

test("the Android activity is French", () => {
  assert.match(
    readGeneratedFile("android/app/src/main/java/fr/almacoq/app/MainActivity.kt"),
    /setLocale\(java\.util\.Locale\.FRANCE\)/,
  );
});

test("iOS has no entitlement", () => {
  assert.doesNotMatch(readGeneratedFile("ios/Almacoq/Almacoq.entitlements"), /<key>/);
});

test("the iOS permission texts are ours", () => {
  // expo-dev-client removes its local network text from release builds.
  const entries = [
    ...infoPlist.matchAll(
      /<key>NS(?!LocalNetwork)(\w+)UsageDescription<\/key>\s*<string>Almacoq (affiche|lit|n’utilise) /g,
    ),
  ];
  const keyCount = infoPlist.match(/<key>NS(?!LocalNetwork)\w+UsageDescription/g).length;
  assert.deepEqual(
    entries.map(([, name]) => name),
    ["CalendarsFullAccess", "Calendars", "Contacts", "RemindersFullAccess", "Reminders"],
  );
  assert.equal(keyCount, entries.length);
});

test("the iOS language is French", () => {
  assert.match(infoPlist, /<key>CFBundleDevelopmentRegion<\/key>\s*<string>fr</);
});

test("stored data is included in iOS backups", () => {
  assert.match(infoPlist, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
});
