import { execFileSync } from "node:child_process";
import { Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

let compiledCss;

/**
 * Makes class names produce their native styles, which Jest otherwise leaves out. Call it in
 * beforeEach.
 */
export function registerNativeStyles() {
  compiledCss ??= execFileSync(
    process.execPath,
    [
      require.resolve("tailwindcss/lib/cli.js"),
      "--no-autoprefixer",
      "--input",
      "src/shared/styles/global.css",
    ],
    {
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      encoding: "utf8",
      stdio: "pipe",
    },
  );
  setupAllComponents();
  registerCSS(compiledCss, { inlineRem: 16 });
}
