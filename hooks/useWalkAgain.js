import { router } from "expo-router";
import { useDispatch } from "react-redux";
import { copyChallengeToDraft } from "../store/draft/copyChallengeToDraft";

/** Returns a function that opens set-up with a challenge's missions and choices in the draft. */
export function useWalkAgain() {
  const dispatch = useDispatch();
  return function walkAgain({ challenge, missions }) {
    dispatch(copyChallengeToDraft(challenge, missions));
    // Set-up returns to the screen beneath it, which must be Today.
    if (router.canDismiss()) router.dismissTo("/");
    router.navigate("/setup/guide");
  };
}
