import { expect, expectNoAxeViolations, test } from "./support/fixtures";

const WATER = "Drink three litres of water";

test.beforeEach(({ app }) =>
  app.openApp({ now: "2027-01-12T09:00", journey: { dayIndex: 9, missionCount: 7 } }),
);

for (const platform of ["iPhone", "Android"]) {
  test(`acceptance 8: a tick on the ${platform} widget shows on the next open`, async ({
    app,
    page,
  }) => {
    await app.pressButton("Open dev panel");
    await page.getByRole("radio", { name: platform }).check();
    await app.pressButton(`${WATER}, To do`);
    await expect(app.getButton(`${WATER}, Done`)).toBeVisible();

    await app.reloadApp();

    await expect(app.getMission(WATER)).toBeChecked();
  });
}

test("a tick in the app shows on the widget", async ({ app }) => {
  await app.getMission(WATER).check();
  await app.pressButton("Open dev panel");
  await expect(app.getButton(`${WATER}, Done`)).toBeVisible();
});

test("a shortcut ticks the mission after one confirming tap", async ({ app, page }) => {
  await app.pressButton("Open dev panel");
  await page.getByLabel("Spoken mission name").fill("my water");
  await app.pressButton("Log a mission");
  await expect(app.getText("Tick this mission for today?")).toBeVisible();
  await expectNoAxeViolations(page);

  await app.pressButton("Tick it");

  await expect(app.getMission(WATER)).toBeChecked();
});

test("a link alone ticks nothing", async ({ app, page }) => {
  await page.goto("/log?mission=water");
  await app.pressButton("Not now");
  await expect(app.getMission(WATER)).not.toBeChecked();
});

test("an unclear name asks which mission", async ({ app, page }) => {
  await page.goto("/log?mission=exercise");
  await expect(app.getHeading("Which mission?")).toBeVisible();

  await app.pressButton("Walk outside for half an hour");

  await expect(app.getMission("Walk outside for half an hour")).toBeChecked();
});

test("a shortcut for a ticked mission leaves it ticked", async ({ app }) => {
  await app.getMission("Read ten pages").check();
  await app.pressButton("Open dev panel");
  await app.pressButton("Log a mission");
  await expect(app.getText("Already ticked for today.")).toBeVisible();

  await app.pressButton("Go to Today");

  await expect(app.getMission("Read ten pages")).toBeChecked();
});
