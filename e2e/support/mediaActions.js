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

/** Lists the keys of the IndexedDB store in storage/mediaFiles.web.js. */
export function listStoredPaths(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    // The first read creates the store.
    await globalThis.cairnlightDev.services.mediaFiles.getSize("media/absent.jpg");
    const database = await getResult(indexedDB.open("cairnlight-media"));
    return getResult(database.transaction("files").objectStore("files").getAllKeys());
  });
}

export async function deleteStoredFiles(page) {
  await page.evaluate(
    (paths) => Promise.all(paths.map(globalThis.cairnlightDev.services.mediaFiles.deleteFile)),
    await listStoredPaths(page),
  );
}

/** The [red, green, blue] of a decoded `png` at fractions of its width and height. */
export function getPixel(png, xFraction, yFraction) {
  const index = Math.floor(png.height * yFraction) * png.width + Math.floor(png.width * xFraction);
  return [...png.data.subarray(index * 4, index * 4 + 3)];
}

export function isSimilarColor(firstColor, secondColor) {
  return firstColor.every((channel, index) => Math.abs(channel - secondColor[index]) < 24);
}
