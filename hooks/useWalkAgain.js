import { router } from "expo-router";
import { useDispatch } from "react-redux";
import { draftChanged, presetApplied } from "../store/draft/draftSlice";

/** Returns a function that opens set-up with a challenge's missions and choices in the draft. */
export function useWalkAgain() {
  const dispatch = useDispatch();
  return function walkAgain({ challenge, missions }) {
    const { graceAllowance, photoSchedule, policy, sceneId } = challenge;
    const ongoingMissions = missions.filter(({ activeUntil }) => activeUntil === null);
    dispatch(presetApplied({ missions: ongoingMissions, photoSchedule }));
    dispatch(draftChanged({ graceAllowance, policy, sceneId }));
    // Set-up returns to the screen beneath it, which must be Today.
    if (router.canDismiss()) router.dismissTo("/");
    router.push("/setup/guide");
  };
}
