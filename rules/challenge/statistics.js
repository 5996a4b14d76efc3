import { listActiveMissions } from "./missions.js";
import { isStepState } from "./traceJourney.js";

const countSteps = (days) => days.filter(({ state }) => isStepState(state)).length;

/** Lists each run as { run, firstDate, lastDate, stepCount }. */
export function summarizeRuns(days) {
  const runs = [];
  for (const { run, date, state } of days) {
    runs[run] ??= { run, firstDate: date, stepCount: 0 };
    runs[run].lastDate = date;
    if (isStepState(state)) runs[run].stepCount += 1;
  }
  return runs;
}

/** An unticked mission counts against its rate only on a day that has closed and did not wait. */
function getMissionRate(mission, days, ticksByDate) {
  const isTicked = ({ date }) => Boolean(ticksByDate[date]?.includes(mission.id));
  const countedDays = days
    .filter(({ date }) => listActiveMissions([mission], date).length > 0)
    .filter((day) => isTicked(day) || !["pending", "waiting"].includes(day.state));
  return { mission, tickCount: countedDays.filter(isTicked).length, dayCount: countedDays.length };
}

export function computeStatistics({ days, missions, ticksByDate }) {
  const missionRates = missions.map((mission) => getMissionRate(mission, days, ticksByDate));
  return {
    walkedDayCount: countSteps(days),
    longestRunLength: Math.max(...summarizeRuns(days).map(({ stepCount }) => stepCount)),
    tickCount: missionRates.reduce((total, { tickCount }) => total + tickCount, 0),
    missionRates: missionRates.filter(
      ({ mission, dayCount }) => dayCount > 0 || mission.activeUntil === null,
    ),
  };
}
