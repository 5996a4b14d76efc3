import { createSelector } from "@reduxjs/toolkit";
import { isLinkableMission } from "../../rules/health/samples";
import { isMatchingMission, listSuggestions } from "../../rules/health/suggestions";
import {
  selectActiveDate,
  selectMissions,
  selectTickRefusal,
  selectUntickedMissions,
} from "../journey/selectors";

export const selectIsHealthEnabled = (state) => state.healthSettings.isEnabled;

/** A result of the health service's `getAccess`, "error", or null before the first read. */
export const selectHealthAccess = (state) => state.health.access;

/** The current and upcoming missions of a kind that the health store has samples for. */
export const selectLinkableMissions = createSelector(
  [selectMissions, selectActiveDate],
  (missions, date) =>
    missions
      .filter(isLinkableMission)
      .filter(({ activeUntil }) => activeUntil === null || activeUntil > date),
);

export function selectCanInviteHealth(state) {
  return !selectIsHealthEnabled(state) && selectLinkableMissions(state).length > 0;
}

/** The value shown on the Settings row. */
export function selectHealthSummary(state) {
  if (!selectIsHealthEnabled(state)) return "Off";
  if (![null, "readable"].includes(selectHealthAccess(state))) return "Needs access";
  const hasLink = selectLinkableMissions(state).some(({ healthLinked }) => healthLinked);
  return hasLink ? "On" : "No missions linked";
}

const selectSuggestions = createSelector([(state) => state.health], listSuggestions);

export function selectMatchingMissions(state, date, suggestion) {
  return selectUntickedMissions(state, date).filter((mission) =>
    isMatchingMission(mission, suggestion),
  );
}

/** The suggestion to show in the mission's card, or null. Only one card at a time has one. */
export function selectMissionSuggestion(state, missionId, date) {
  if (state.health.date !== date || state.health.isSavingDecision) return null;
  if (selectTickRefusal(state, date) !== null) return null;
  for (const suggestion of selectSuggestions(state)) {
    const [firstMission] = selectMatchingMissions(state, date, suggestion);
    if (firstMission) return firstMission.id === missionId ? suggestion : null;
  }
  return null;
}
