import { PNG } from "pngjs";
import { expect, expectNoAxeViolations, test } from "./support/fixtures";
import {
  addFile,
  deleteStoredFiles,
  getPixel,
  isSimilarColor,
  listStoredPaths,
  openCapture,
  pickFile,
  saveDraft,
} from "./support/mediaActions";
import { BLUE, buildClipFile, buildPhotoFile, RED } from "./support/mediaFixtures";

test.use({ permissions: ["camera", "microphone"] });

async function advanceToDayTwo(app) {
  await app.openTab("Today");
  await app.tickAllMissions();
  await app.setClock("2027-01-05T09:00");
}

async function openComparison(app) {
  await app.openTab("Media");
  await app.pressButton(/^Then and now/);
  return app.page.getByRole("slider");
}

test("acceptance 9: photos from Day 1 and today are shown side by side", async ({ app, page }) => {
  await app.openApp({ journey: { dayIndex: 1 } });
  await app.pressButton(/^Add today’s photo/);
  await app.pressButton("Take photo");
  await saveDraft(app);
  await expect(app.getMission("Take a progress photo")).toBeChecked();

  await advanceToDayTwo(app);
  await app.pressButton(/^Add today’s photo/);
  await expect(page.getByTestId("pose-overlay").locator("img")).toBeVisible();
  await expectNoAxeViolations(page);
  await app.pressButton("Timer off");
  await app.pressButton("Take photo");
  await saveDraft(app);
  await app.reloadApp();

  const slider = await openComparison(app);
  const thenBox = await slider.getByAltText("Photo, Day 1, 4 January").boundingBox();
  const nowBox = await slider.getByAltText("Photo, Day 2, 5 January").boundingBox();
  expect(nowBox.y).toBe(thenBox.y);
  expect(nowBox.x - thenBox.x).toBeCloseTo(thenBox.width / 2);
  await expectNoAxeViolations(page);
});

test("acceptance 9: picked photos are upright, scaled and free of EXIF", async ({ app, page }) => {
  await app.openApp({ journey: { dayIndex: 1 } });
  await addFile(app, await buildPhotoFile(page, { width: 4032, height: 3024, orientation: 6 }));
  await advanceToDayTwo(app);
  await addFile(app, await buildPhotoFile(page, { width: 3024, height: 4032 }));

  const slider = await openComparison(app);
  await expect(async () => {
    const png = PNG.sync.read(await slider.screenshot());
    for (const xFraction of [0.1, 0.4, 0.6, 0.9]) {
      expect(isSimilarColor(getPixel(png, xFraction, 0.25), RED)).toBe(true);
      expect(isSimilarColor(getPixel(png, xFraction, 0.75), BLUE)).toBe(true);
    }
  }).toPass();
  const storedPhotos = await slider.locator("img").evaluateAll((images) =>
    Promise.all(
      images.map(async ({ naturalWidth, naturalHeight, src }) => ({
        size: [naturalWidth, naturalHeight],
        hasExif: (await (await fetch(src)).text()).includes("Exif"),
      })),
    ),
  );
  expect(storedPhotos).toEqual(Array(2).fill({ size: [1536, 2048], hasExif: false }));
});

test("a recorded clip and a picked clip play together", async ({ app, page }) => {
  await app.openApp({ journey: { dayIndex: 1 } });
  await openCapture(app);
  await page.getByRole("radio", { name: "Clip" }).click();
  await app.pressButton("Record clip");
  await expect(page.getByRole("timer")).toHaveText(/0:(0[2-9]|1\d) of 0:15/);
  await app.pressButton("Stop recording");
  await saveDraft(app);
  await advanceToDayTwo(app);
  await addFile(app, await buildClipFile(page, 12));

  const slider = await openComparison(app);
  await app.pressButton("Play clips");

  const listPlayedStates = () =>
    slider.locator("video").evaluateAll((videos) => videos.map(({ played }) => played.length > 0));
  await expect.poll(listPlayedStates).toEqual([true, true]);
});

test("a refused pick is explained and stores nothing", async ({ app, page }) => {
  await app.openApp({ journey: { dayIndex: 1 } });
  await openCapture(app);
  const buffer = Buffer.from("Two eggs, one cup of flour");
  const cases = [
    [{ name: "recipe.txt", mimeType: "text/plain", buffer }, /couldn’t be opened/],
    [await buildClipFile(page, 33), /longer than 15 seconds/],
    [{ name: "recipe.jpg", mimeType: "image/jpeg", buffer }, /couldn’t be opened/],
    [[], /Nothing was chosen/],
    [{ name: "recipe.mp4", mimeType: "video/mp4", buffer }, /couldn’t be opened/],
  ];

  for (const [file, expectedMessage] of cases) {
    await pickFile(app, file);
    await expect(app.getText(expectedMessage)).toBeVisible();
  }
  expect(await listStoredPaths(page)).toEqual([]);
});

