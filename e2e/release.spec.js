import { expect, test } from "./support/fixtures";
import { RELEASE_URL } from "./support/ports";

/** Moves the browser's clock, then signals a return to the foreground. */
async function resumeAt(page, instant) {
  await page.clock.setSystemTime(instant);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}

const getDayInstant = (dayIndex) => new Date(Date.UTC(2027, 0, 3 + dayIndex, 11));

test("the release build runs a whole challenge, and a miss on Day 10 counts", async ({
  app,
  page,
}) => {
  test.slow();
  await page.clock.setSystemTime(getDayInstant(1));
  await page.goto(RELEASE_URL);
  await app.beginClassicChallenge();

  for (let dayIndex = 1; dayIndex <= 75; dayIndex += 1) {
    await resumeAt(page, getDayInstant(dayIndex));
    if (dayIndex === 11) {
      await expect(app.getDialog()).toContainText("Yesterday is forgiven");
      await app.pressButton("Walk on");
    }
    await expect(app.getHeading(`Day ${dayIndex} of 75`)).toBeAttached();
    if (dayIndex !== 10)
      await page.getByRole("checkbox").evaluateAll((rows) => rows.forEach((row) => row.click()));
  }

  await app.pressButton("Stay a while");
  await expect(app.getHeading("You walked all the way")).toBeVisible();
});
