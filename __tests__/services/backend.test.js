import { randomBytes, randomUUID } from "node:crypto";
import { createBackend } from "../../services/backend";
import { FIXED_WEATHER } from "../../test/fixedForecastSource.mjs";
import { startTestBackend } from "../../test/testBackend";

const createToken = () => randomBytes(32).toString("hex");
const BACKUP = {
  baseRevision: null,
  title: "dGl0bGU=",
  dayCount: 40,
  date: "2027-02-12",
  snapshot: "c25hcHNob3Q=",
  media: [],
};

describe("against the stand-in", () => {
  let server;
  let backend;
  let token;

  beforeAll(async () => {
    server = await startTestBackend();
    backend = server.backend;
  });
  beforeEach(() => {
    token = createToken();
  });
  afterAll(() => server.stop());

  test("an unknown token rejects with noCopy", async () => {
    await expect(backend.getBackup({ token })).rejects.toMatchObject({ code: "noCopy" });
  });

  test("a snapshot is read back with its metadata", async () => {
    const metadata = await backend.putBackup({ token, ...BACKUP, writeId: randomUUID() });
    expect(await backend.getSnapshot({ token })).toEqual({
      ...metadata,
      snapshot: BACKUP.snapshot,
      media: [],
    });
  });

  test("a conflict carries the current metadata", async () => {
    const current = await backend.putBackup({ token, ...BACKUP });
    await expect(backend.putBackup({ token, ...BACKUP, dayCount: 1 })).rejects.toMatchObject({
      code: "conflict",
      current,
    });
  });

  test("missingMedia carries the media ids", async () => {
    const media = [{ id: "photo", chunkCount: 1 }];
    await expect(backend.putBackup({ token, ...BACKUP, media })).rejects.toMatchObject({
      code: "missingMedia",
      mediaIds: ["photo"],
    });
  });

  test("deleteBackup removes the named revision", async () => {
    const { revision } = await backend.putBackup({ token, ...BACKUP });
    await backend.deleteBackup({ token, revision });
    await expect(backend.getBackup({ token })).rejects.toMatchObject({ code: "noCopy" });
  });

  test("a chunk that is a view of a larger buffer is read back exactly", async () => {
    const chunk = { token, mediaId: "photo", chunkIndex: 0 };
    await backend.putChunk({ ...chunk, bytes: Uint8Array.of(9, 0, 255, 128, 9).subarray(1, 4) });
    expect(await backend.getChunk(chunk)).toEqual(Uint8Array.of(0, 255, 128));
  });

  test("deleteMedia removes one media from the list", async () => {
    for (const mediaId of ["clip", "photo"]) {
      await backend.putChunk({ token, mediaId, chunkIndex: 0, bytes: Uint8Array.of(1) });
    }
    await backend.deleteMedia({ token, mediaId: "clip" });
    expect(await backend.listMedia({ token })).toEqual([
      { id: "photo", chunkCount: 1, byteCount: 1 },
    ]);
  });

  test("weather comes with its credit", async () => {
    expect(await backend.getWeather({ lat: 52.52, lon: 13.4 })).toEqual({
      ...FIXED_WEATHER,
      credit: { text: expect.any(String), url: expect.any(String) },
    });
  });
});

describe("against a mock fetch", () => {
  const PARAMETERS = { token: createToken(), mediaId: "photo", chunkIndex: 0, lat: 1, lon: 2 };
  const createClient = (fetch) => createBackend({ baseUrl: "https://backend.test/", fetch });
  const METHOD_NAMES = Object.keys(createClient(jest.fn()));

  afterEach(() => jest.useRealTimers());

  test("there is no client without an address", () => {
    expect(createBackend({ baseUrl: undefined })).toBeNull();
  });

  test("coordinates are rounded before they are sent", async () => {
    const fetch = jest.fn().mockRejectedValue(new TypeError("Network error"));
    await expect(
      createClient(fetch).getWeather({ lat: 51.50735, lon: -0.12776 }),
    ).rejects.toThrow();
    expect(fetch.mock.calls[0][0]).toBe("https://backend.test/weather?lat=51.51&lon=-0.13");
  });

  test.each(METHOD_NAMES)("%s treats a captive portal's page as unreachable", async (name) => {
    const client = createClient(async () => new Response("<h1>Sign in to Wi-Fi</h1>"));
    await expect(client[name](PARAMETERS)).rejects.toMatchObject({ code: "unreachable" });
  });

  test.each([
    [404, "<h1>Not Found</h1>", "unreachable"],
    [404, '{"code":"noRoute"}', "unreachable"],
    [500, '{"code":"noCopy"}', "unreachable"],
    [200, "{}", "unreachable"],
    [409, "null", "unreachable"],
    [503, '{"code":"unavailable"}', "unreachable"],
    [413, "<h1>Request Entity Too Large</h1>", "tooLarge"],
    [413, '{"code":"quotaExceeded"}', "quotaExceeded"],
    [429, "", "rateLimited"],
  ])("status %i with body %s rejects with %s", async (status, body, code) => {
    const client = createClient(async () => new Response(body, { status }));
    await expect(client.getBackup(PARAMETERS)).rejects.toMatchObject({ code });
  });

  test("rateLimited carries the Retry-After delay", async () => {
    const headers = { "retry-after": "42" };
    const client = createClient(async () => new Response("", { status: 429, headers }));
    await expect(client.getBackup(PARAMETERS)).rejects.toMatchObject({ retryAfterMs: 42_000 });
  });

  const createPendingPromise = () => new Promise(() => {});

  test.each([
    ["headers", createPendingPromise],
    ["body", async () => ({ ok: true, json: createPendingPromise })],
  ])("a request is aborted after waiting 15 s for the %s", async (stage, implementation) => {
    jest.useFakeTimers();
    const fetch = jest.fn(implementation);
    const errorPromise = createClient(fetch)
      .getBackup(PARAMETERS)
      .catch((error) => error);
    const { signal } = fetch.mock.calls[0][1];

    await jest.advanceTimersByTimeAsync(14_999);
    expect(signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(signal.aborted).toBe(true);
    expect(await errorPromise).toMatchObject({ code: "unreachable" });
  });
});
