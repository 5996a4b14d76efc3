import { useSelector } from "react-redux";
import { selectHasChallenge, selectTrace } from "../store/journey/selectors";
import { useToastMessage } from "./useToastMessage";

export function useRootController() {
  return {
    hasChallenge: useSelector(selectHasChallenge),
    hasActiveChallenge: useSelector((state) => selectTrace(state)?.status === "active"),
    toastMessage: useToastMessage(),
  };
}
