import { hash } from "node:crypto";
import { ApiError } from "./errors.js";

const AUTHORIZATION_PATTERN = /^Bearer +([0-9a-f]{64})$/i;

/** The token is 256 random bits, so its hash needs no salt or key stretching. */
export function hashToken(token) {
  return hash("sha256", token.toLowerCase(), "buffer");
}

/** Sets `request.tokenHash` on each route of `scope`, or replies 401 before reading the body. */
export function requireInstallToken(scope) {
  scope.decorateRequest("tokenHash", null);
  scope.addHook("onRequest", (request, reply, done) => {
    const token = request.headers.authorization?.match(AUTHORIZATION_PATTERN)?.[1];
    if (token) {
      request.tokenHash = hashToken(token);
      done();
    } else {
      reply.header("www-authenticate", "Bearer");
      done(new ApiError("unauthorized"));
    }
  });
}
