import { runWithTimeout } from "../utils/runWithTimeout";
import BackendError from "./BackendError";

const TIMEOUT_MS = 15_000;

// A code is trusted only together with its status, so a proxy's 404 never means "noCopy".
const STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  noCopy: 404,
  noChunk: 404,
  conflict: 409,
  missingMedia: 409,
  mediaInUse: 409,
  quotaExceeded: 413,
};

// These statuses mean the same whether the server or a proxy sends them.
const ERROR_CODE_BY_STATUS = { 413: "tooLarge", 429: "rateLimited" };

async function readError(response) {
  const { headers, status } = response;
  const body = await response.json().catch(() => null);
  if (STATUS_BY_ERROR_CODE[body?.code] === status) {
    const { code, current, mediaIds, message } = body;
    return new BackendError(code, message, { current, mediaIds });
  }
  const retryAfterSeconds = Number(headers.get("retry-after"));
  return new BackendError(ERROR_CODE_BY_STATUS[status] ?? "unreachable", `HTTP status ${status}`, {
    retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : null,
  });
}

/**
 * Returns `sendRequest(path, requestInit, readBody)`, which resolves to `readBody(response)` and
 * rejects only with a BackendError. The timeout covers `readBody`.
 */
export function createTransport(baseUrl, fetch) {
  const urlPrefix = baseUrl.trim().replace(/\/+$/, "");

  return async function sendRequest(path, requestInit, readBody) {
    try {
      return await runWithTimeout(async (signal) => {
        const response = await fetch(urlPrefix + path, {
          ...requestInit,
          credentials: "omit",
          signal,
        });
        if (!response.ok) throw await readError(response);
        return readBody(response);
      }, TIMEOUT_MS);
    } catch (cause) {
      if (cause instanceof BackendError) throw cause;
      throw new BackendError("unreachable", cause.message, { cause });
    }
  };
}
