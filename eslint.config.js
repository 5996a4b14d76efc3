const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A directory may import from its own row and from the rows below it. See docs/architecture.md.
const LAYERS = [
  ["dev", "test", "e2e", "__tests__", "scripts"],
  ["index.js"],
  ["shell"],
  ["app"],
  ["components"],
  ["hooks"],
  ["context"],
  ["widgets", "notifications", "backup"],
  ["store"],
  ["storage"],
  ["services"],
  ["scenes"],
  ["rules"],
  ["src", "constants", "utils"],
];

const toPaths = (directories) => directories.map((directory) => `./${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths([...LAYERS.slice(0, index + 1).flat(), "server"]),
}));

const isolatedZones = [
  { target: "./rules", from: toPaths(LAYERS.at(-1)) },
  {
    target: "./server",
    from: toPaths(
      LAYERS.slice(1)
        .flat()
        .filter((name) => name !== "rules"),
    ),
  },
  { target: "./server", from: "./rules", except: ["./limits.js"] },
  { target: "./server/src", from: toPaths(LAYERS[0]) },
];

const BARREL_IMPORTS = ["date-fns", "lucide-react-native"].map((name) => ({
  name,
  message: "Import the single file: Metro does not tree-shake.",
}));

const GESTURE_IMPORTS = [
  "@gorhom/bottom-sheet",
  "react-native-gesture-handler",
  "react-native-reanimated",
].map((name) => ({
  name,
  message: "Use it in components/gestures/, which loads after the first screen.",
}));

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "ios/", "android/", "test-results/"] },
  expoConfig,
  {
    rules: {
      "import/named": "error",
      "import/order": ["warn", { alphabetize: { order: "asc", caseInsensitive: true } }],
      "import/no-restricted-paths": ["error", { zones: [...layerZones, ...isolatedZones] }],
      "no-restricted-imports": ["error", { paths: [...BARREL_IMPORTS, ...GESTURE_IMPORTS] }],
      "no-restricted-properties": [
        "error",
        { object: "router", property: "push", message: "Use navigate: a double tap pushes twice." },
      ],
    },
  },
  {
    files: ["components/gestures/**"],
    rules: { "no-restricted-imports": ["error", { paths: BARREL_IMPORTS }] },
  },
  {
    files: ["rules/**", "scenes/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { paths: BARREL_IMPORTS, patterns: ["react*", "expo*", "@expo/*", "node:*"] },
      ],
    },
  },
  {
    files: ["**/*.config.js", "{scripts,server,plugins,e2e,test,__tests__}/**", "dev/**/*.mjs"],
    languageOptions: { globals: globals.node },
  },
  { files: ["{test,__tests__}/**"], languageOptions: { globals: globals.jest } },
]);
