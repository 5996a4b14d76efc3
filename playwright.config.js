const { availableParallelism } = require("node:os");
const { defineConfig } = require("@playwright/test");
const { BACKEND_PORT, DEV_PORT, DEV_URL, RELEASE_PORT } = require("./e2e/support/ports");
const { getLaunchOptions } = require("./scripts/chromium.cjs");

// Chromium reads one --disable-features switch, so this list replaces Playwright's.
const DISABLED_FEATURES = [
  // Each test's window would start two renderers for its address bar.
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
  // The browser's own requests.
  "AimEnabled",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
  // Behaviour that Playwright's automation needs off.
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "PaintHolding",
  "SuppressFullscreenFromUnfocusedView",
  "TcpPortRandomizationWin",
  "ThirdPartyStoragePartitioning",
];

function createStaticServer(directory, port) {
  return {
    command: `sirv ${directory} --single --dev --quiet --host 127.0.0.1 --port ${port}`,
    port,
  };
}

module.exports = defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: Math.max(2, Math.floor(availableParallelism() * 0.75)),
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: DEV_URL,
    launchOptions: getLaunchOptions([`--disable-features=${DISABLED_FEATURES.join(",")}`]),
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  webServer: [
    createStaticServer("dist/dev-web", DEV_PORT),
    createStaticServer("dist/web", RELEASE_PORT),
    {
      command: "node dev/server/serve.mjs",
      env: { PORT: String(BACKEND_PORT) },
      port: BACKEND_PORT,
    },
  ],
});
