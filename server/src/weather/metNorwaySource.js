const TIMEOUT_MS = 6000;
const DEFAULT_LIFETIME_MS = 30 * 60_000;
const MIN_LIFETIME_MS = 1000;
const MIN_PAUSE_MS = 10 * 60_000;
const HOUR_MS = 3_600_000;
const PERIOD_HOURS = [1, 6, 12];
const MAX_STEP_COUNT = 12;

// CC BY 4.0 requires the credit, a link to the licence and a note that the data was changed.
const CREDIT = {
  text: "Based on data from MET Norway, simplified (CC BY 4.0)",
  url: "https://creativecommons.org/licenses/by/4.0/",
};

/** The source refused the request. If `pauseMs` is set, all requests must stop for that long. */
class ForecastStatusError extends Error {
  constructor({ headers, status }) {
    super(`The forecast source returned status ${status}`);
    this.name = "ForecastStatusError";
    this.status = status;
    if (status === 403 || status === 429) {
      const retryAfterMs = Number.parseInt(headers.get("retry-after"), 10) * 1000;
      this.pauseMs = Math.max(retryAfterMs || 0, MIN_PAUSE_MS);
    }
  }
}

/** Returns a parser that converts the source's timestamps to epoch times on the local clock. */
function createTimeParser(headers, now) {
  const clockSkewMs = now - Date.parse(headers.get("date")) || 0;
  return (timestamp) => Date.parse(timestamp) + clockSkewMs;
}

/** Returns the step for a timeseries entry, or null if the entry is incomplete. */
function parseStep({ time, data }, parseTime) {
  const getSymbolCode = (hours) => data[`next_${hours}_hours`]?.summary?.symbol_code;
  const periodHours = PERIOD_HOURS.find(getSymbolCode);
  const { air_temperature: tempC, cloud_area_fraction: cloudPct } = data.instant.details;
  if (!periodHours || !Number.isFinite(tempC) || !Number.isFinite(cloudPct)) return null;
  const endsAt = parseTime(time) + periodHours * HOUR_MS;
  return { endsAt, symbolCode: getSymbolCode(periodHours), cloudPct, tempC };
}

/** A forecast source over Locationforecast 2.0. `contact` identifies the operator to MET Norway. */
export function createMetNorwaySource({ url, contact }) {
  function requestForecast({ lat, lon }, lastModified) {
    const requestUrl = new URL(url);
    requestUrl.searchParams.set("lat", lat);
    requestUrl.searchParams.set("lon", lon);
    const headers = { "user-agent": `Cairnlight/1.0 ${contact}` };
    if (lastModified) headers["if-modified-since"] = lastModified;
    return fetch(requestUrl, { headers, signal: AbortSignal.timeout(TIMEOUT_MS) });
  }

  /** Resolves to { steps, lastModified, expiresAt }. `cachedForecast` is revalidated if given. */
  async function fetchForecast({ location, cachedForecast, getTime, log }) {
    const response = await requestForecast(location, cachedForecast?.lastModified);
    const { headers, status } = response;
    const body = await response.text();
    if (!response.ok && status !== 304) throw new ForecastStatusError(response);
    if (status === 203) log.warn("Status 203: the API version in FORECAST_URL is deprecated");

    const now = getTime();
    const parseTime = createTimeParser(headers, now);
    const statedExpiry = parseTime(headers.get("expires")) || now + DEFAULT_LIFETIME_MS;
    const expiresAt = Math.max(statedExpiry, now + MIN_LIFETIME_MS);
    if (status === 304 && cachedForecast) return { ...cachedForecast, expiresAt };

    const { timeseries } = JSON.parse(body).properties;
    const steps = timeseries
      .map((entry) => parseStep(entry, parseTime))
      .filter((step) => step?.endsAt > now)
      .slice(0, MAX_STEP_COUNT);
    if (steps.length === 0) throw new RangeError("timeseries has no current entry");
    return { steps, lastModified: headers.get("last-modified"), expiresAt };
  }

  return { credit: CREDIT, fetchForecast };
}
