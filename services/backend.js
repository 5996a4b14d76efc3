import * as v from "valibot";
import { createTransport } from "./backendTransport";

const BINARY_TYPE = "application/octet-stream";

const metadataSchema = v.object({
  revision: v.string(),
  writeId: v.nullable(v.string()),
  title: v.string(),
  dayCount: v.number(),
  date: v.string(),
  savedAt: v.string(),
});
const snapshotSchema = v.object({
  ...metadataSchema.entries,
  snapshot: v.string(),
  media: v.array(v.object({ id: v.string(), chunkCount: v.number() })),
});
const mediaListSchema = v.array(
  v.object({ id: v.string(), chunkCount: v.number(), byteCount: v.number() }),
);
const weatherSchema = v.object({
  symbolCode: v.string(),
  cloudPct: v.number(),
  tempC: v.number(),
  credit: v.object({ text: v.string(), url: v.pipe(v.string(), v.startsWith("https://")) }),
});

// Each reader rejects a 2xx response that is not the server's, such as a captive portal's page.
const createJsonReader = (schema) => async (response) => v.parse(schema, await response.json());

function readNoContent({ status }) {
  if (status !== 204) throw new Error(`Expected status 204, received ${status}`);
}

async function readBytes(response) {
  const contentType = response.headers.get("content-type");
  if (contentType !== BINARY_TYPE) throw new Error(`Unexpected content type ${contentType}`);
  return new Uint8Array(await response.arrayBuffer());
}

function buildRequest(method, { token, json, bytes } = {}) {
  const headers = {};
  if (token) headers.authorization = `Bearer ${token}`;
  if (json) headers["content-type"] = "application/json";
  if (bytes) headers["content-type"] = BINARY_TYPE;
  return { method, headers, body: json ? JSON.stringify(json) : bytes };
}

/**
 * Creates the backend client: one method per route of docs/server.md, each of which rejects with
 * a BackendError. Returns null if `baseUrl` is unset.
 */
export function createBackend({ baseUrl, fetch = globalThis.fetch }) {
  if (!baseUrl) return null;
  const sendRequest = createTransport(baseUrl, fetch);

  function getJson(path, token, schema) {
    return sendRequest(path, buildRequest("GET", { token }), createJsonReader(schema));
  }

  function deleteResource(path, token) {
    return sendRequest(path, buildRequest("DELETE", { token }), readNoContent);
  }

  return {
    getBackup: ({ token }) => getJson("/backup", token, metadataSchema),

    getSnapshot: ({ token }) => getJson("/backup/snapshot", token, snapshotSchema),

    /** `backup` is { baseRevision, writeId, title, dayCount, date, snapshot, media }. */
    putBackup({ token, ...backup }) {
      const request = buildRequest("PUT", { token, json: backup });
      return sendRequest("/backup", request, createJsonReader(metadataSchema));
    },

    deleteBackup: ({ token, revision }) =>
      deleteResource(revision ? `/backup?revision=${revision}` : "/backup", token),

    listMedia: ({ token }) => getJson("/backup/media", token, mediaListSchema),

    putChunk({ token, mediaId, chunkIndex, bytes }) {
      const request = buildRequest("PUT", { token, bytes });
      return sendRequest(`${getMediaPath(mediaId)}/${chunkIndex}`, request, readNoContent);
    },

    getChunk({ token, mediaId, chunkIndex }) {
      const request = buildRequest("GET", { token });
      return sendRequest(`${getMediaPath(mediaId)}/${chunkIndex}`, request, readBytes);
    },

    deleteMedia: ({ token, mediaId }) => deleteResource(getMediaPath(mediaId), token),

    /** The server stores one message per `id`, however often it is sent. */
    sendFeedback({ id, text, diagnostics }) {
      const request = buildRequest("POST", { json: { id, text, diagnostics } });
      return sendRequest("/feedback", request, readNoContent);
    },

    /** Coordinates leave the device rounded to two decimals, about a kilometre. */
    getWeather: ({ lat, lon }) =>
      getJson(`/weather?lat=${lat.toFixed(2)}&lon=${lon.toFixed(2)}`, null, weatherSchema),
  };
}

function getMediaPath(mediaId) {
  return `/backup/media/${encodeURIComponent(mediaId)}`;
}
