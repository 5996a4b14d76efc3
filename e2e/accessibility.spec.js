import { expect, expectNoAxeViolations, test } from "./support/fixtures";
import { SCREEN_TOURS } from "./support/screenTours";
import { doubleTextSize, listOverflowingText } from "./support/textScale";

for (const [groupName, runTour] of Object.entries(SCREEN_TOURS)) {
  test(`axe finds nothing on the ${groupName} screens, light or dark`, async ({ app, page }) => {
    test.slow();
    await runTour(app, async (screenName) => {
      for (const colorScheme of ["dark", "light"]) {
        await page.emulateMedia({ colorScheme });
        await test.step(`${screenName}, ${colorScheme}`, () => expectNoAxeViolations(page));
      }
    });
  });

  test(`the ${groupName} screens fit 320 px with text at 200%`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await runTour(app, async (screenName) => {
      await page.evaluate(doubleTextSize);
      await expect.poll(() => page.evaluate(listOverflowingText), screenName).toEqual([]);
    });
  });
}

test("a tablet shows the app in a centred column", async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.openApp({ journey: { dayIndex: 1 } });
  expect(await page.getByRole("main").boundingBox()).toMatchObject({ x: 170, width: 480 });
});

test("the keyboard reaches nothing on a tab that is not shown", async ({ app, page }) => {
  await app.openApp({ journey: { dayIndex: 1 } });
  await app.openTab("Settings");
  await app.getButton(/^Name/).focus();

  await page.keyboard.press("Shift+Tab");

  await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
});

test("Escape closes a sheet and returns the focus", async ({ app, page }) => {
  await app.openApp({ journey: { dayIndex: 1 } });
  const openButton = app.getButton("Log an amount: Read ten pages");
  await openButton.press("Enter");
  // The modal attaches its Escape listener in the same effect pass that moves the focus into it.
  await expect(page.locator('[role="dialog"]:focus-within')).toBeVisible();

  await page.keyboard.press("Escape");

  await expect(app.getDialog()).toBeHidden();
  await expect(openButton).toBeFocused();
});
