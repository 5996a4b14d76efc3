const preset = require("jest-expo/jest-preset");

// Workers inherit this zone. Tests of other zones pass their own clock.
process.env.TZ = "Europe/Berlin";

const ESM_PACKAGES = [
  "immer",
  "react-redux",
  "@reduxjs",
  "lucide-react-native",
  "@noble",
  "@scure",
];

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/__tests__"],
  testMatch: ["**/*.test.js"],
  testTimeout: 60_000,
  transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(.pnpm|", `(.pnpm|${ESM_PACKAGES.join("|")}|`),
  ),
  setupFiles: ["<rootDir>/test/setupJest.js"],
};
