import { expect, test } from "./support/fixtures";

test.beforeEach(({ app }) => app.openApp({ now: "2027-01-12T09:00", journey: { dayIndex: 9 } }));

test("53 fast taps across rows are all stored", async ({ app, page }) => {
  await page.getByRole("checkbox").evaluateAll((rows) => {
    for (let index = 0; index < 53; index += 1) rows[index % rows.length].click();
  });

  await app.reloadApp();

  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(3);
});

test("Space ticks the focused mission", async ({ app }) => {
  await app.getMission("Read ten pages").press("Space");
  await expect(app.getMission("Read ten pages")).toBeChecked();
});

test("a swipe to the right ticks a mission once", async ({ app, page }) => {
  const row = app.getMission("Read ten pages");
  const { x, y } = await row.getByTestId("swipe-area").boundingBox();

  await page.mouse.move(x + 40, y + 25);
  await page.mouse.down();
  await page.mouse.move(x + 170, y + 25, { steps: 8 });
  await page.mouse.up();

  await app.reloadApp();
  await expect(row).toBeChecked();
});

test("amounts add up and tick the mission at its target", async ({ app, page }) => {
  await app.pressButton("Log an amount: Read ten pages");
  await app.pressButton("+5 pages");
  await app.pressButton("+1 page");
  await expect(app.getDialog()).toContainText("6 of 10 pages");

  await page.getByLabel("Another amount, in pages").fill("4");
  await app.pressButton("Add");
  await app.pressButton("Done");

  await expect(app.getMission("Read ten pages")).toBeChecked();
});

test("undo removes the last amount", async ({ app }) => {
  await app.pressButton("Log an amount: Drink three litres of water");
  await app.pressButton("+250 ml");
  await app.pressButton("+500 ml");

  await app.pressButton("Undo 500 ml");

  await expect(app.getDialog()).toContainText("250 ml of 3 litres");
});

test("a second tab shows a message, and opens once the first is closed", async ({
  context,
  page,
}) => {
  const secondPage = await context.newPage();
  await secondPage.goto("/");
  await expect(secondPage.getByText("Cairnlight is open in another tab")).toBeVisible();

  await page.close();
  await secondPage.getByRole("button", { name: "Try again" }).click();

  await expect(secondPage.getByRole("heading", { name: "Day 9 of 75" })).toBeVisible();
});

test("an unknown link leads back to Today", async ({ app, page }) => {
  await page.goto("/no/such/page");
  await app.pressButton("Back to the trail");
  await expect(app.getHeading("Day 9 of 75")).toBeVisible();
});
