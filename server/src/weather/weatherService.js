import { setTimeout as sleep } from "node:timers/promises";
import { ApiError } from "../errors.js";

// At most 17 upstream requests a second from all processes together. MET Norway allows 20.
const REQUEST_INTERVAL_MS = 60;
const LEASE_DURATION_MS = 10_000;
const LEASE_WAIT_TIMEOUT_MS = 7000;
const ERROR_CACHE_MS = 60_000;

const roundCoordinate = (degrees) => Number(degrees.toFixed(2));

/** Serves weather from the cache in `store`, with one upstream request for all callers. */
export function createWeatherService({ store, forecastSource, getTime, log }) {
  const pendingLoads = new Map();

  function findCurrentStep(forecast) {
    const now = getTime();
    return forecast?.steps.find(({ endsAt }) => endsAt > now);
  }

  /** After an error, resolves to the cached steps with a short expiry, which delays the retry. */
  async function fetchOrReuseForecast(location, storedForecast) {
    const cachedForecast = findCurrentStep(storedForecast) ? storedForecast : null;
    try {
      return await forecastSource.fetchForecast({ location, cachedForecast, getTime, log });
    } catch ({ name, status, cause, pauseMs }) {
      // The error's message is not logged, since it can quote a URL or body with coordinates.
      log.warn({ errorName: name, status, code: cause?.code }, "Forecast request failed");
      if (pauseMs) await store.pauseForecastRequests(getTime() + pauseMs);
      return { steps: [], ...cachedForecast, expiresAt: getTime() + ERROR_CACHE_MS };
    }
  }

  async function loadForecast(locationKey, location) {
    const deadline = getTime() + LEASE_WAIT_TIMEOUT_MS;
    while (true) {
      const storedForecast = await store.getForecast(locationKey);
      const now = getTime();
      if (storedForecast?.expiresAt > now) return storedForecast;

      const leaseStatus = await store.acquireForecastLease(locationKey, {
        now,
        leasedUntil: now + LEASE_DURATION_MS,
        nextRequestAt: now + REQUEST_INTERVAL_MS,
      });
      if (leaseStatus === "acquired") {
        const forecast = await fetchOrReuseForecast(location, storedForecast);
        await store.putForecast(locationKey, forecast);
        return forecast;
      }
      if (leaseStatus === "paused" || findCurrentStep(storedForecast) || now > deadline) {
        return storedForecast;
      }
      await sleep(REQUEST_INTERVAL_MS);
    }
  }

  function loadForecastOnce(location) {
    const locationKey = `${location.lat},${location.lon}`;
    if (!pendingLoads.has(locationKey)) {
      pendingLoads.set(
        locationKey,
        loadForecast(locationKey, location).finally(() => pendingLoads.delete(locationKey)),
      );
    }
    return pendingLoads.get(locationKey);
  }

  async function getWeather({ lat, lon }) {
    if (!forecastSource) {
      throw new ApiError("noForecast", { message: "Weather is off: FORECAST_CONTACT is unset" });
    }
    const location = { lat: roundCoordinate(lat), lon: roundCoordinate(lon) };
    const step = findCurrentStep(await loadForecastOnce(location));
    if (!step) throw new ApiError("noForecast");
    const { symbolCode, cloudPct, tempC } = step;
    return { symbolCode, cloudPct, tempC, credit: forecastSource.credit };
  }

  return { getWeather };
}
