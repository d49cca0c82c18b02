const { createJestProject } = require("./test/support/jestProject");

const testMatch = ["<rootDir>/test/{unit,adapters,screens,acceptance}/**/*.test.{js,jsx}"];

// Workers inherit this value. `npm run test:time-zones` sets other zones.
process.env.TZ = process.env.TEST_TIME_ZONE ?? "Europe/Paris";

module.exports = {
  projects: ["ios", "android"].map((platform) => ({ ...createJestProject(platform), testMatch })),
  testTimeout: 120_000,
};
