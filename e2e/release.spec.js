import { expect, test } from "./support/fixtures";
import { RELEASE_URL } from "./support/ports";

const MISSION = "read ten pages";

/** Moves the browser's clock, then signals a return to the foreground. */
async function resumeAt(page, instant) {
  await page.clock.setSystemTime(instant);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}

const getInstant = (dateCount) => new Date(Date.UTC(2027, 0, 3 + dateCount, 11));

async function beginChallenge(app, policy) {
  await app.pressButton("Start my challenge");
  for (const answer of [MISSION, "no photos", policy]) {
    const field = app.page.getByRole("textbox", { name: "Your answer" });
    await expect(field).toBeEmpty();
    await field.fill(answer);
    await app.pressButton("Next");
  }
  await app.pressButton(`Continue with ${policy}`);
  await app.pressButton("Begin");
}

/** Ticks each day from `firstDayIndex` to `lastDayIndex`, starting on date `firstDateCount`. */
async function walkDays(app, { firstDayIndex, lastDayIndex, firstDateCount }) {
  for (let dayIndex = firstDayIndex; dayIndex <= lastDayIndex; dayIndex += 1) {
    await resumeAt(app.page, getInstant(firstDateCount + dayIndex - firstDayIndex));
    await app.getHeading(`Day ${dayIndex} of 75`).waitFor();
    await app.getMission(MISSION).dispatchEvent("click");
  }
}

const POLICY_CASES = [
  { policy: "Grace", dialogTitle: "Yesterday is forgiven", nextDayIndex: 11, finish: "19 Mar" },
  { policy: "Freeze", dialogTitle: "Yesterday is frozen", nextDayIndex: 10, finish: "20 Mar" },
  { policy: "Reset", dialogTitle: "A fresh trail begins", nextDayIndex: 1, finish: "29 Mar" },
];

for (const { policy, dialogTitle, nextDayIndex, finish } of POLICY_CASES) {
  test(`the release build reaches Day 75 under ${policy} after a miss on Day 10`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.clock.setSystemTime(getInstant(1));
    await page.goto(RELEASE_URL);
    await beginChallenge(app, policy);
    await walkDays(app, { firstDayIndex: 1, lastDayIndex: 9, firstDateCount: 1 });

    await resumeAt(page, getInstant(11));
    await expect(app.getDialog()).toContainText(dialogTitle);
    await app.pressButton("Walk on");
    await walkDays(app, { firstDayIndex: nextDayIndex, lastDayIndex: 75, firstDateCount: 11 });

    await app.pressButton("Stay a while");
    await expect(app.getHeading("You walked all the way")).toBeVisible();
    await expect(app.getText(`4 Jan to ${finish} 2027`)).toBeVisible();
  });
}
