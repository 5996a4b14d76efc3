/**
 * A backend request did not succeed. `code` is one of:
 *
 * - "noCopy", "noChunk": the server itself confirmed that the resource does not exist.
 * - "conflict": the named revision is not current. `current` is the stored metadata, or null.
 * - "missingMedia": the media in `mediaIds` is absent or incomplete.
 * - "mediaInUse": the current snapshot references the media.
 * - "tooLarge", "quotaExceeded", "invalidRequest": the same request will be refused again.
 * - "rateLimited": retry after `retryAfterMs`, which is null if the response stated no delay.
 * - "unreachable": a timeout, a network error, an outage, or a response that is not the server's.
 */
export default class BackendError extends Error {
  constructor(code, message, { cause, current = null, mediaIds = [], retryAfterMs = null } = {}) {
    super(message, { cause });
    this.name = "BackendError";
    this.code = code;
    this.current = current;
    this.mediaIds = mediaIds;
    this.retryAfterMs = retryAfterMs;
  }
}
