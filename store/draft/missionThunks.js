import { GUIDE_QUESTIONS } from "../../constants/guideQuestions";
import { validateMissionText } from "../../rules/challenge/missions";
import { MISSION_ERROR_MESSAGES } from "../../rules/challenge/validationMessages";
import { inferMission } from "../../rules/guide/inferMission";
import { forceSplitMission, joinMissionTexts } from "../../rules/guide/reviseMissions";
import { toastShown } from "../toast/toastSlice";
import { syncDraftMissions } from "./answerThunks";
import {
  draftMissionRemoved,
  draftMissionsReplaced,
  presetApplied,
  selectAnswer,
  selectCustomMissions,
  selectDraft,
} from "./draftSlice";

const listTexts = (missions) => missions.map(({ spokenText }) => spokenText);

/** Dispatches `action` if `newTexts` can all be added to `keptMissions`, and otherwise says why not. */
function dispatchIfValid(action, newTexts, keptMissions) {
  return (dispatch) => {
    const errorCode = newTexts
      .map((text, index) =>
        validateMissionText(text, [...listTexts(keptMissions), ...newTexts.slice(0, index)]),
      )
      .find((code) => code !== null);
    if (errorCode) {
      dispatch(toastShown(MISSION_ERROR_MESSAGES[errorCode]));
      return;
    }
    dispatch(action);
    dispatch(syncDraftMissions());
  };
}

function replaceMissions(replacedMissions, newTexts) {
  return (dispatch, getState) => {
    const ids = replacedMissions.map(({ id }) => id);
    const keptMissions = selectDraft(getState()).missions.filter(({ id }) => !ids.includes(id));
    const missions = newTexts.map((spokenText) => ({ spokenText, ...inferMission(spokenText) }));
    dispatch(dispatchIfValid(draftMissionsReplaced({ ids, missions }), newTexts, keptMissions));
  };
}

export function joinDraftMissions(first, second) {
  return (dispatch, getState) => {
    const { editedText } = selectAnswer(getState(), GUIDE_QUESTIONS.missions.questionNo);
    const text = joinMissionTexts(first.spokenText, second.spokenText, editedText);
    dispatch(replaceMissions([first, second], [text]));
  };
}

export function splitDraftMission(mission) {
  return replaceMissions([mission], forceSplitMission(mission.spokenText));
}

/** Removes a mission, which may make room for one that the list was too full to take. */
export function removeDraftMission(id) {
  return (dispatch) => {
    dispatch(draftMissionRemoved(id));
    dispatch(syncDraftMissions());
  };
}

/** Applies `preset`. Photo days that the user has already stated take priority over its own. */
export function applyPreset(preset, { keepsCustomMissions }) {
  return (dispatch, getState) => {
    const state = getState();
    const keptMissions = keepsCustomMissions ? selectCustomMissions(state) : [];
    const missions = preset.missions.filter(
      ({ spokenText }) => validateMissionText(spokenText, listTexts(keptMissions)) !== "duplicate",
    );
    const hasPhotoAnswer = selectAnswer(state, GUIDE_QUESTIONS.photos.questionNo).editedText !== "";
    const { photoSchedule } = hasPhotoAnswer ? selectDraft(state) : preset;
    const action = presetApplied({ missions, photoSchedule, keepsCustomMissions });
    dispatch(dispatchIfValid(action, listTexts(missions), keptMissions));
  };
}
