const path = require("node:path");
const expoPreset = require("jest-expo/jest-preset");

const [packageAllowlist, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

/** Returns the Jest project configuration that runs the app as `platform` ("ios" or "android"). */
function createJestProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.resolve(__dirname, "../.."),
    modulePathIgnorePatterns: ["<rootDir>/dist", "<rootDir>/dev/dist"],
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/support/emptyModule.js",
      // Metro compiles this package from source; the worklets of its prebuilt form capture whole
      // modules.
      "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src",
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    transformIgnorePatterns: [
      packageAllowlist.replace("(?!(", "(?!(@shopify/flash-list|@gorhom|"),
      ...otherIgnorePatterns,
    ],
    setupFilesAfterEnv: ["<rootDir>/test/support/jestSetup.js"],
  };
}

module.exports = { createJestProject };
