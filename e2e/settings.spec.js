import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ app }) => {
  await app.openApp({ now: "2027-01-12T09:00", journey: { dayIndex: 9 } });
  await app.openTab("Settings");
});

test("the challenge can be renamed", async ({ app, page }) => {
  await app.pressButton(/^Name/);
  await page.getByRole("textbox", { name: "Challenge name" }).fill("Winter walk");
  await app.pressButton("Save");
  await expect(app.getButton("Name, Winter walk")).toBeVisible();
});

test("a mission added mid-challenge appears on Today", async ({ app, page }) => {
  await app.pressButton("Missions and photo days");
  await app.pressButton("Add a mission");
  await page.getByRole("textbox", { name: "Mission" }).fill("Call my sister");
  await app.pressButton("Save");

  await app.pressButton("Back");
  await app.openTab("Today");

  await expect(app.getMission("Call my sister")).toBeVisible();
});

test("closing a sheet asks before it discards typed text", async ({ app, page }) => {
  await app.pressButton(/^Name/);
  await page.getByRole("textbox", { name: "Challenge name" }).fill("Winter walk");

  await app.pressButton("Close");
  await expect(page.getByRole("alert")).toHaveText("This isn’t saved yet. Discard it?");
  await app.pressButton("Discard");

  await expect(app.getButton("Name, My seventy-five")).toBeVisible();
});

test("a double tap on Save adds one mission", async ({ app, page }) => {
  await app.pressButton("Missions and photo days");
  await app.pressButton("Add a mission");
  await page.getByRole("textbox", { name: "Mission" }).fill("Call my sister");

  await app.pressButtonTwice("Save");
  await app.reloadApp();

  await expect(app.getButton(/^Call my sister/)).toHaveCount(1);
});

test("a mission removed mid-challenge leaves Today", async ({ app, page }) => {
  await app.pressButton("Missions and photo days");
  await app.pressButton(/^Read ten pages/);
  await app.pressButton("Remove mission");

  await app.pressButton("Back");
  await app.openTab("Today");

  await expect(page.getByRole("checkbox")).toHaveCount(4);
});

test("the theme survives a reload", async ({ app, page }) => {
  await page.getByRole("radio", { name: "Dark" }).click();
  await app.reloadApp();
  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(14, 14, 16)");
});

test("a reminder is scheduled at the chosen time", async ({ app, page }) => {
  await app.pressButton(/^Reminders/);
  await page.getByRole("switch", { name: "Daily reminder" }).click();

  await page.getByLabel("Reminder time").fill("18:30");

  const getFirstReminder = async () =>
    (await app.callDevApi("getDevSetting", "scheduledReminders"))?.[0];
  await expect.poll(getFirstReminder).toMatchObject({ localDateTime: "2027-01-12T18:30" });
});
