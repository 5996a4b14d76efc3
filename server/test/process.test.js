import assert from "node:assert/strict";
import { once } from "node:events";
import { request as createRequest } from "node:http";
import { afterEach, beforeEach, describe, test } from "node:test";
import { createScratchSchema, POSTGRES_SKIP_REASON } from "../../test/scratchSchema.cjs";
import { startRealServer } from "../../test/serverProcess.cjs";
import { startDatabaseProxy } from "./support/databaseProxy.js";
import { startForecastServer } from "./support/forecastServer.js";
import { createHttpApp } from "./support/httpApp.js";
import { assertError, createInstall, createToken, saveCopy } from "./support/testApp.js";

describe("server process", { skip: POSTGRES_SKIP_REASON }, () => {
  let schema;
  let servers;

  beforeEach(async () => {
    schema = await createScratchSchema();
    servers = [];
  });
  afterEach(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await schema.dropSchema();
  });

  async function startServer(env) {
    const server = await startRealServer({ DATABASE_URL: schema.databaseUrl, ...env });
    servers.push(server);
    return { ...server, ...createHttpApp(() => server.url) };
  }

  test("processes that start together on an empty database share one copy", async () => {
    const [firstServer, secondServer] = await Promise.all([startServer(), startServer()]);
    const token = createToken();
    const metadata = await saveCopy(createInstall(firstServer, token));
    assert.deepEqual((await createInstall(secondServer, token).getBackup()).json(), metadata);
  });

  test("a database outage gives 503 until the database returns", async (context) => {
    const proxy = await startDatabaseProxy(schema.databaseUrl);
    context.after(proxy.stop);
    const server = await startServer({ DATABASE_URL: proxy.databaseUrl });
    const install = createInstall(server);
    const metadata = await saveCopy(install);

    proxy.startOutage();
    assertError(await install.getBackup(), 503, "unavailable");
    assertError(await server.inject({ url: "/health" }), 503, "unavailable");
    proxy.endOutage();
    assert.deepEqual((await install.getBackup()).json(), metadata);
  });

  test("an oversized Content-Length gets 413 before the body is sent", async () => {
    const { url } = await startServer();
    const request = createRequest(`${url}/backup/media/clip/0`, {
      method: "PUT",
      headers: { authorization: `Bearer ${createToken()}`, "content-length": 2 ** 30 },
    });
    request.flushHeaders();
    const [response] = await once(request, "response");
    request.destroy();
    assert.equal(response.statusCode, 413);
  });

  test("the debug log holds no token or coordinates", async (context) => {
    const upstream = await startForecastServer(context, { body: "<47.37>", getTime: Date.now });
    const server = await startServer({
      LOG_LEVEL: "debug",
      FORECAST_URL: upstream.url,
      FORECAST_CONTACT: "ops@app.test",
    });
    const token = createToken();
    const urls = [
      "/backup",
      `/backup/${token}`,
      "/weather?lat=47.37&lon=-118.54",
      "/weather?lat=47.37&lon=west",
      "/%E0?lat=47.37",
    ];
    for (const url of urls) await createInstall(server, token).sendRequest("GET", url);
    await server.stop();

    const output = server.getOutput().replace(/"elapsedMs":[\d.]+/g, "");
    assert.match(output, /"route":"\/weather"/);
    assert.match(output, /Forecast request failed/);
    for (const secret of [token, "47.37", "118.54"]) assert.ok(!output.includes(secret), output);
  });

  test("no forecast is requested without FORECAST_CONTACT", async (context) => {
    const upstream = await startForecastServer(context, { body: "", getTime: Date.now });
    const server = await startServer({ FORECAST_URL: upstream.url });
    assertError(await server.inject({ url: "/weather?lat=1&lon=2" }), 503, "noForecast");
    assert.equal(upstream.requests.length, 0);
  });

  test("SIGTERM ends the process with status 0", async () => {
    const server = await startServer();
    await saveCopy(createInstall(server));
    assert.equal(await server.stop("SIGTERM"), 0);
  });
});
