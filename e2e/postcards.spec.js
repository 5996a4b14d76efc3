import fs from "node:fs";
import { PNG } from "pngjs";
import { expect, expectNoAxeViolations, test } from "./support/fixtures";
import { addFile, deleteStoredFiles, getPixel, isSimilarColor } from "./support/mediaActions";
import { BLUE, buildPhotoFile, RED } from "./support/mediaFixtures";

const EXPORT_TIMEOUT_MS = 60_000;

// Without the permission, a notice replaces the camera's controls a moment after they appear.
test.use({ permissions: ["camera"] });

async function downloadPostcard(app, templateLabel) {
  await app.page.getByRole("radio", { name: templateLabel }).click();
  const downloadPromise = app.page.waitForEvent("download", { timeout: EXPORT_TIMEOUT_MS });
  await app.pressButton(/^Share /);
  return PNG.sync.read(fs.readFileSync(await (await downloadPromise).path()));
}

/** Samples a grid in the lower part of the painting, which no lettering or photo covers. */
function sampleScene(png) {
  return Array.from({ length: 400 }, (_, index) =>
    getPixel(png, 0.08 + (index % 20) * 0.044, 0.52 + Math.floor(index / 20) * 0.01),
  );
}

test("acceptance 12: finishing Day 75 offers a postcard and opens the share sheet", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [{ name, type }] }) => {
      globalThis.sharedFile = { name, type };
    };
  });
  await app.openApp({ now: "2027-03-19T09:00", journey: { dayIndex: 75 } });
  await app.tickAllMissions();

  await app.pressButton("See your finish postcard");
  await app.pressButton("Share postcard");

  await expect
    .poll(() => page.evaluate(() => globalThis.sharedFile), { timeout: EXPORT_TIMEOUT_MS })
    .toEqual({ name: "cairnlight-finish-day-75.png", type: "image/png" });
});

test("each exported postcard holds the scene of its preview", async ({ app, page }) => {
  test.slow();
  await app.openApp({
    now: "2027-03-19T09:00",
    journey: { dayIndex: 75, unfinishedDayIndexes: [11] },
  });
  await app.callDevApi("addSampleMedia", 1);
  await addFile(app, await buildPhotoFile(page, { width: 8064, height: 6048, orientation: 6 }));
  await app.openTab("Today");
  await app.tickAllMissions();
  await app.pressButton("See your finish postcard");
  const preview = page.getByRole("img", { name: /^Postcard:/ });
  await preview.evaluate(({ parentElement }) => (parentElement.style.transform = "none"));

  for (const templateLabel of ["Milestone", "Forgiven", "Finish", "Then & now"]) {
    const png = await downloadPostcard(app, templateLabel);
    const colors = sampleScene(png);
    const previewColors = sampleScene(PNG.sync.read(await preview.screenshot()));
    const matchingColors = colors.filter((color, index) =>
      isSimilarColor(color, previewColors[index]),
    );
    const hasUprightPhoto =
      isSimilarColor(getPixel(png, 0.65, 0.14), RED) &&
      isSimilarColor(getPixel(png, 0.65, 0.32), BLUE);

    expect([png.width, png.height]).toEqual([1440, 2016]);
    expect(new Set(colors.map(String)).size).toBeGreaterThan(20);
    expect(matchingColors.length).toBeGreaterThan(colors.length * 0.7);
    expect(hasUprightPhoto).toBe(templateLabel === "Then & now");
  }
});

test("a milestone says what unlocks it, then is offered until dismissed", async ({ app, page }) => {
  await app.openApp({ journey: { dayIndex: 25 } });
  await app.openTab("Postcards");
  await expect(app.getText("Unlocks when Day 25 is done")).toBeVisible();
  await expectNoAxeViolations(page);

  await app.openTab("Today");
  await app.tickAllMissions();
  await app.pressButton(/^Your Day 25 postcard is ready/);
  await expect(app.getButton("Share postcard")).toBeVisible();

  await app.openTab("Today");
  await app.pressButton("Dismiss: Your Day 25 postcard is ready");
  await expect(app.getText("Your Day 25 postcard is ready")).toBeHidden();
});

test("a photo that cannot load offers a retry and shares nothing", async ({ app, page }) => {
  const downloads = [];
  page.on("download", (download) => downloads.push(download));
  await app.openApp({ journey: { dayIndex: 3 } });
  await app.callDevApi("addSampleMedia", 2);
  await app.pressButton(/^Your then-and-now postcard is ready/);
  await deleteStoredFiles(page);

  await app.pressButton("Share with both photos");

  await expect(app.getButton("Try again")).toBeVisible();
  expect(downloads).toEqual([]);
});
