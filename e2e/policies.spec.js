import { expect, test } from "./support/fixtures";

test("acceptance 3: grace forgives Day 3 at midnight", async ({ app }) => {
  await app.openApp({ now: "2027-01-06T09:00", journey: { dayIndex: 3, graceAllowance: 1 } });

  await app.passMidnight("2027-01-06");

  await expect(app.getDialog()).toContainText("Yesterday is forgiven");
  await app.pressButton("Walk on");
  await app.openTab("Trail");
  await expect(app.getButton("Day 3, forgiven")).toBeAttached();
  expect(await app.getTrace()).toMatchObject({ graceUsed: 1, dayIndex: 4 });
});

test("acceptance 4: a miss after the allowance is spent resets to Day 1", async ({ app }) => {
  const journey = { dayIndex: 5, graceAllowance: 1, unfinishedDayIndexes: [3] };
  await app.openApp({ now: "2027-01-08T09:00", journey });

  await app.passMidnight("2027-01-08");

  await app.pressButton("Walk on");
  await expect(app.getHeading("Day 1 of 75")).toBeVisible();
  expect(await app.getTrace()).toMatchObject({ restartCount: 1, endDate: "2027-03-24" });
});

test("acceptance 5: freeze moves the end date by one day", async ({ app, page }) => {
  await app.openApp({ now: "2027-01-06T09:00", journey: { dayIndex: 3, policy: "freeze" } });

  await app.passMidnight("2027-01-06");

  await app.pressButton("Walk on");
  await app.openTab("Trail");
  await expect(app.getText("Finish on 20 March")).toBeVisible();
  await expect(app.getButton("Day 3, today, frozen earlier")).toBeAttached();
});

test("finishing yesterday from the miss dialog lifts a reset", async ({ app }) => {
  await app.openApp({ now: "2027-01-12T09:00", journey: { dayIndex: 9, policy: "reset" } });
  await app.setClock("2027-01-13T01:30");

  await app.pressButton("I did these yesterday");
  await app.pressButton("Yes, count yesterday");

  await expect(app.getHeading("Day 10 of 75")).toBeVisible();
  await expect(app.getDialog()).toBeHidden();
});

test("the miss dialog waits for a sheet that was left open overnight", async ({ app, page }) => {
  await app.openApp({ now: "2027-01-06T22:00", journey: { dayIndex: 3 } });
  await app.pressButton("Log an amount: Read ten pages");
  await expect(app.getHeading("Read ten pages")).toBeVisible();

  await app.setClock("2027-01-07T07:00");
  await expect(page.locator("[aria-modal]")).toHaveAttribute("aria-label", "Read ten pages");
  await app.pressButton("Close");

  await expect(app.getHeading("Yesterday is forgiven")).toBeVisible();
});

test("one dialog covers a whole absence and shows once", async ({ app }) => {
  await app.openApp({ now: "2027-01-06T09:00", journey: { dayIndex: 3, policy: "freeze" } });
  await app.setClock("2027-01-09T09:00");
  await expect(app.getDialog()).toContainText("3 days are frozen");
  await app.pressButton("Walk on");

  await app.reloadApp();

  await app.getMission("Read ten pages").check();
  await expect(app.getDialog()).toBeHidden();
});
