import { createMemoryBackups } from "./memoryBackups.mjs";

function createMemoryFeedback() {
  const messages = new Map();
  return {
    async addFeedback(message) {
      const id = message.id.toLowerCase();
      if (!messages.has(id)) messages.set(id, { ...message, id, receivedAt: new Date() });
    },
    listFeedback: async (limit) => [...messages.values()].reverse().slice(0, limit),
  };
}

function createMemoryForecasts() {
  const entries = new Map();
  const throttle = { nextRequestAt: 0, pausedUntil: 0 };
  return {
    getForecast: async (locationKey) => entries.get(locationKey)?.forecast ?? null,

    async acquireForecastLease(locationKey, { now, leasedUntil, nextRequestAt }) {
      const entry = entries.get(locationKey);
      if (throttle.pausedUntil > now) return "paused";
      const blockedUntil = [throttle.nextRequestAt, entry?.leasedUntil, entry?.forecast?.expiresAt];
      if (blockedUntil.some((time) => time > now)) return "busy";
      entries.set(locationKey, { ...entry, leasedUntil });
      throttle.nextRequestAt = nextRequestAt;
      return "acquired";
    },

    async putForecast(locationKey, forecast) {
      entries.set(locationKey, { forecast });
    },

    async pauseForecastRequests(pausedUntil) {
      throttle.pausedUntil = Math.max(throttle.pausedUntil, pausedUntil);
    },
  };
}

/** An in-memory store with every method of `createPostgresStore` that a route calls. */
export function createMemoryStore() {
  return {
    ...createMemoryBackups(),
    ...createMemoryFeedback(),
    ...createMemoryForecasts(),
    checkHealth: async () => {},
  };
}
