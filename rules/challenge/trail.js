import { CHALLENGE_LENGTH_DAYS } from "../limits.js";
import { isStepState } from "./traceJourney.js";

function getStepState(latestDay) {
  if (!latestDay) return "future";
  return latestDay.state === "pending" ? "today" : latestDay.state;
}

/**
 * Maps the last run in `days` onto the 75 steps of a scene. Pass a prefix of `days` to get the
 * trail as it stood on an earlier date.
 *
 * A step is { dayIndex, state, date, sideMarks }. `state` and `date` are those of the latest
 * attempt at that day number. `sideMarks` are the states of earlier attempts: "frozen", "waiting",
 * and "missed" at the step where the previous run ended.
 */
export function buildTrail(days) {
  const lastDay = days.at(-1);
  const runDays = days.filter(({ run }) => run === lastDay.run);
  const previousRunEnd = days.at(-runDays.length - 1);

  const steps = Array.from({ length: CHALLENGE_LENGTH_DAYS }, (_, index) => {
    const dayIndex = index + 1;
    const attempts = runDays.filter((day) => day.dayIndex === dayIndex);
    const latestDay = attempts.pop();
    const state = getStepState(latestDay);
    if (previousRunEnd?.dayIndex === dayIndex) attempts.unshift(previousRunEnd);
    const earlierStates = new Set(attempts.map((day) => day.state));
    earlierStates.delete(state);
    return { dayIndex, state, date: latestDay?.date ?? null, sideMarks: [...earlierStates] };
  });

  const nextDayIndex = isStepState(lastDay.state) ? lastDay.dayIndex + 1 : lastDay.dayIndex;
  return {
    steps,
    walkerDayIndex: Math.min(nextDayIndex, CHALLENGE_LENGTH_DAYS),
    isComplete: nextDayIndex > CHALLENGE_LENGTH_DAYS,
  };
}
