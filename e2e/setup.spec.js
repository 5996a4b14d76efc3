import { expect, expectNoAxeViolations, test } from "./support/fixtures";
import { RELEASE_URL } from "./support/ports";

const MISSION_ROW_NAME = /, (Workout|Water|Mindful|Photo|Reading|Diet|Other)\b/;

const getAnswerField = (page) => page.getByRole("textbox", { name: "Your answer" });
const getRadio = (page, name) => page.getByRole("radio", { name, exact: true });

async function openGuide(app, devSettings) {
  await app.openApp({ devSettings: { voiceIntervalMs: 1, ...devSettings } });
  await app.pressButton("Start my challenge");
}

async function speakAnswer(app, voiceScript) {
  await app.callDevApi("setDevSetting", "voiceScript", voiceScript);
  await app.pressButton("Speak your answer");
  await expect(getAnswerField(app.page)).toHaveValue(voiceScript.replace(" | ", " "));
}

function expectMissionRows(app, expectedLabels) {
  const readLabels = () =>
    app.getButton(MISSION_ROW_NAME).evaluateAll((rows) => rows.map((row) => row.ariaLabel));
  return expect.poll(readLabels).toEqual(expectedLabels);
}

test("acceptance 1: Classic five lists five missions and Policy follows", async ({ app }) => {
  await openGuide(app);
  await app.pressButton("Classic five");
  await expect(app.getButton(MISSION_ROW_NAME)).toHaveCount(5);
  await expect(app.getButton(MISSION_ROW_NAME).last()).toBeInViewport();

  await app.pressButton("Next");

  await expect(app.getHeading("When life happens")).toBeVisible();
});

test("acceptance 2: a spoken mission keeps its words and gets its kind", async ({ app }) => {
  await openGuide(app);

  await speakAnswer(app, "read ten pages");

  await expectMissionRows(app, ["read ten pages, Reading · 10 pages"]);
});

test("acceptance 2: typing works where recognition is unavailable", async ({ app, page }) => {
  await page.goto(RELEASE_URL);
  await app.pressButton("Start my challenge");
  await app.pressButton("Speak your answer");
  await expect(app.getText("Typing works just as well")).toBeVisible();

  await app.pressButton("Type");
  await page.keyboard.type("read ten pages");

  await expectMissionRows(app, ["read ten pages, Reading · 10 pages"]);
});

test("three spoken answers set up a challenge", async ({ app, page }) => {
  await openGuide(app);
  await speakAnswer(app, "I want to read ten pages | drink 2,5 litres and call my sister");
  await app.pressButton("Next");
  await speakAnswer(app, "just on Sundays");
  await expect(page.getByRole("checkbox", { name: "Sunday" })).toBeChecked();
  await app.pressButton("Next");
  await speakAnswer(app, "reset, no wait, freeze it");
  await app.pressButton("Next");
  await app.pressButton("Continue with Freeze");
  await app.pressButton("Begin");

  for (const name of ["read ten pages", "drink 2,5 litres", "call my sister"]) {
    await expect(app.getMission(name)).toBeVisible();
  }
});

test("a double tap opens one screen", async ({ app, page }) => {
  await app.openApp();
  await app.pressButtonTwice("Start my challenge");
  await getAnswerField(page).fill("floss");
  await app.pressButtonTwice("Next");
  await expect(app.getText("Question 2 of 3")).toBeVisible();

  await app.pressButton("Back");
  await expect(app.getText("Question 1 of 3")).toBeVisible();
  await app.pressButton("Back");

  await expect(app.getButton("Start my challenge")).toBeVisible();
});

test("a refused microphone is explained", async ({ app, page }) => {
  await openGuide(app, { voiceAccess: "denied" });

  await app.pressButton("Speak your answer");

  await expect(app.getText("The microphone is off for Cairnlight")).toBeVisible();
});

test("one tap joins a wrong split and one tap splits it again", async ({ app, page }) => {
  await openGuide(app);
  await getAnswerField(page).fill("call Gran and tell a story");

  await app.pressButton(/^Join/);
  await expectMissionRows(app, ["call Gran and tell a story, Other"]);

  await app.pressButton(/^Split/);
  await expectMissionRows(app, ["call Gran, Other", "tell a story, Other"]);
});

test("a litre target edited to 3,5 is 3.5 litres", async ({ app, page }) => {
  await openGuide(app);
  await getAnswerField(page).fill("drink 2,5 litres");
  await app.pressButton(MISSION_ROW_NAME);

  await page.getByLabel("Daily target").fill("3,5");
  await app.pressDialogButton("Save");

  await expectMissionRows(app, ["drink 2,5 litres, Water · 3.5 litres"]);
});

test("the editor changes a mission's kind and order", async ({ app, page }) => {
  await openGuide(app);
  await getAnswerField(page).fill("floss\nقراءة عشر صفحات");
  await app.pressButton(/^قراءة/);

  await getRadio(page, "Reading").click();
  await app.pressDialogButton("Move up");
  await app.pressDialogButton("Save");

  await expectMissionRows(app, ["قراءة عشر صفحات, Reading", "floss, Other"]);
});

test("a preset asks before it replaces the user's missions", async ({ app, page }) => {
  await openGuide(app);
  await getAnswerField(page).fill("floss");

  await app.pressButton("Classic five");
  await app.pressDialogButton("Add to mine");

  await expect(app.getButton(MISSION_ROW_NAME)).toHaveCount(6);
});

test("a paste over 20,000 characters is refused and the answer is kept", async ({ app, page }) => {
  await openGuide(app);
  await getAnswerField(page).fill("floss");

  await getAnswerField(page).fill("walk ".repeat(4001));

  await expect(app.getText(/up to 20,000 characters/)).toBeVisible();
  await expect(getAnswerField(page)).toHaveValue("floss");
});

test("the answer and unsaved editor text survive a reload", async ({ app, page }) => {
  await openGuide(app);
  await getAnswerField(page).fill("floss and");
  await app.pressButton("Add a mission");
  await page.getByRole("textbox", { name: "Mission" }).fill("swim 800m");

  await app.reloadApp();
  await app.pressDialogButton("Save");

  await expect(getAnswerField(page)).toHaveValue("floss and");
  await expectMissionRows(app, ["floss, Other", "swim 800m, Workout · 0.8 km"]);
});

test("each question passes axe", async ({ app, page }) => {
  await openGuide(app);
  for (const questionNo of [1, 2, 3]) {
    await expect(app.getText(`Question ${questionNo} of 3`)).toBeVisible();
    await getAnswerField(page).fill("floss, eat fruit and veg, floss");
    await expectNoAxeViolations(page);
    await app.pressButton("Next");
  }
});

test("a new challenge and its first tick survive a reload", async ({ app }) => {
  await app.openApp();
  await app.beginClassicChallenge();
  await app.getMission("Read 10 pages").click();

  await app.reloadApp();

  await expect(app.getMission("Read 10 pages")).toBeChecked();
});
