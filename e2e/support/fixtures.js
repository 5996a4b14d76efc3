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
  // Legacy mode skips the extra page that axe opens for frames, which the app does not have.
  // `resultTypes` runs every rule but builds no selectors for the nodes that pass.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const summaries = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
  expect(summaries).toEqual([]);
}
