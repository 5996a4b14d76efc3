import { expect, test } from "./support/fixtures";

test("acceptance 1: Classic five lists five missions and Policy follows", async ({ app }) => {
  await app.openApp();
  await app.pressButton("Start my challenge");
  await app.pressButton("Classic five");
  await expect(app.getButton(/, (Workout|Diet|Water|Reading|Photo)/)).toHaveCount(5);

  await app.pressButton("Next");

  await expect(app.getHeading("When life happens")).toBeVisible();
});

test("the draft survives a reload", async ({ app }) => {
  await app.openApp();
  await app.pressButton("Start my challenge");
  await app.pressButton("Classic five");

  await app.reloadApp();

  await expect(app.getButton(/^Read 10 pages/)).toBeVisible();
});

test("a new challenge and its first tick survive a reload", async ({ app }) => {
  await app.openApp();
  await app.beginClassicChallenge();
  await app.getMission("Read 10 pages").click();

  await app.reloadApp();

  await expect(app.getMission("Read 10 pages")).toBeChecked();
});
