import { validateMissionText } from "../../rules/challenge/missions";
import { MISSION_ERROR_MESSAGES } from "../../rules/challenge/validationMessages";
import { MAX_MISSION_COUNT } from "../../rules/limits";
import { toastShown } from "../toast/toastSlice";
import { draftChanged, presetApplied, selectCustomMissions } from "./draftSlice";

/** Copies a challenge's choices and ongoing missions. Missions typed into the draft are kept. */
export function copyChallengeToDraft(
  { graceAllowance, photoSchedule, policy, sceneId },
  challengeMissions,
) {
  return (dispatch, getState) => {
    const typedTexts = selectCustomMissions(getState()).map(({ spokenText }) => spokenText);
    const missions = challengeMissions
      .filter(({ activeUntil }) => activeUntil === null)
      .filter(({ spokenText }) => validateMissionText(spokenText, typedTexts) !== "duplicate");

    if (typedTexts.length + missions.length > MAX_MISSION_COUNT) {
      dispatch(toastShown(MISSION_ERROR_MESSAGES.tooMany));
      return;
    }
    dispatch(presetApplied({ missions, photoSchedule, keepsCustomMissions: true }));
    dispatch(draftChanged({ graceAllowance, policy, sceneId }));
  };
}
