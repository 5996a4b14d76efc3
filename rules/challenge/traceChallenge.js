import { listActiveMissions } from "./missions.js";
import { traceJourney } from "./traceJourney.js";

/** The date mark kinds that make a date wait instead of counting as a miss. */
export const WAITING_MARK_KINDS = ["locked", "rest", "restored", "skipped"];
export const DATE_MARK_KINDS = ["opened", "missShown", "finishShown", ...WAITING_MARK_KINDS];

/** Lists the dates on which every mission active on that date is ticked. */
export function listDoneDates(missions, ticksByDate) {
  return Object.keys(ticksByDate).filter((date) => {
    const activeMissions = listActiveMissions(missions, date);
    return (
      activeMissions.length > 0 && activeMissions.every(({ id }) => ticksByDate[date].includes(id))
    );
  });
}

/**
 * Traces a stored challenge. `status` is "ended" if it was ended before completion.
 * `tickDates` are the dates with at least one tick; they count as opened.
 */
export function traceChallenge({ challenge, doneDates, tickDates, dateMarks, today }) {
  const trace = traceJourney({
    startDate: challenge.startDate,
    policy: challenge.policy,
    graceAllowance: challenge.graceAllowance,
    doneDates,
    openedDates: [...dateMarks.opened, ...tickDates],
    waitingDates: WAITING_MARK_KINDS.flatMap((kind) => dateMarks[kind]),
    today: challenge.endedOn ?? today,
  });
  const isEndedEarly = challenge.endedOn !== null && trace.status === "active";
  return isEndedEarly ? { ...trace, status: "ended" } : trace;
}
