import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import AppDriver from "./AppDriver";

export { expect };

/** Adds the `app` driver, and fails any test during which the page throws. */
export const test = base.extend({
  async app({ page }, provideFixture) {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.message));
    await provideFixture(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

export async function expectNoAxeViolations(page) {
  // The app has no frames, so the extra page that the default mode opens for them is skipped.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const summaries = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
  expect(summaries).toEqual([]);
}
