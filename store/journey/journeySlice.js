import { createAction, createSlice } from "@reduxjs/toolkit";
import { createEmptyDateMarks } from "../../storage/challengeQueries";

/** Returns `ticksByDate` with one tick change applied. A date without ticks has no entry. */
export function applyTickChange(ticksByDate, { date, missionIds, isTicked }) {
  const { [date]: previousIds = [], ...otherDates } = ticksByDate;
  const unchangedIds = previousIds.filter((id) => !missionIds.includes(id));
  const tickedIds = isTicked ? [...unchangedIds, ...missionIds] : unchangedIds;
  return tickedIds.length > 0 ? { ...otherDates, [date]: tickedIds } : otherDates;
}

/** The current challenge's rows in SQLite, plus `today` and the ticks not yet committed. */
export const journeySlice = createSlice({
  name: "journey",
  initialState: () => ({
    today: null,
    changeCount: 0,
    trialStartDate: null,
    utcOffsetMinutes: null,
    challenge: null,
    missions: [],
    ticksByDate: {},
    pendingTicks: [],
    dateMarks: createEmptyDateMarks(),
    amounts: [],
    notesByDate: {},
  }),
  reducers: {
    journeyLoaded(state, { payload: records }) {
      Object.assign(state, records);
    },
    todayChanged(state, { payload: today }) {
      state.today = today;
    },
    utcOffsetChanged(state, { payload: utcOffsetMinutes }) {
      state.utcOffsetMinutes = utcOffsetMinutes;
    },
    changeCommitted(state) {
      state.changeCount += 1;
    },
    challengeChanged(state, { payload: changes }) {
      Object.assign(state.challenge, changes);
    },
    missionChanged(state, { payload: { id, changes } }) {
      Object.assign(
        state.missions.find((mission) => mission.id === id),
        changes,
      );
      state.missions.sort((first, second) => first.sortOrder - second.sortOrder);
    },
    missionAdded(state, { payload: mission }) {
      state.missions.push(mission);
    },
    tickRequested(state, { payload: change }) {
      state.pendingTicks.push(change);
    },
    // The database queue is FIFO, so the oldest pending change is the one that settled.
    tickSettled(state, { payload: { isCommitted } }) {
      const change = state.pendingTicks.shift();
      if (isCommitted) state.ticksByDate = applyTickChange(state.ticksByDate, change);
    },
    amountAdded(state, { payload: amount }) {
      state.amounts.push(amount);
    },
    amountRemoved(state, { payload: id }) {
      state.amounts = state.amounts.filter((amount) => amount.id !== id);
    },
    noteChanged(state, { payload: { date, text } }) {
      if (text === "") delete state.notesByDate[date];
      else state.notesByDate[date] = text;
    },
    datesMarked(state, { payload: { kind, dates } }) {
      state.dateMarks[kind] = [...new Set([...state.dateMarks[kind], ...dates])].sort();
    },
    datesUnmarked(state, { payload: { kind, dates } }) {
      state.dateMarks[kind] = state.dateMarks[kind].filter((date) => !dates.includes(date));
    },
  },
});

export const challengeBegun = createAction("journey/challengeBegun");

export const {
  amountAdded,
  amountRemoved,
  challengeChanged,
  changeCommitted,
  datesMarked,
  datesUnmarked,
  journeyLoaded,
  missionAdded,
  missionChanged,
  noteChanged,
  tickRequested,
  tickSettled,
  todayChanged,
  utcOffsetChanged,
} = journeySlice.actions;
