import { enableCloudCopy, openSettingsRow } from "./support/backupSteps";
import { expect, test } from "./support/fixtures";
import { BACKEND_URL, DEV_URL } from "./support/ports";

/** Records every request other than a GET of the app's own files. */
function recordRequests(context) {
  const requests = [];
  context.on("request", (request) => {
    const isAppFile = new URL(request.url()).origin === DEV_URL && request.method() === "GET";
    if (!isAppFile) requests.push(request);
  });
  return requests;
}

function listRoutes(requests) {
  const urls = requests.map((request) => new URL(request.url()));
  return [...new Set(urls.map(({ origin, pathname }) => `${origin}/${pathname.split("/")[1]}`))];
}

test("a whole journey requests nothing but the weather", async ({ app, context, page }) => {
  const requests = recordRequests(context);
  await app.openApp();
  await app.beginClassicChallenge();
  await app.chooseCity("berlin");
  await openSettingsRow(app, "Health");
  await page.getByRole("switch", { name: "Read from Sample Health" }).check();
  await app.pressButton("Back");
  await app.openTab("Today");
  await app.pressButton("Open dev panel");
  await app.pressButton("45 min workout");
  await app.pressButton("45 min workout — count it?");
  await app.pressDialogButton("Count it");
  await app.setClock("2027-01-05T09:00");
  await app.pressButton("Walk on");
  await app.callDevApi("loadJourney", { dayIndex: 75 });
  await app.callDevApi("addSampleMedia", 2);
  await app.tickAllMissions();
  await app.pressButton("See your finish postcard");
  await Promise.all([page.waitForEvent("download"), app.pressButton(/^Share/)]);
  await openSettingsRow(app, "Export and import");
  await Promise.all([page.waitForEvent("download"), app.pressButton(/^Export my journey/)]);

  const descriptions = new Set(requests.map((request) => `${request.method()} ${request.url()}`));
  expect([...descriptions]).toEqual([`GET ${BACKEND_URL}/weather?lat=52.52&lon=13.41`]);
});

test("the cloud copy and feedback add only their own routes", async ({ app, context, page }) => {
  const requests = recordRequests(context);
  await app.openApp({ journey: { dayIndex: 1 } });

  await enableCloudCopy(app);
  await app.pressButton("Back");
  await app.pressButton("Send feedback");
  await page.getByRole("textbox", { name: "Your message" }).fill("A lovely trail");
  await app.pressButton("Send");

  await expect
    .poll(() => listRoutes(requests))
    .toEqual([`${BACKEND_URL}/backup`, `${BACKEND_URL}/feedback`]);
});
