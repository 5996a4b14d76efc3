import { PNG } from "pngjs";
import { expect, expectNoAxeViolations, test } from "./support/fixtures";
import {
  countRunningAnimations,
  getScenePart,
  setPageVisibility,
  setSky,
  waitForPainting,
} from "./support/scene.mjs";

test("closing a day moves the walker and redraws no terrain", async ({ app, page }) => {
  await app.openApp({ now: "2027-01-04T14:00", journey: { dayIndex: 30 } });
  await waitForPainting(page);
  const walker = getScenePart(page, "walker");
  const startTransform = await walker.evaluate((element) => getComputedStyle(element).transform);
  const readTerrain = () =>
    getScenePart(page, "terrain-layer").evaluateAll((layers) =>
      layers.map((layer) => layer.outerHTML).join(""),
    );
  const terrain = await readTerrain();
  expect(terrain).toContain("<path");

  await app.tickAllMissions();

  await expect(app.getText("At Mirror Tarn")).toBeVisible();
  await expect(walker).not.toHaveCSS("transform", startTransform);
  expect((await readTerrain()) === terrain).toBe(true);
});

test("the map shows the whole trail and a tap picks the nearest step", async ({ app, page }) => {
  await app.openApp({ journey: { dayIndex: 5, sceneId: "boroughs" } });
  await app.openTab("Trail");
  await expect(app.getButton(/^Day 1,/)).toBeInViewport();
  await expect(app.getButton(/^Day 75,/)).toBeInViewport();
  await waitForPainting(page);
  await expectNoAxeViolations(page);

  const { x, y, width } = await app.getButton("Day 3, done").boundingBox();
  await page.mouse.click(x + width / 2, y - 24);
  await expect(app.getHeading("Day 3")).toBeVisible();
});

test("the keyboard walks the steps in order", async ({ app, page }) => {
  await app.openApp({ journey: { dayIndex: 40, sceneId: "coast" } });
  await app.openTab("Trail");
  await app.getButton("Day 31, done").focus();
  await page.keyboard.press("Tab");
  await expect(app.getButton("Day 32, done, Seal Point")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(app.getHeading("Day 32")).toBeVisible();
});

/** The contrast of `locator`'s text with the pixels under it, ignoring the worst 3% (raindrops). */
async function measureContrast(page, locator) {
  const { getContrastRatio } = await import("../scenes/light/color.js");
  const formatColor = (channels) => `#${Buffer.from(channels).toString("hex")}`;
  const textChannels = await locator.evaluate((element) =>
    getComputedStyle(element).color.match(/\d+/g).map(Number),
  );
  const { data } = PNG.sync.read(
    await page.screenshot({
      clip: await locator.boundingBox(),
      style: "* { color: transparent !important }",
    }),
  );
  const ratios = Array.from({ length: data.length / 4 }, (_, index) =>
    getContrastRatio(
      formatColor(textChannels),
      formatColor(data.subarray(index * 4, index * 4 + 3)),
    ),
  );
  return ratios.sort((first, second) => first - second)[Math.floor(ratios.length * 0.03)];
}

test("the heading has a contrast of 4.5 against the painted sky", async ({ app, page }) => {
  await app.openApp({ now: "2027-01-20T06:00", journey: { dayIndex: 3, sceneId: "coast" } });
  const skies = [
    ["07:40", "partlycloudy"],
    ["12:00", "rainandthunder"],
    ["21:00", "clearsky"],
  ];
  for (const [tempC, [time, symbolCode]] of skies.entries()) {
    await setSky(page, { symbolCode, tempC });
    await app.setClock(`2027-01-20T${time}`);
    await app.reloadApp();
    await expect(page.getByRole("img", { name: `, ${tempC}°` })).toBeVisible();
    await waitForPainting(page);
    for (const text of [app.getHeading("Day 3 of 75"), app.getText("4 days to Harbour Row")]) {
      expect(await measureContrast(page, text), `${time} ${symbolCode}`).toBeGreaterThanOrEqual(
        4.5,
      );
    }
  }
});

test.describe("in rain", () => {
  test.use({ contextOptions: { reducedMotion: "no-preference" } });

  test.beforeEach(async ({ app, page }) => {
    await app.openApp({ journey: { dayIndex: 9 } });
    await setSky(page, { symbolCode: "rain" });
    await expect(getScenePart(page, "precipitation-rain")).toBeVisible();
    await expect.poll(() => countRunningAnimations(page)).toBe(3);
  });

  test("the scene stops on another tab", async ({ app, page }) => {
    await app.openTab("Settings");
    await expect.poll(() => countRunningAnimations(page)).toBe(0);
  });

  test("the scene stops in the background", async ({ page }) => {
    await setPageVisibility(page, "hidden");
    await expect.poll(() => countRunningAnimations(page)).toBe(0);
  });

  test("the scene stops under reduced motion", async ({ page }) => {
    await page.emulateMedia({ reducedMotion: "reduce" });
    await expect.poll(() => countRunningAnimations(page)).toBe(0);
  });
});
