import assert from "node:assert/strict";
import { test } from "node:test";
import { createMetNorwaySource } from "../src/weather/metNorwaySource.js";
import {
  buildEntry,
  buildForecastBody,
  LAST_MODIFIED,
  startForecastServer,
} from "./support/forecastServer.js";
import { assertError, buildTestApp, describeEachStore } from "./support/testApp.js";

const BERLIN_URL = "/weather?lat=52.52437&lon=13.41053";
const SYDNEY_URL = "/weather?lat=-33.87&lon=151.21";

const toTimestamp = (timeOfDay) => `2027-01-12T${timeOfDay}Z`;
const FORECAST_BODY = buildForecastBody([
  buildEntry(toTimestamp("08:00"), "fog"),
  buildEntry(toTimestamp("09:00"), "snow"),
  buildEntry(toTimestamp("10:00"), "cloudy"),
]);

describeEachStore("weather", (openStore) => {
  /** Each test has its own store, since the upstream throttle is shared. The time is 09:20. */
  async function setUpWeather(context) {
    let now = Date.parse(toTimestamp("09:20"));
    const getTime = () => now;
    const upstream = await startForecastServer(context, { body: FORECAST_BODY, getTime });
    const forecastSource = createMetNorwaySource({ url: upstream.url, contact: "ops@app.test" });
    const { store, closeStore } = await openStore();
    context.after(closeStore);

    const buildInstance = () => buildTestApp({ store, forecastSource, getTime });
    const app = buildInstance();
    function requestWeather({ url = BERLIN_URL, timeOfDay } = {}) {
      if (timeOfDay) now = Date.parse(toTimestamp(timeOfDay));
      return app.inject(url);
    }
    const getSymbolCode = async (options) => (await requestWeather(options)).json().symbolCode;
    return { buildInstance, getSymbolCode, requestWeather, store, upstream };
  }

  test("the current hour is returned with the credit", async (context) => {
    const { requestWeather } = await setUpWeather(context);
    const { credit, ...weather } = (await requestWeather()).json();
    assert.deepEqual(weather, { symbolCode: "snow", cloudPct: 87.5, tempC: -2.5 });
    assert.match(credit.text, /MET Norway/);
    assert.equal(credit.url, "https://creativecommons.org/licenses/by/4.0/");
  });

  test("the upstream request has two decimals and names the contact", async (context) => {
    const { requestWeather, upstream } = await setUpWeather(context);
    await requestWeather();
    assert.equal(upstream.requests[0].url, "/compact?lat=52.52&lon=13.41");
    assert.equal(upstream.requests[0].headers["user-agent"], "Cairnlight/1.0 ops@app.test");
  });

  test("concurrent callers on two instances share one upstream request", async (context) => {
    const { buildInstance, upstream } = await setUpWeather(context);
    const apps = [buildInstance(), buildInstance()];
    const responses = await Promise.all(
      Array.from({ length: 40 }, (_, index) => apps[index % 2].inject(BERLIN_URL)),
    );
    assert.ok(responses.every((response) => response.json().symbolCode === "snow"));
    assert.equal(upstream.requests.length, 1);
  });

  test("no upstream request is made before Expires", async (context) => {
    const { requestWeather, upstream } = await setUpWeather(context);
    await requestWeather();
    await requestWeather({ timeOfDay: "09:49" });
    assert.equal(upstream.requests.length, 1);
  });

  test("after Expires, a 304 renews the cached forecast", async (context) => {
    const { getSymbolCode, requestWeather, upstream } = await setUpWeather(context);
    await requestWeather();
    upstream.status = 304;
    await requestWeather({ timeOfDay: "09:51" });
    assert.equal(await getSymbolCode({ timeOfDay: "10:20" }), "cloudy");
    assert.deepEqual(
      upstream.requests.map(({ headers }) => headers["if-modified-since"]),
      [undefined, LAST_MODIFIED],
    );
  });

  for (const status of [403, 429]) {
    test(`status ${status} pauses requests for every location`, async (context) => {
      const { getSymbolCode, requestWeather, upstream } = await setUpWeather(context);
      upstream.status = status;
      await requestWeather();
      upstream.status = 200;
      assertError(await requestWeather({ url: SYDNEY_URL, timeOfDay: "09:29" }), 503, "noForecast");
      assert.equal(await getSymbolCode({ url: SYDNEY_URL, timeOfDay: "09:31" }), "snow");
    });
  }

  test("a longer Retry-After extends the pause", async (context) => {
    const { requestWeather, upstream } = await setUpWeather(context);
    Object.assign(upstream, { status: 429, headers: { "retry-after": "3600" } });
    await requestWeather();
    await requestWeather({ timeOfDay: "10:19" });
    assert.equal(upstream.requests.length, 1);
  });

  test("during an upstream outage, the cache is used while it covers the hour", async (context) => {
    const { getSymbolCode, requestWeather, upstream } = await setUpWeather(context);
    await requestWeather();
    upstream.status = 500;
    assert.equal(await getSymbolCode({ timeOfDay: "10:30" }), "cloudy");
    assertError(await requestWeather({ timeOfDay: "11:00" }), 503, "noForecast");
  });

  for (const body of ["<html>", "{}", buildForecastBody([])]) {
    test(`the upstream body ${body} gives 503 and is not retried at once`, async (context) => {
      const { requestWeather, upstream } = await setUpWeather(context);
      upstream.body = body;
      await requestWeather();
      assertError(await requestWeather({ timeOfDay: "09:20:59" }), 503, "noForecast");
      assert.equal(upstream.requests.length, 1);
    });
  }

  test("status 203 is used like 200", async (context) => {
    const { getSymbolCode, upstream } = await setUpWeather(context);
    upstream.status = 203;
    assert.equal(await getSymbolCode(), "snow");
  });

  test("an entry with no hourly symbol uses its six-hour symbol", async (context) => {
    const { getSymbolCode, upstream } = await setUpWeather(context);
    upstream.body = buildForecastBody([buildEntry(toTimestamp("06:00"), "rain", "next_6_hours")]);
    assert.equal(await getSymbolCode(), "rain");
  });

  const acquireLease = (store, locationKey, now) =>
    store.acquireForecastLease(locationKey, {
      now,
      leasedUntil: now + 1000,
      nextRequestAt: now + 60,
    });

  test("upstream requests for different locations are spaced out", async (context) => {
    const { store } = await setUpWeather(context);
    await acquireLease(store, "1,1", 0);
    assert.equal(await acquireLease(store, "2,2", 59), "busy");
    assert.equal(await acquireLease(store, "2,2", 60), "acquired");
  });

  test("a lease that is never released expires", async (context) => {
    const { store } = await setUpWeather(context);
    await acquireLease(store, "1,1", 0);
    assert.equal(await acquireLease(store, "1,1", 999), "busy");
    assert.equal(await acquireLease(store, "1,1", 1000), "acquired");
  });
});
