import { useSelector } from "react-redux";
import { selectHasChallenge, selectIsChallengeActive } from "../store/journey/selectors";
import { useToastMessage } from "./useToastMessage";

export function useRootController() {
  return {
    hasChallenge: useSelector(selectHasChallenge),
    hasActiveChallenge: useSelector(selectIsChallengeActive),
    toastMessage: useToastMessage(),
  };
}
