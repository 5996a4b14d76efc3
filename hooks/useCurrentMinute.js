import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useServices } from "../context/ServicesContext";

/** The current time in epoch milliseconds, rounded down to the minute. */
export function useCurrentMinute() {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener) => {
      const unsubscribeFromClock = clock.subscribe(listener);
      const appStateSubscription = AppState.addEventListener("change", listener);
      return () => {
        unsubscribeFromClock();
        appStateSubscription.remove();
      };
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, () => clock.now().setUTCSeconds(0, 0));
}
