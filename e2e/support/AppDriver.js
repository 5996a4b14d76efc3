import { expect } from "@playwright/test";
import { BACKEND_URL } from "./ports";

/** Drives the dev build. `localDateTime` parameters are ISO strings without an offset. */
export default class AppDriver {
  constructor(page) {
    this.page = page;
  }

  /** Opens the app at `now`. `journey` takes the options of `generateJourneyRows`. */
  async openApp({ now = "2027-01-04T09:00", journey, devSettings = {} } = {}) {
    await this.page.addInitScript(
      ([localDateTime, settings]) => {
        const key = "cairnlight-dev-settings";
        if (localStorage.getItem(key) !== null) return;
        const clockOffsetMs = new Date(localDateTime) - Date.now();
        localStorage.setItem(key, JSON.stringify({ clockOffsetMs, ...settings }));
      },
      [now, { backendUrl: BACKEND_URL, ...devSettings }],
    );
    await this.page.goto("/");
    await this.waitUntilReady();
    if (journey) {
      await this.callDevApi("loadJourney", journey);
      await expect(this.page.getByRole("tablist", { includeHidden: true })).toBeAttached();
    }
  }

  async reloadApp() {
    await this.page.evaluate(async () => {
      const { services, store } = globalThis.cairnlightDev;
      await services.database.waitForIdle();
      await store.persistor.flush();
    });
    await this.page.reload();
    await this.waitUntilReady();
  }

  waitUntilReady() {
    return this.page.waitForFunction(() => globalThis.cairnlightDev !== undefined);
  }

  callDevApi(method, ...parameters) {
    return this.page.evaluate(
      ([name, values]) => globalThis.cairnlightDev[name](...values),
      [method, parameters],
    );
  }

  setClock(localDateTime) {
    return this.callDevApi("setClock", localDateTime);
  }

  /** Sets the clock just before the end of `date` and waits for the running clock to pass it. */
  async passMidnight(date) {
    await this.setClock(`${date}T23:59:59.500`);
    await this.page.waitForFunction(
      (previousDate) => globalThis.cairnlightDev.store.getState().journey.today > previousDate,
      date,
    );
  }

  getTrace() {
    return this.callDevApi("getTrace");
  }

  /** A string `name` must match the whole accessible name. */
  getButton(name) {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Skips hidden tabs, which stay mounted and which text locators would otherwise match. */
  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getHeading(name) {
    return this.page.getByRole("heading", { name, exact: true });
  }

  getMission(name) {
    return this.page.getByRole("checkbox", { name, exact: true });
  }

  getDialog() {
    return this.page.getByRole("dialog");
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  /** Sends both clicks before the app can render, as a busy phone would queue them. */
  pressButtonTwice(name) {
    return this.getButton(name).evaluate((button) => {
      button.click();
      button.click();
    });
  }

  pressDialogButton(name) {
    return this.getDialog().getByRole("button", { name, exact: true }).click();
  }

  openTab(name) {
    return this.page.getByRole("tab", { name, exact: true }).click();
  }

  openDay(dayIndex) {
    return this.getButton(new RegExp(`^Day ${dayIndex},`)).press("Enter");
  }

  /** Chooses the first city that matches `query`, and returns to Settings. */
  async chooseCity(query) {
    await this.openTab("Settings");
    await this.pressButton(/^Real sky/);
    await this.page.getByRole("radio", { name: /^A city/ }).click();
    await this.page.getByRole("textbox", { name: "City or town" }).fill(query);
    await this.getButton(new RegExp(`^${query}`, "i"))
      .first()
      .click();
    await expect(this.getHeading("Your real sky")).toBeVisible();
    await this.pressButton("Back");
  }

  async tickAllMissions() {
    const checkboxes = this.page.getByRole("checkbox");
    await expect(checkboxes.first()).toBeVisible();
    for (const checkbox of await checkboxes.all()) await checkbox.check();
  }

  /** Goes from Welcome to Today with the classic preset. */
  async beginClassicChallenge() {
    await this.pressButton("Start my challenge");
    await this.pressButton("Classic five");
    await this.pressButton("Next");
    await this.pressButton("Continue with Grace");
    await this.pressButton("Begin");
    await expect(this.getHeading("Day 1 of 75")).toBeVisible();
  }
}
