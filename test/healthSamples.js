import { randomUUID } from "node:crypto";
import { countMinutesBetween } from "../rules/health/samples";

/** `time` is a local date and time, or a local time on 12 January 2027. */
function toInstant(time) {
  return new Date(time.includes("T") ? time : `2027-01-12T${time}`).toISOString();
}

export function createSession(startTime, endTime, overrides) {
  const [startAt, endAt] = [startTime, endTime].map(toInstant);
  const value = countMinutesBetween(startAt, endAt);
  return {
    ref: randomUUID(),
    type: "workout",
    startAt,
    endAt,
    value,
    origin: "watch",
    ...overrides,
  };
}

export function createDrink(time, value, origin = "bottle") {
  return createSession(time, time, { type: "water", value, origin });
}
