import { expect } from "@playwright/test";

export const BERLIN = {
  name: "Berlin",
  region: "Berlin",
  country: "Germany",
  lat: 52.52,
  lon: 13.4,
};

/** Gives the app a typed `city` and a forecast for it that is fresh enough not to be refetched. */
export function setSky(page, weather, city = BERLIN) {
  return page.evaluate(
    ([forecast, manualCity]) => {
      const { services, store } = globalThis.cairnlightDev;
      const now = services.clock.now().getTime();
      const cache = {
        lat: manualCity.lat,
        lon: manualCity.lon,
        fetchedAt: now,
        cloudPct: 50,
        tempC: 14,
        ...forecast,
      };
      store.dispatch({
        type: "sky/skyChanged",
        payload: { locationMode: "manual", manualCity, cache, lastRefreshAt: now },
      });
    },
    [weather, city],
  );
}

export function waitForPainting(page) {
  return expect(page.getByTestId("painting").last()).toHaveCSS("opacity", "1");
}

export function countRunningAnimations(page) {
  return page.evaluate(
    () => document.getAnimations().filter(({ playState }) => playState === "running").length,
  );
}
