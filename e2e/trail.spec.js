import { expect, test } from "./support/fixtures";

const now = "2027-01-12T09:00";

test("a note is kept with its day", async ({ app, page }) => {
  await app.openApp({ now, journey: { dayIndex: 9 } });
  await app.openTab("Trail");
  await app.openDay(3);
  await app.pressButton("Add a note");
  await page.getByRole("textbox", { name: "Note" }).fill("Cold, bright, <b>worth it</b> 🌄");
  await app.pressButton("Save note");
  await expect(app.getButton("Edit note")).toBeVisible();

  await page.goto("/trail?date=2027-01-06");

  await expect(app.getDialog()).toContainText("Cold, bright, <b>worth it</b> 🌄");
});

test("an over-long note is neither cut nor discarded", async ({ app, page }) => {
  await app.openApp({ now, journey: { dayIndex: 9 } });
  await app.openTab("Trail");
  await app.openDay(9);
  await app.pressButton("Add a note");
  await page.getByRole("textbox", { name: "Note" }).fill("a".repeat(5001));

  await app.pressButton("Close");
  await app.pressButton("Keep editing");

  await expect(app.getDialog()).toContainText("This one is 1 over.");
});

test("yesterday can be finished from its sheet", async ({ app, page }) => {
  await app.openApp({ now, journey: { dayIndex: 9, missionCount: 1, unfinishedDayIndexes: [8] } });
  await app.openTab("Trail");
  await app.openDay(8);

  await app.getDialog().getByRole("checkbox").check();

  await app.pressButton("Close");
  await expect(app.getText("1 forgiven day left")).toBeVisible();
});

test("a rest moves the finish, and ending it early moves it back", async ({ app, page }) => {
  await app.openApp({ now, journey: { dayIndex: 9 } });
  await app.openTab("Trail");
  await app.pressButton("Rest");
  await page.getByRole("radio", { name: "3", exact: true }).click();
  await app.pressButton("Plan this rest");
  await expect(app.getText("Finish on 22 March")).toBeVisible();

  await app.pressButton("Rest");
  await app.pressButton("End the rest early");

  await expect(app.getText("Finish on 19 March")).toBeVisible();
});

test("Progress shows the figures and opens an earlier run", async ({ app, page }) => {
  await app.openApp({ now, journey: { dayIndex: 9, policy: "reset", unfinishedDayIndexes: [6] } });
  await app.openTab("Trail");
  await app.pressButton("Progress");
  await expect(page.getByLabel("7 days walked")).toBeVisible();

  await app.pressButton(/^Walk 1/);
  await app.openDay(6);

  await expect(app.getDialog()).toContainText("A fresh trail began after this day.");
});

test("a new challenge can start from an earlier one's missions", async ({ app }) => {
  await app.openApp({ now, journey: { dayIndex: 9, challengeCount: 2 } });
  await app.openTab("Settings");
  await app.pressButton("End challenge");
  await app.pressDialogButton("End challenge");
  await expect(app.getHeading("This walk is at rest")).toBeVisible();
  await app.openTab("Trail");
  await app.pressButton("Progress");
  await app.pressButton(/Began 21 October 2026/);

  await app.pressButton("Walk again with these missions");
  await app.pressButton("Next");
  await app.pressButton("Continue with Grace");
  await app.pressButton("Begin");

  await expect(app.getHeading("Day 1 of 75")).toBeVisible();
  await expect(app.getMission("Read ten pages")).toBeVisible();
});
