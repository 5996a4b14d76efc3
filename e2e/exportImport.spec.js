import fs from "node:fs";
import {
  createSampleExport,
  expectSampleMedia,
  importFile,
  openNewDevice,
  openSettingsRow,
  pickFile,
  SAVED_ON,
} from "./support/backupSteps";
import { expect, expectNoAxeViolations, test } from "./support/fixtures";
import { RELEASE_URL } from "./support/ports";

const NOW = `${SAVED_ON}T09:00`;

async function downloadFile(app, buttonName) {
  const downloadPromise = app.page.waitForEvent("download");
  await app.pressButton(buttonName);
  const download = await downloadPromise;
  return fs.readFileSync(await download.path());
}

test("an export imports into an empty profile with equal days and media", async ({
  app,
  browser,
}) => {
  await app.openApp({ now: NOW });
  await importFile(app, await createSampleExport());
  await openSettingsRow(app, "Export and import");
  const buffer = await downloadFile(app, /^Export my journey/);

  const device = await openNewDevice(browser, { now: NOW });
  await importFile(device, buffer);

  expect(await device.getTrace()).toEqual(await app.getTrace());
  await expectSampleMedia(device);
  await device.page.context().close();
});

test("the CSV keeps a mission that starts with = as text", async ({ app }) => {
  const missions = [{ spokenText: "=1+1", kind: "other", target: null, unit: null }];
  await app.openApp({ now: NOW, journey: { missions } });
  await openSettingsRow(app, "Export and import");
  const buffer = await downloadFile(app, /^Export days as CSV/);
  expect(buffer.toString()).toContain(`${SAVED_ON},1,1,Open,"'=1+1",No`);
});

test("an import over a journey refuses a truncated file and previews a valid one", async ({
  app,
  page,
}) => {
  const buffer = await createSampleExport();
  await app.openApp({ now: NOW, journey: { dayIndex: 3 } });
  await openSettingsRow(app, "Export and import");
  await pickFile(app, buffer.subarray(0, buffer.length / 2));
  await expect(app.getText(/That file is cut off/)).toBeVisible();
  await expectNoAxeViolations(page);

  await pickFile(app, buffer);
  await expect(app.getText("In the file: 1 challenge, 2 pictures, 0 notes")).toBeVisible();
  await page.getByRole("radio", { name: /^The file.*Day 20 of/ }).click();
  await expectNoAxeViolations(page);
  await app.pressDialogButton("Import");
  await expect(app.getHeading("Day 20 of 75")).toBeVisible();
});

test("a release build without a backend says so and imports a file", async ({ app, page }) => {
  await page.clock.install({ time: `${SAVED_ON}T09:00:00Z` });
  await page.goto(RELEASE_URL);
  await importFile(app, await createSampleExport());
  await openSettingsRow(app, "Cloud copy");
  await expect(app.getText(/This build of Cairnlight has no server/)).toBeVisible();
});
