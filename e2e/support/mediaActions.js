import { expect } from "@playwright/test";

export async function pickFile(app, file) {
  const chooserPromise = app.page.waitForEvent("filechooser");
  await app.pressButton("Choose from library");
  await (await chooserPromise).setFiles(file);
}

export async function saveDraft(app) {
  await app.pressButton(/^Save (photo|clip)$/);
  await expect(app.page.getByRole("tab", { name: "Today" })).toBeVisible();
}

export async function openCapture(app) {
  await app.openTab("Media");
  await expect(app.getHeading("Media")).toBeVisible();
  await app.pressButton("Add a photo or clip");
}

export async function addFile(app, file) {
  await openCapture(app);
  await pickFile(app, file);
  await saveDraft(app);
}

export function listStoredPaths(page) {
  return page.evaluate(() => globalThis.cairnlightDev.services.mediaFiles.listPaths());
}

export function deleteStoredFiles(page) {
  return page.evaluate(async () => {
    const { mediaFiles } = globalThis.cairnlightDev.services;
    await Promise.all((await mediaFiles.listPaths()).map(mediaFiles.deleteFile));
  });
}

/** The [red, green, blue] of a decoded `png` at fractions of its width and height. */
export function getPixel(png, xFraction, yFraction) {
  const index = Math.floor(png.height * yFraction) * png.width + Math.floor(png.width * xFraction);
  return [...png.data.subarray(index * 4, index * 4 + 3)];
}

export function isSimilarColor(firstColor, secondColor) {
  return firstColor.every((channel, index) => Math.abs(channel - secondColor[index]) < 24);
}
