import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { after, before, describe } from "node:test";
import { createMemoryStore } from "../../../dev/server/memoryStore.mjs";
import { NO_RATE_LIMITS } from "../../../dev/server/standIn.mjs";
import { fixedForecastSource } from "../../../test/fixedForecastSource.mjs";
import { createScratchSchema, POSTGRES_SKIP_REASON } from "../../../test/scratchSchema.cjs";
import { buildApp } from "../../src/app.js";
import { migrateDatabase } from "../../src/postgres/database.js";
import { createPostgresStore } from "../../src/postgres/store.js";

export const BACKUP = {
  title: "dGl0bGU=",
  dayCount: 40,
  date: "2027-02-12",
  snapshot: "c25hcHNob3Q=",
  media: [],
};

export const createToken = () => randomBytes(32).toString("hex");

export function buildTestApp(options) {
  return buildApp({
    store: createMemoryStore(),
    forecastSource: fixedForecastSource,
    rateLimits: NO_RATE_LIMITS,
    ...options,
  });
}

async function openMemoryStore() {
  return { store: createMemoryStore(), closeStore: () => {} };
}

export async function openPostgresStore() {
  const schema = await createScratchSchema();
  await migrateDatabase(schema.databaseUrl);
  const store = createPostgresStore({ databaseUrl: schema.databaseUrl, poolSize: 5 });
  return { schema, store, closeStore: () => store.close().then(schema.dropSchema) };
}

/** Declares a suite once per store. `defineTests` receives the function that opens that store. */
export function describeEachStore(name, defineTests) {
  describe(`${name} (memory)`, () => defineTests(openMemoryStore));
  describe(`${name} (PostgreSQL)`, { skip: POSTGRES_SKIP_REASON }, () =>
    defineTests(openPostgresStore),
  );
}

/** Opens one store and app for the current suite. The result is filled before its tests run. */
export function setUpSuite(openStore, appOptions) {
  const suite = {};
  before(async () => {
    Object.assign(suite, await openStore());
    suite.app = buildTestApp({ store: suite.store, ...appOptions });
  });
  after(() => suite.closeStore());
  return suite;
}

/** Returns the cloud copy routes of `app` for one install. Each resolves to the response. */
export function createInstall(app, token = createToken()) {
  const sendRequest = (method, url, body) =>
    app.inject({ method, url, body, headers: { authorization: `Bearer ${token}` } });
  const listMedia = async () => (await sendRequest("GET", "/backup/media")).json();
  return {
    sendRequest,
    getBackup: () => sendRequest("GET", "/backup"),
    getSnapshot: () => sendRequest("GET", "/backup/snapshot"),
    putBackup: (fields) => sendRequest("PUT", "/backup", { ...BACKUP, ...fields }),
    deleteBackup: (revision) =>
      sendRequest("DELETE", revision ? `/backup?revision=${revision}` : "/backup"),
    putChunk: (mediaId, chunkIndex, bytes = "chunk") =>
      sendRequest("PUT", `/backup/media/${mediaId}/${chunkIndex}`, Buffer.from(bytes)),
    getChunk: (mediaId, chunkIndex) => sendRequest("GET", `/backup/media/${mediaId}/${chunkIndex}`),
    deleteMedia: (mediaId) => sendRequest("DELETE", `/backup/media/${mediaId}`),
    listMedia,
    listMediaIds: async () => (await listMedia()).map(({ id }) => id),
  };
}

/** Uploads one chunk for each of `mediaIds`, then a snapshot. Resolves to its metadata. */
export async function saveCopy(install, { mediaIds = [], ...fields } = {}) {
  for (const mediaId of mediaIds) await install.putChunk(mediaId, 0);
  const media = mediaIds.map((id) => ({ id, chunkCount: 1 }));
  const response = await install.putBackup({ media, ...fields });
  assert.equal(response.statusCode, 200, response.body);
  return response.json();
}

export function assertError(response, expectedStatus, expectedCode) {
  assert.equal(response.statusCode, expectedStatus, response.body);
  assert.equal(response.json().code, expectedCode);
}
