import { randomUUID } from "node:crypto";
import { expect, expectNoAxeViolations, test } from "./support/fixtures";
import { BACKEND_URL } from "./support/ports";

const SENT_MESSAGE = "Your feedback was sent. Thank you.";

const getMessageField = (page) => page.getByRole("textbox", { name: "Your message" });

async function openFeedback(app, devSettings) {
  await app.openApp({ now: "2027-01-12T09:00", journey: { dayIndex: 5 }, devSettings });
  await app.openTab("Settings");
  await app.pressButton("Send feedback");
}

async function listReceivedMessages(request, text) {
  const messages = await (await request.get(`${BACKEND_URL}/dev/feedback`)).json();
  return messages.filter((message) => message.text === text);
}

test("feedback carries exactly the diagnostics that were shown", async ({ app, page, request }) => {
  const text = randomUUID();
  await openFeedback(app);
  await getMessageField(page).fill(text);
  await page.getByRole("switch", { name: "Include diagnostics" }).check();
  const shownValues = await page.getByRole("listitem").locator("> :last-child").allTextContents();
  await expectNoAxeViolations(page);
  await app.pressButton("Send");

  await expect(app.getText(SENT_MESSAGE)).toBeVisible();
  const [{ diagnostics }] = await listReceivedMessages(request, text);
  expect(Object.values(diagnostics)).toEqual(shownValues);
  expect(diagnostics).toEqual({
    appVersion: expect.stringMatching(/^[\d.]+$/),
    system: "Browser",
    timeZone: "Europe/Berlin",
    dayIndex: "5",
    policy: "grace",
    sceneId: "summit",
  });
});

test("feedback written during an outage arrives once after a restart", async ({
  app,
  page,
  request,
}) => {
  const text = randomUUID();
  await openFeedback(app, { backendFailure: true });
  await getMessageField(page).fill(text);
  await app.pressButton("Send");
  await expect(app.getText(/^Your feedback is saved/)).toBeVisible();
  await app.pressButton("Send feedback");
  await expect(app.getText("1 message waiting to be sent")).toBeVisible();

  await app.callDevApi("setDevSetting", "backendFailure", false);
  await app.reloadApp();
  await expect
    .poll(() => listReceivedMessages(request, text))
    .toEqual([expect.objectContaining({ diagnostics: null })]);
});

test("feedback that is too long is refused, and kept after leaving the form", async ({
  app,
  page,
}) => {
  const text = "a".repeat(5001);
  await openFeedback(app);
  await getMessageField(page).fill(text);
  await app.pressButton("Send");
  await expect(page.getByRole("alert")).toHaveText(/up to 5000 characters/);

  await app.pressButton("Back");
  await app.pressButton("Send feedback");
  await expect(getMessageField(page)).toHaveValue(text);
});

test("a build with no backend says that feedback is unavailable", async ({ app, page }) => {
  await openFeedback(app, { backendUrl: null });
  await expect(app.getHeading("Feedback isn’t available")).toBeVisible();
  await expectNoAxeViolations(page);
});
