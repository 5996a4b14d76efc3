import { expect, test } from "./support/fixtures";

const DAY_8 = { now: "2027-01-11T09:00", journey: { dayIndex: 8, trialStartDate: "2027-01-04" } };

test("acceptance 10: the paywall appears on Day 8 and the pass unlocks ticking", async ({
  app,
  page,
}) => {
  await app.openApp(DAY_8);
  await page.getByRole("radio", { name: /^One-time pass/ }).click();

  await app.pressButton("Continue for $11.99 once");

  await app.getMission("Read ten pages").check();
  await expect(app.getHeading("Day 8 of 75")).toBeVisible();
});

test("closing the paywall leaves ticking locked and the trail waiting", async ({ app }) => {
  await app.openApp(DAY_8);

  await app.pressButton("Close");

  await expect(app.getMission("Read ten pages")).toBeDisabled();
  await app.openTab("Trail");
  await expect(app.getButton(/^Day 8, waiting/)).toBeAttached();
});

test("a cancelled purchase says so and stays on the paywall", async ({ app, page }) => {
  await app.openApp({ ...DAY_8, devSettings: { billingMode: "cancel" } });
  await app.pressButton(/^Continue for/);
  await expect(app.getText("No purchase was made.")).toBeVisible();
});

test("a double tap buys once", async ({ app, page }) => {
  await app.openApp(DAY_8);

  await app.pressButtonTwice(/^Continue for/);

  await expect(app.getText("Your trail is open.")).toBeVisible();
  expect(await app.callDevApi("getDevSetting", "billingAccount")).toMatchObject({
    purchaseCount: 1,
  });
});

test("Today gives notice on the last free day", async ({ app }) => {
  await app.openApp({
    now: "2027-01-10T09:00",
    journey: { dayIndex: 7, trialStartDate: "2027-01-04" },
  });
  await expect(app.getButton(/^Today is your last free day/)).toBeVisible();
});
