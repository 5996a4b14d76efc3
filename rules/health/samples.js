// A sample is { ref, type, startAt, endAt, value, origin }. `startAt` and `endAt` are ISO instants,
// `value` is in the unit of SAMPLE_UNITS, and `origin` identifies the app that wrote it.

/** The unit of each sample type. A type equals the mission kind that it is offered against. */
export const SAMPLE_UNITS = { workout: "min", water: "ml", mindful: "min" };
export const SAMPLE_TYPES = Object.keys(SAMPLE_UNITS);

const MILLISECONDS_PER_MINUTE = 60_000;

export function isLinkableMission({ kind }) {
  return SAMPLE_TYPES.includes(kind);
}

/** Returns `endAt` minus `startAt` in minutes. Each is a Date or an ISO instant. */
export function countMinutesBetween(startAt, endAt) {
  return (new Date(endAt) - new Date(startAt)) / MILLISECONDS_PER_MINUTE;
}
