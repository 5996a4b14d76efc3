import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import Fastify from "fastify";
import { MAX_BACKUP_MEDIA_BYTES, MAX_BACKUP_MEDIA_COUNT } from "../../rules/limits.js";
import { requireInstallToken } from "./auth.js";
import { ApiError, handleError } from "./errors.js";
import { getLoggingOptions, logResponse } from "./logging.js";
import { registerBackupRoutes } from "./routes/backup.js";
import { registerFeedbackRoute } from "./routes/feedback.js";
import { registerHealthRoute } from "./routes/health.js";
import { registerMediaRoutes } from "./routes/media.js";
import { OPENAPI_HEADER } from "./routes/schemas.js";
import { registerWeatherRoute } from "./routes/weather.js";
import { createWeatherService } from "./weather/weatherService.js";

const REQUEST_TIMEOUT_MS = 60_000;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/**
 * Builds the Fastify app over `store` and `forecastSource`, which is null if weather is off.
 * `rateLimits` is { backupPerMinute, weatherPerMinute, feedbackPerHour }, per client address.
 */
export function buildApp({
  store,
  forecastSource,
  rateLimits,
  allowedOrigins = [],
  trustedProxies = [],
  logLevel = "silent",
  mediaQuota = { maxByteCount: MAX_BACKUP_MEDIA_BYTES, maxMediaCount: MAX_BACKUP_MEDIA_COUNT },
  getTime = Date.now,
}) {
  const app = Fastify({
    ...getLoggingOptions(logLevel),
    // The defaults would drop a misspelt property, and accept " " and "Infinity" as numbers.
    ajv: { customOptions: { coerceTypes: false, removeAdditional: false } },
    frameworkErrors: handleError,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
  });
  const weatherService = createWeatherService({ store, forecastSource, getTime, log: app.log });

  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) => handleError(new ApiError("noRoute"), request, reply));
  app.addHook("onRequest", disableCaching);
  if (logLevel === "debug") app.addHook("onResponse", logResponse);

  app.register(swagger, { openapi: OPENAPI_HEADER });
  if (allowedOrigins.length > 0) {
    app.register(cors, {
      origin: allowedOrigins,
      methods: ["GET", "PUT", "POST", "DELETE"],
      exposedHeaders: ["retry-after"],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    });
  }
  app.register(rateLimit, {
    max: rateLimits.backupPerMinute,
    timeWindow: "1 minute",
    addHeadersOnExceeding: {
      "x-ratelimit-limit": false,
      "x-ratelimit-remaining": false,
      "x-ratelimit-reset": false,
    },
    errorResponseBuilder: () => new ApiError("rateLimited"),
  });

  app.register(async (scope) => {
    requireInstallToken(scope);
    scope.register(registerBackupRoutes, { store });
    scope.register(registerMediaRoutes, { store, mediaQuota });
  });
  app.register(registerFeedbackRoute, { store, maxPerHour: rateLimits.feedbackPerHour });
  app.register(registerWeatherRoute, { weatherService, maxPerMinute: rateLimits.weatherPerMinute });
  app.register(registerHealthRoute, { store });
  return app;
}

// A cached response could report a stale revision, or no copy where one exists.
function disableCaching(request, reply, done) {
  reply.header("cache-control", "no-store");
  done();
}
