import { getLocales } from "expo-localization";
import { useCallback, useMemo, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useSelector } from "react-redux";
import { useServices } from "../context/ServicesContext";
import { selectLocation, selectSkySettings, selectWeather } from "../store/sky/skySlice";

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

/** The `sky` prop of the scene components. */
export function useSky() {
  const at = useCurrentMinute();
  const location = useSelector(selectLocation);
  const weather = useSelector(selectWeather);
  const chosenUnit = useSelector((state) => selectSkySettings(state).temperatureUnit);
  return useMemo(() => {
    const temperatureUnit = chosenUnit ?? getLocales()[0].temperatureUnit ?? "celsius";
    return { at, location, weather, temperatureUnit };
  }, [at, chosenUnit, location, weather]);
}
