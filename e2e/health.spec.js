import { expect, expectNoAxeViolations, test } from "./support/fixtures";

const WORKOUT = "Work out for 45 minutes";
const WALK = "Walk outside for half an hour";
const WORKOUT_CHIP = "45 min workout — count it?";

async function switchHealthOn(app, { missionCount = 5, devSettings } = {}) {
  await app.openApp({
    now: "2027-01-12T09:00",
    journey: { dayIndex: 9, missionCount },
    devSettings,
  });
  await app.openTab("Settings");
  await app.pressButton("Health, Off");
  await app.page.getByRole("switch", { name: "Read from Sample Health" }).check();
}

async function addSampleOnToday(app, sampleLabel) {
  await app.pressButton("Back");
  await app.openTab("Today");
  await app.pressButton("Open dev panel");
  await app.pressButton(sampleLabel);
}

test("acceptance 6: a declined workout leaves its mission unticked", async ({ app, page }) => {
  await switchHealthOn(app);
  await expect(page.getByRole("switch", { name: WORKOUT })).toBeChecked();
  await expectNoAxeViolations(page);
  await addSampleOnToday(app, "45 min workout");

  await app.pressButton(WORKOUT_CHIP);
  await app.pressDialogButton("Not this one");

  await expect(app.getMission(WORKOUT)).not.toBeChecked();
  await expect(app.getButton(WORKOUT_CHIP)).toBeHidden();
});

test("a workout that matches two missions counts for the chosen one", async ({ app, page }) => {
  await switchHealthOn(app, { missionCount: 7 });
  await addSampleOnToday(app, "Workout on watch and phone");

  await app.pressButton(WORKOUT_CHIP);
  await page.getByRole("radio", { name: WALK }).check();
  await expectNoAxeViolations(page);
  await app.pressDialogButton("Count it");

  await expect(app.getMission(WALK)).toBeChecked();
  await expect(app.getMission(WORKOUT)).not.toBeChecked();
  await expect(app.getButton(WORKOUT_CHIP)).toBeHidden();
});

test("denied access is explained and shows no chip", async ({ app }) => {
  await switchHealthOn(app, { devSettings: { healthAccess: "notGranted" } });
  await expect(app.getHeading("Cairnlight doesn’t have access yet")).toBeVisible();

  await addSampleOnToday(app, "45 min workout");

  await expect(app.getDialog()).toBeHidden();
  await expect(app.getButton(WORKOUT_CHIP)).toBeHidden();
});
