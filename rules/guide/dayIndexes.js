import { CHALLENGE_LENGTH_DAYS } from "../limits.js";

/** Lists every `interval`-th day number from `first` to `last`, within a challenge. */
export function listDayIndexes({ first = 1, last = CHALLENGE_LENGTH_DAYS, interval = 1 } = {}) {
  return Array.from({ length: CHALLENGE_LENGTH_DAYS }, (_, offset) => offset + 1).filter(
    (dayIndex) => dayIndex >= first && dayIndex <= last && (dayIndex - first) % interval === 0,
  );
}
