import { useDeferredValue, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useIsMotionReduced } from "../../../context/AppearanceContext";

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Whether a scene may move: it is on screen, the app is in front, and motion is not reduced. */
export function useIsMoving(isFocused) {
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === "background",
  );
  const isMotionReduced = useIsMotionReduced();
  // Deferred, so that a change of tab is painted before either scene renders again.
  return useDeferredValue(isFocused && !isInBackground && !isMotionReduced);
}
