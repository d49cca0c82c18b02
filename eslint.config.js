const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// From top to bottom. A directory imports only from the layers below its own.
const LAYERS = [
  ["app"],
  ["features/calendar", "features/onboarding", "features/settings"],
  ["features/birthdays"],
  [
    "features/feasts",
    "features/schoolHolidays",
    "features/saints",
    "features/nameDays",
    "features/events",
    "features/directory",
  ],
  ["features/export", "notifications"],
  ["shared"],
];

const DEVICE_PACKAGES = [
  "@react-native-async-storage/*",
  "@react-native-community/*",
  "expo-calendar",
  "expo-contacts",
  "expo-haptics",
  "expo-linking",
  "expo-notifications",
  "expo-splash-screen",
  "react-native-webview",
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.flatMap((directory) =>
    LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter((otherDirectory) => otherDirectory !== directory)
      .map((otherDirectory) => ({ target: `./src/${directory}`, from: `./src/${otherDirectory}` })),
  ),
);

const iconRootRestriction = {
  name: "lucide-react-native",
  message: "Import lucide-react-native/icons/<name>: the package root adds 2.7 MB to the bundle.",
};
const deviceRestriction = {
  group: DEVICE_PACKAGES,
  message: "Only src/app/services imports device packages; call useServices() instead.",
};
const reactRestriction = {
  group: ["react", "react-native", "**/hooks/*", "**/stores/*", "**/queries/*", "**/components/*"],
  message: "lib/ modules are pure: pass state and the current date as parameters.",
};

function restrictImports(patterns) {
  return { "no-restricted-imports": ["error", { paths: [iconRootRestriction], patterns }] };
}

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "android/", "ios/", "screenshots/"] },
  expoConfig,
  {
    rules: {
      curly: ["error", "multi-line"],
      eqeqeq: "error",
      "import/order": ["error", { alphabetize: { order: "asc", caseInsensitive: true } }],
      "no-empty": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["index.js", "src/**"],
    rules: {
      ...restrictImports([deviceRestriction]),
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: ["./src", "./index.js"], from: ["./dev", "./test"] }] },
      ],
    },
  },
  { files: ["src/**/lib/**"], rules: restrictImports([deviceRestriction, reactRestriction]) },
  { files: ["src/app/services/**"], rules: restrictImports([]) },
  {
    files: ["test/**", "benchmarks/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ["**/*.config.js", "scripts/**", "plugins/**"],
    languageOptions: { globals: globals.node },
  },
]);