test("a photo taken at 23:59 and saved at 00:01 belongs to the earlier day", async ({ app }) => {
  await app.openApp({ journey: { dayIndex: 1 } });
  await app.tickAllMissions();
  await openCapture(app);
  await app.setClock("2027-01-04T23:59");
  await app.pressButton("Take photo");
  await app.setClock("2027-01-05T00:01");
  await saveDraft(app);

  await expect(app.getButton("Photo, Day 1, 4 January")).toBeVisible();
});

test("a photo's note is edited, survives a retake and is deleted with it", async ({
  app,
  page,
}) => {
  await app.openApp({ journey: { dayIndex: 1 } });
  await addFile(app, await buildPhotoFile(page));
  await app.pressButton(/^Photo, Day 1/);
  await app.pressButton("Add a note");
  await page.getByRole("textbox", { name: "Note" }).fill("First light");
  await app.pressButton("Save note");
  await expect(app.getButton("Edit note")).toBeVisible();
  await expectNoAxeViolations(page);

  await app.pressButton("Retake");
  await app.pressButton("Take photo");
  await app.getButton("Save photo").waitFor();
  await app.pressButton("Back");
  await app.pressDialogButton("Stay");
  await saveDraft(app);
  expect(await listStoredPaths(page)).toHaveLength(2);

  await app.pressButton(/^Photo, Day 1/);
  await expect(app.getText("First light")).toBeVisible();
  await app.pressButton("Delete photo");
  await app.pressDialogButton("Delete");
  await expect(app.getHeading("Every “now” needs a “then”")).toBeVisible();
  expect(await listStoredPaths(page)).toEqual([]);
});

test("the slider follows keys and a drag, for any two days", async ({ app, page }) => {
  await app.openApp({ now: "2027-01-08T09:00", journey: { dayIndex: 5 } });
  await app.callDevApi("addSampleMedia", 5);
  const slider = await openComparison(app);
  await page.getByRole("radio", { name: /^Photo, Day 4/ }).click();
  await page.getByRole("radio", { name: "Then: Day 1" }).click();
  await page.getByRole("radio", { name: /^Photo, Day 2/ }).click();

  await slider.press("ArrowRight");
  await expect(slider).toHaveAttribute("aria-valuetext", "60% Day 2, 40% Day 4");

  const { x, y, width, height } = await slider.boundingBox();
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(x + width / 4, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute("aria-valuenow", "25");
});

test("the flip-book plays to the last photo", async ({ app, page }) => {
  await app.openApp({ now: "2027-01-06T09:00", journey: { dayIndex: 3 } });
  await app.callDevApi("addSampleMedia", 3);
  await app.openTab("Media");
  await app.pressButton(/^Flip-book/);
  await expect(page.getByRole("img", { name: "Photo, Day 1, 4 January" })).toBeVisible();

  await app.pressButton("Play");

  await expect(page.getByRole("img", { name: "Photo, Day 3, 6 January" })).toBeVisible();
  await expect(app.getButton("Play again")).toBeVisible();
});

test("a timeline of 750 items mounts only those near the screen", async ({ app, page }) => {
  await app.openApp({ journey: { dayIndex: 75 } });
  await app.callDevApi("addSampleMedia", 750);
  await app.openTab("Media");
  const timeline = page.getByTestId("media-timeline");
  await expect(timeline.getByText(/^750 photos,/)).toBeVisible();
  await expectNoAxeViolations(page);

  await expect(async () => {
    await timeline.evaluate((list) => list.scrollBy(0, 3000));
    expect(await timeline.evaluate((list) => list.scrollTop)).toBeGreaterThan(8000);
  }).toPass({ intervals: [50] });

  expect(await timeline.getByRole("button", { name: /^Photo/ }).count()).toBeLessThan(120);
});

test("a missing file shows a placeholder", async ({ app, page }) => {
  await app.openApp({ journey: { dayIndex: 1 } });
  await app.callDevApi("addSampleMedia", 1);
  await deleteStoredFiles(page);

  await app.pressButton(/^Photo, Day 1/);

  await expect(app.getText("This file can’t be opened on this phone.")).toBeVisible();
});

test.describe("without the camera permission", () => {
  test.use({ permissions: [] });

  test("capture names the settings and still offers the library", async ({ app, page }) => {
    await app.openApp({ journey: { dayIndex: 1 } });
    await openCapture(app);

    await expect(app.getText(/Allow it in this site’s browser settings/)).toBeVisible();
    await expect(app.getButton("Choose from library")).toBeEnabled();
  });
});
