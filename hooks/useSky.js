import { getLocales } from "expo-localization";
import { useMemo } from "react";
import { useSelector } from "react-redux";
import { selectLocation, selectSkySettings, selectWeather } from "../store/sky/skySlice";
import { useCurrentMinute } from "./useCurrentMinute";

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
