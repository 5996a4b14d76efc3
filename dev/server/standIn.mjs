import { setTimeout as sleep } from "node:timers/promises";
import { buildApp } from "../../server/src/app.js";
import { ApiError } from "../../server/src/errors.js";
import { fixedForecastSource } from "../../test/fixedForecastSource.mjs";
import { CONDITIONS_HEADER } from "./conditionsHeader.mjs";
import { createMemoryStore } from "./memoryStore.mjs";

// Parallel tests share one client address.
export const NO_RATE_LIMITS = {
  backupPerMinute: Number.MAX_SAFE_INTEGER,
  weatherPerMinute: Number.MAX_SAFE_INTEGER,
  feedbackPerHour: Number.MAX_SAFE_INTEGER,
};

const readConditions = (request) => JSON.parse(request.headers[CONDITIONS_HEADER] ?? "{}");

/** The real routes over an in-memory store and a fixed forecast. */
export function buildStandIn() {
  const store = createMemoryStore();
  const app = buildApp({
    store,
    forecastSource: fixedForecastSource,
    allowedOrigins: ["*"],
    logLevel: "warn",
    rateLimits: NO_RATE_LIMITS,
  });

  app.addHook("preHandler", async (request) => {
    const { delayMs, isFailing } = readConditions(request);
    if (delayMs) await sleep(delayMs);
    if (isFailing) throw new ApiError("unavailable");
  });
  app.addHook("preSerialization", async (request, reply, payload) =>
    payload.symbolCode ? { ...payload, ...readConditions(request).weather } : payload,
  );
  app.get("/dev/feedback", () => store.listFeedback(Infinity));
  return app;
}
