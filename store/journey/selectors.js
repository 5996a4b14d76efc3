import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { isDateLocked } from "../../rules/access/access";
import { listUnshownMisses } from "../../rules/challenge/misses";
import { listActiveMissions } from "../../rules/challenge/missions";
import { projectFutureDays } from "../../rules/challenge/rest";
import { getTickRefusal } from "../../rules/challenge/ticks";
import { listDoneDates, traceChallenge } from "../../rules/challenge/traceChallenge";
import { buildTrail } from "../../rules/challenge/trail";
import { getLaterDate } from "../../rules/dates";
import { selectAccess } from "../access/selectors";
import { applyTickChange } from "./journeySlice";

const EMPTY_LIST = [];

// Keeps the previous array if its items are equal, so dependent selectors do not recompute.
const STABLE_LIST = { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } };

export const selectToday = (state) => state.journey.today;
export const selectChallenge = (state) => state.journey.challenge;
export const selectMissions = (state) => state.journey.missions;
export const selectAmounts = (state) => state.journey.amounts;
export const selectNotesByDate = (state) => state.journey.notesByDate;
export const selectDateMarks = (state) => state.journey.dateMarks;
export const selectChangeCount = (state) => state.journey.changeCount;
export const selectHasChallenge = (state) => state.journey.challenge !== null;

/** The date that Today shows: the device's date, or the start date if that is later. */
export function selectActiveDate({ journey: { challenge, today } }) {
  return challenge ? getLaterDate(today, challenge.startDate) : today;
}

/** Committed ticks with the pending ones applied. */
export const selectTicksByDate = createSelector(
  [(state) => state.journey.ticksByDate, (state) => state.journey.pendingTicks],
  (ticksByDate, pendingTicks) => pendingTicks.reduce(applyTickChange, ticksByDate),
);

export function selectTickedMissionIds(state, date) {
  return selectTicksByDate(state)[date] ?? EMPTY_LIST;
}

export const selectMissionsOnDate = createSelector(
  [selectMissions, (state, date) => date],
  listActiveMissions,
);

/** The missions that have not been removed, including those that start tomorrow. */
export const selectOngoingMissions = createSelector([selectMissions], (missions) =>
  missions.filter(({ activeUntil }) => activeUntil === null),
);

export const selectUntickedMissions = createSelector(
  [selectMissionsOnDate, selectTickedMissionIds],
  (missions, tickedIds) => missions.filter(({ id }) => !tickedIds.includes(id)),
);

const selectDoneDates = createSelector(
  [selectMissions, selectTicksByDate],
  listDoneDates,
  STABLE_LIST,
);
const selectTickDates = createSelector([selectTicksByDate], Object.keys, STABLE_LIST);

/** The trace of the current challenge, or null if there is no challenge. */
export const selectTrace = createSelector(
  [selectChallenge, selectDoneDates, selectTickDates, selectDateMarks, selectToday],
  (challenge, doneDates, tickDates, dateMarks, today) =>
    challenge && traceChallenge({ challenge, doneDates, tickDates, dateMarks, today }),
);

export const selectIsChallengeActive = (state) => selectTrace(state)?.status === "active";

function areDayListsEqual(firstDays, secondDays) {
  return (
    firstDays.length === secondDays.length &&
    firstDays.every((day, index) => shallowEqual(day, secondDays[index]))
  );
}

export const selectDays = createSelector([selectTrace], (trace) => trace?.days ?? EMPTY_LIST, {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: areDayListsEqual },
});

/** The 75 steps and the walker. The reference changes only if a day's state changes. */
export const selectTrail = createSelector([selectDays], (days) =>
  days.length > 0 ? buildTrail(days) : null,
);

export const selectFutureDays = createSelector(
  [selectDays, selectIsChallengeActive, (state) => state.journey.dateMarks.rest],
  (days, isActive, restDates) =>
    isActive ? projectFutureDays(days.at(-1), restDates) : EMPTY_LIST,
);

/** The expected last date, counting planned rest days, or the actual one once it has passed. */
export function selectFinishDate(state) {
  return (selectFutureDays(state).at(-1) ?? selectDays(state).at(-1)).date;
}

export const selectUnshownMisses = createSelector(
  [selectDays, (state) => state.journey.dateMarks.missShown, selectToday],
  listUnshownMisses,
);

/** Why ticking `date` is refused, or null. See `getTickRefusal` for `madeOn`. */
export function selectTickRefusal(state, date, madeOn = selectToday(state)) {
  const challenge = selectChallenge(state);
  if (challenge === null) return "noChallenge";
  return getTickRefusal({
    startDate: challenge.startDate,
    trace: selectTrace(state),
    date,
    madeOn,
    isLocked: isDateLocked(selectAccess(state), date),
  });
}
