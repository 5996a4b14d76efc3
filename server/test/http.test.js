import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { describe, test } from "node:test";
import { readConfig } from "../src/config.js";
import { assertError, buildTestApp, createInstall } from "./support/testApp.js";

const WEATHER_URL = "/weather?lat=52.52&lon=13.4";

describe("requests", () => {
  const app = buildTestApp();

  for (const authorization of ["", "Bearer abc", `Bearer ${"g".repeat(64)}`, "a".repeat(64)]) {
    test(`authorization "${authorization}" gets 401`, async () => {
      assertError(
        await app.inject({ url: "/backup", headers: { authorization } }),
        401,
        "unauthorized",
      );
    });
  }

  test("every /backup route requires a token", async () => {
    await app.ready();
    const routes = Object.entries(app.swagger().paths)
      .filter(([url]) => url.startsWith("/backup"))
      .flatMap(([url, operations]) => Object.keys(operations).map((method) => ({ method, url })));
    assert.equal(routes.length, 8);
    for (const route of routes) assertError(await app.inject(route), 401, "unauthorized");
  });

  test("an unknown path is not reported as noCopy", async () => {
    assertError(await app.inject("/api/backup"), 404, "noRoute");
  });

  for (const url of [
    "/backup/media/%00/0",
    "/backup/media/%E0/0",
    "/backup/media/a/-1",
    "/backup/media/a/1.5",
    "/backup/media/a/Infinity",
    "/weather?lat=91&lon=0",
    "/weather?lat=NaN&lon=0",
    "/weather?lat=Infinity&lon=0",
    "/weather?lat=1e999&lon=0",
    "/weather?lat=&lon=",
    "/weather?lat=%20&lon=0",
    "/weather?lat=52,5&lon=0",
    "/weather?lat=1",
  ]) {
    test(`GET ${url} gets 400`, async () => {
      assertError(await createInstall(app).sendRequest("GET", url), 400, "invalidRequest");
    });
  }

  test("truncated JSON gets 400", async () => {
    const headers = { "content-type": "application/json" };
    const response = await app.inject({
      method: "POST",
      url: "/feedback",
      headers,
      body: '{"text":',
    });
    assertError(response, 400, "invalidRequest");
  });

  test("the error for an unknown property names it", async () => {
    const response = await createInstall(app).putBackup({ revison: "" });
    assert.match(response.json().message, /revison/);
  });

  test("responses cannot be cached", async () => {
    assert.equal((await createInstall(app).getBackup()).headers["cache-control"], "no-store");
  });

  test("openapi.json matches the route schemas (npm run openapi updates it)", async () => {
    await app.ready();
    const document = JSON.parse(readFileSync(new URL("../openapi.json", import.meta.url)));
    assert.deepEqual(document, JSON.parse(JSON.stringify(app.swagger())));
  });
});

describe("rate limits", () => {
  const rateLimits = { backupPerMinute: 1, weatherPerMinute: 1, feedbackPerHour: 1 };

  /** Sends one request per X-Forwarded-For value from the loopback address. */
  async function listStatuses(trustedProxies, forwardedValues) {
    const app = buildTestApp({ rateLimits, trustedProxies });
    const statuses = [];
    for (const value of forwardedValues) {
      const response = await app.inject({
        url: WEATHER_URL,
        headers: { "x-forwarded-for": value },
      });
      statuses.push(response.statusCode);
    }
    return statuses;
  }

  test("a new token does not reset the limit, and 429 states the delay", async () => {
    const app = buildTestApp({ rateLimits });
    await createInstall(app).getBackup();
    const response = await createInstall(app).putChunk("photo", 0);
    assertError(response, 429, "rateLimited");
    assert.ok(Number(response.headers["retry-after"]) > 0);
  });

  test("feedback has a limit of its own", async () => {
    const app = buildTestApp({ rateLimits });
    const request = { method: "POST", url: "/feedback", body: { text: "Hello" } };
    await createInstall(app).getBackup();
    assert.equal((await app.inject(request)).statusCode, 204);
    assertError(await app.inject(request), 429, "rateLimited");
  });

  test("GET /health has no limit", async () => {
    const app = buildTestApp({ rateLimits });
    await app.inject("/health");
    assert.deepEqual((await app.inject("/health")).json(), { status: "ok" });
  });

  test("X-Forwarded-For is ignored without a trusted proxy", async () => {
    assert.deepEqual(await listStatuses([], ["192.0.2.1", "192.0.2.2"]), [200, 429]);
  });

  test("clients of a trusted proxy are limited separately", async () => {
    const statuses = await listStatuses(["loopback"], ["192.0.2.1", "192.0.2.2", "192.0.2.1"]);
    assert.deepEqual(statuses, [200, 200, 429]);
  });

  test("an address that the client prepends is ignored", async () => {
    const statuses = await listStatuses(["loopback"], ["192.0.2.1", "192.0.2.9, 192.0.2.1"]);
    assert.deepEqual(statuses, [200, 429]);
  });
});

describe("browser origins", () => {
  async function getPreflightHeaders(allowedOrigins, origin) {
    const headers = { origin, "access-control-request-method": "PUT" };
    const response = await buildTestApp({ allowedOrigins }).inject({
      method: "OPTIONS",
      url: "/backup",
      headers,
    });
    return response.headers;
  }

  test("a listed origin may PUT", async () => {
    const headers = await getPreflightHeaders(["https://app.test"], "https://app.test");
    assert.equal(headers["access-control-allow-origin"], "https://app.test");
    assert.match(headers["access-control-allow-methods"], /PUT/);
  });

  test("any other origin is not allowed", async () => {
    for (const allowedOrigins of [undefined, ["https://app.test"]]) {
      const headers = await getPreflightHeaders(allowedOrigins, "https://other.test");
      assert.equal(headers["access-control-allow-origin"], undefined);
    }
  });
});

describe("settings", () => {
  const DATABASE_URL = "postgres://localhost/cairnlight";

  for (const [name, value] of [
    ["DATABASE_URL", ""],
    ["PORT", "eighty"],
    ["FORECAST_URL", "forecast.test"],
    ["ALLOWED_ORIGINS", "localhost:8081"],
    ["BACKUP_REQUESTS_PER_MINUTE", "0"],
  ]) {
    test(`${name}="${value}" is refused by name`, () => {
      assert.throws(() => readConfig({ DATABASE_URL, [name]: value }), new RegExp(name));
    });
  }

  test("origins are normalised to the form that browsers send", () => {
    const { http } = readConfig({
      DATABASE_URL,
      ALLOWED_ORIGINS: "https://App.test/, http://localhost:8081",
    });
    assert.deepEqual(http.allowedOrigins, ["https://app.test", "http://localhost:8081"]);
  });
});
