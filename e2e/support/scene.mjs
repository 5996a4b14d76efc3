import { expect } from "@playwright/test";

const BERLIN = { name: "Berlin", region: "Berlin", country: "Germany", lat: 52.52, lon: 13.4 };

/** Puts the dev build in Berlin, with `weather` both cached and served by the stand-in. */
export function setSky(page, weather) {
  return page.evaluate(
    async ([forecast, manualCity]) => {
      const { services, setDevSetting, store } = globalThis.cairnlightDev;
      await setDevSetting("backendWeather", forecast);
      const now = services.clock.now().getTime();
      const cache = { ...forecast, lat: manualCity.lat, lon: manualCity.lon, fetchedAt: now };
      store.dispatch({
        type: "sky/skyChanged",
        payload: { locationMode: "manual", manualCity, cache, lastRefreshAt: now },
      });
    },
    [{ cloudPct: 50, tempC: 14, ...weather }, BERLIN],
  );
}

/** Skips the painting of a hidden tab. */
export function getScenePart(page, testId) {
  return page.getByTestId(testId).filter({ visible: true });
}

export function waitForPainting(page) {
  return expect(getScenePart(page, "painting").last()).toHaveCSS("opacity", "1", {
    timeout: 30_000,
  });
}

export function countRunningAnimations(page) {
  return page.evaluate(
    () => document.getAnimations().filter(({ playState }) => playState === "running").length,
  );
}

/** Headless Chromium never hides a page, so this sets the state and sends the event. */
export function setPageVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { configurable: true, value });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}
