import { expect, test } from "./support/fixtures";
import { BACKEND_URL } from "./support/ports";

test.beforeEach(({ app }) => app.openApp({ now: "2027-01-12T09:00", journey: { dayIndex: 9 } }));

test("acceptance 7: offline, Today shows the cached sky and no error", async ({
  app,
  context,
  page,
}) => {
  await app.chooseCity("berlin");
  await app.openTab("Today");
  await expect(app.getText(/14°/)).toBeVisible();
  await context.route(`${BACKEND_URL}/**`, (route) => route.abort("internetdisconnected"));
  await app.reloadApp();

  const abortedRequest = page.waitForEvent("requestfailed", (request) =>
    request.url().includes("/weather"),
  );
  await app.setClock("2027-01-12T15:00");
  await abortedRequest;

  await expect(app.getText(/14°/)).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("the device's position is sent with two decimals", async ({ app, context, page }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 52.520008, longitude: 13.414954 });
  await app.openTab("Settings");
  await app.pressButton(/^Real sky/);

  const weatherRequest = page.waitForRequest(/\/weather/);
  await page.getByRole("radio", { name: /^Where I am/ }).click();

  expect(new URL((await weatherRequest).url()).search).toBe("?lat=52.52&lon=13.41");
});
