import { createHash } from "node:crypto";
import fs from "node:fs";
import { expect } from "@playwright/test";
import AppDriver from "./AppDriver";
import { listStoredPaths } from "./mediaActions";

export const SAVED_ON = "2027-01-23";
export const TITLE = "My spring seventy-five";
export const BYTES_BY_PATH = {
  "media/first.png": fs.readFileSync("assets/icon.png"),
  "media/second.png": fs.readFileSync("assets/splash.png"),
};

/** An export of Day 20 with the two photos of BYTES_BY_PATH. */
export async function createSampleExport() {
  const { createExportFile } = await import("../../test/createExportFile.mjs");
  const { generateJourneyRows } = await import("../../test/generateJourneyRows.mjs");
  const tables = generateJourneyRows({ today: SAVED_ON, dayIndex: 20, title: TITLE });
  const [{ id: challengeId, createdAt, startDate }] = tables.challenges;
  const media = Object.keys(BYTES_BY_PATH).map((path, index) => ({
    id: `photo-${index}`,
    challengeId,
    date: index === 0 ? startDate : SAVED_ON,
    type: "photo",
    path,
    thumbnailPath: path,
    width: 1024,
    height: 1024,
    durationSec: null,
    note: null,
    createdAt,
  }));
  return createExportFile({ ...tables, media }, { today: SAVED_ON, bytesByPath: BYTES_BY_PATH });
}

export async function pickFile(app, buffer) {
  const chooserPromise = app.page.waitForEvent("filechooser");
  await app.pressButton(/^Import a file/);
  const chooser = await chooserPromise;
  await chooser.setFiles({ name: "journey.zip", mimeType: "application/zip", buffer });
}

/** Imports `buffer` from Welcome and waits for Today. */
export async function importFile(app, buffer) {
  await pickFile(app, buffer);
  await app.pressDialogButton("Import");
  await expect(app.getHeading("Day 20 of 75")).toBeVisible();
}

export async function openSettingsRow(app, label) {
  await app.openTab("Settings");
  await app.pressButton(new RegExp(`^${label}`));
}

/** Switches the copy on, waits for its first upload and resolves to the recovery code. */
export async function enableCloudCopy(app) {
  await openSettingsRow(app, "Cloud copy");
  await app.page.getByRole("switch", { name: "Keep a cloud copy" }).click();
  const recoveryCode = await app.page.getByTestId("recovery-code").textContent();
  await app.pressDialogButton("I’ve kept it safe");
  await expect(app.getText(/^Last saved today/).last()).toBeVisible();
  return recoveryCode;
}

/** Opens the app in an empty browser profile. `options` are those of `openApp`. */
export async function openNewDevice(browser, options) {
  const app = new AppDriver(await (await browser.newContext()).newPage());
  await app.openApp(options);
  return app;
}

export function readKeychain({ page }) {
  return page.evaluate(() => globalThis.cairnlightDev.services.secretStore.listSecrets());
}

export async function expectSampleMedia({ page }) {
  const storedPaths = await listStoredPaths(page);
  const entries = await page.evaluate((paths) => {
    const { mediaFiles } = globalThis.cairnlightDev.services;
    const hashFile = async (path) => {
      const bytes = await mediaFiles.readChunk(path, 0, await mediaFiles.getSize(path));
      return [path, [...new Uint8Array(await crypto.subtle.digest("SHA-256", bytes))]];
    };
    return Promise.all(paths.map(hashFile));
  }, storedPaths);
  const expectedEntries = Object.entries(BYTES_BY_PATH).map(([path, bytes]) => [
    path,
    [...createHash("sha256").update(bytes).digest()],
  ]);
  expect(entries).toEqual(expectedEntries);
}
