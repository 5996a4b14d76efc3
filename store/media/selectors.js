import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { findPostcardOffer, listEarnedPostcards } from "../../rules/media/postcards";
import { buildTimeline, findComparison } from "../../rules/media/timeline";
import {
  selectActiveDate,
  selectChallenge,
  selectDays,
  selectTickRefusal,
  selectUntickedMissions,
} from "../journey/selectors";

const UNREAD_RECORDS = { status: "loading", items: [], postcards: [] };

export const selectCurrentChallengeId = (state) => selectChallenge(state)?.id;

export function selectMediaRecords(state, challengeId) {
  return state.media[challengeId] ?? UNREAD_RECORDS;
}

export function selectMediaChallenge(state, challengeId) {
  return selectMediaRecords(state, challengeId).challenge ?? selectChallenge(state);
}

export function selectMediaDays(state, challengeId) {
  return selectMediaRecords(state, challengeId).days ?? selectDays(state);
}

// A tick changes a day's state but not its number, so the timeline keeps its reference.
const selectDayIndexesByDate = createSelector(
  [selectMediaDays],
  (days) => Object.fromEntries(days.map(({ date, dayIndex }) => [date, dayIndex])),
  // Two entries: the current challenge, and an earlier one that is open at the same time.
  { memoize: lruMemoize, memoizeOptions: { maxSize: 2, resultEqualityCheck: shallowEqual } },
);

export function selectDayIndexOnDate(state, date) {
  return selectDayIndexesByDate(state, selectCurrentChallengeId(state))[date] ?? null;
}

export const selectTimeline = createSelector(
  [(state, challengeId) => selectMediaRecords(state, challengeId).items, selectDayIndexesByDate],
  buildTimeline,
);

/** The id of the photo mission that saving media on `date` would tick, or null. */
export function selectOpenPhotoMissionId(state, date) {
  if (selectTickRefusal(state, date) !== null) return null;
  return selectUntickedMissions(state, date).find(({ kind }) => kind === "photo")?.id ?? null;
}

export const selectPostcardOffer = createSelector(
  [selectMediaRecords, selectTimeline, selectDays, selectActiveDate],
  ({ status, postcards }, timeline, days, today) => {
    if (status !== "ready") return null;
    const cards = listEarnedPostcards(days, findComparison(timeline, today));
    return findPostcardOffer(cards, postcards, today);
  },
);
