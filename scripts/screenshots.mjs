// Writes the README's pictures to docs/images/ from the dev build in dist/dev-web.
import fs from "node:fs";
import { chromium } from "@playwright/test";
import { buildStandIn } from "../dev/server/standIn.mjs";
import { serveDirectory } from "./bench/serveDirectory.mjs";
import { getLaunchOptions } from "./chromium.cjs";

const BERLIN = { name: "Berlin", region: "Berlin", country: "Germany", lat: 52.52, lon: 13.41 };
const FAIR_WEATHER = { symbolCode: "fair_day", cloudPct: 25, tempC: 17 };
const SCREENSHOTS = [
  {
    name: "summit",
    sceneId: "summit",
    dayIndex: 18,
    now: "2027-05-13T09:30",
    colorScheme: "light",
    tab: "Today",
  },
  {
    name: "coast",
    sceneId: "coast",
    dayIndex: 44,
    now: "2027-05-13T17:40",
    colorScheme: "light",
    tab: "Trail",
  },
  {
    name: "boroughs",
    sceneId: "boroughs",
    dayIndex: 33,
    now: "2027-05-13T21:55",
    colorScheme: "dark",
    tab: "Today",
  },
  {
    name: "postcard",
    sceneId: "summit",
    dayIndex: 52,
    now: "2027-05-13T12:00",
    colorScheme: "dark",
    tab: "Postcards",
  },
];
const PAINTING_DELAY_MS = 3000;

const backend = buildStandIn();
const backendUrl = await backend.listen({ host: "127.0.0.1", port: 0 });
const appUrl = await serveDirectory("dist/dev-web");
const browser = await chromium.launch(getLaunchOptions());
fs.mkdirSync("docs/images", { recursive: true });

for (const { name, sceneId, dayIndex, now, colorScheme, tab } of SCREENSHOTS) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    colorScheme,
    locale: "en-GB",
    reducedMotion: "reduce",
    timezoneId: "Europe/Berlin",
  });
  await page.addInitScript(
    ([localDateTime, settings]) => {
      const clockOffsetMs = new Date(localDateTime) - Date.now();
      localStorage.setItem(
        "cairnlight-dev-settings",
        JSON.stringify({ ...settings, clockOffsetMs }),
      );
    },
    [now, { backendUrl, backendWeather: FAIR_WEATHER }],
  );
  await page.goto(appUrl);
  await page.waitForFunction(() => globalThis.cairnlightDev);
  await page.evaluate(
    async ([journey, city]) => {
      await globalThis.cairnlightDev.loadJourney(journey);
      await globalThis.cairnlightDev.setCity(city);
    },
    [{ sceneId, dayIndex, graceAllowance: 3, unfinishedDayIndexes: [11] }, BERLIN],
  );
  for (const index of [0, 1, 2]) await page.getByRole("checkbox").nth(index).click();
  await page.getByRole("tab", { name: tab }).click();
  await page.waitForTimeout(PAINTING_DELAY_MS);
  await page.screenshot({
    path: `docs/images/${name}.jpg`,
    quality: 88,
    style: '[data-testid="dev-panel-handle"] { display: none }',
  });
  await page.close();
}
await browser.close();
await backend.close();
