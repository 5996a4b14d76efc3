import { roundCoordinates } from "../../rules/location/coordinates";
import { selectLocation, selectSkySettings, selectWeather, skyChanged } from "./skySlice";

const REFRESH_INTERVAL_MS = 60 * 60 * 1000;

/** Resolves to "located", "denied" or "unavailable". "unavailable" keeps the stored position. */
function updateDeviceLocation() {
  return async (dispatch, getState, { location, logError }) => {
    try {
      const coordinates = await location.getCoordinates();
      dispatch(skyChanged({ deviceLocation: coordinates && roundCoordinates(coordinates) }));
      return coordinates ? "located" : "denied";
    } catch (error) {
      logError(error);
      return "unavailable";
    }
  };
}

function fetchWeather() {
  return async (dispatch, getState, { backend, clock, logError, queryClient }) => {
    const location = selectLocation(getState());
    if (!backend || !location) return;
    const coordinates = roundCoordinates(location);
    try {
      const forecast = await queryClient.fetchQuery({
        queryKey: ["weather", coordinates],
        queryFn: () => backend.getWeather(coordinates),
      });
      // The location can change during the request; the response is then obsolete.
      if (selectLocation(getState()) !== location) return;
      dispatch(
        skyChanged({ cache: { ...forecast, ...coordinates, fetchedAt: clock.now().getTime() } }),
      );
    } catch (error) {
      logError(error);
    }
  };
}

/** Updates the position and the forecast, unless that was attempted within the last hour. */
export function refreshSky() {
  return async (dispatch, getState, { clock }) => {
    const { locationMode, lastRefreshAt } = selectSkySettings(getState());
    const now = clock.now().getTime();
    // The absolute value covers a clock that was moved back.
    const isFresh = lastRefreshAt !== null && Math.abs(now - lastRefreshAt) < REFRESH_INTERVAL_MS;
    if (locationMode === "off" || isFresh) return;

    dispatch(skyChanged({ lastRefreshAt: now }));
    if (locationMode === "device") await dispatch(updateDeviceLocation());
    await dispatch(fetchWeather());
  };
}

/** Applies location settings, and fetches a forecast if none is cached for the new location. */
export function changeLocation(changes) {
  return async (dispatch, getState, { clock }) => {
    dispatch(skyChanged(changes));
    if (selectLocation(getState()) === null || selectWeather(getState()) !== null) return;
    dispatch(skyChanged({ lastRefreshAt: clock.now().getTime() }));
    await dispatch(fetchWeather());
  };
}

/** Requests the permission and switches to the device's position if there is one. */
export function enableDeviceLocation() {
  return async (dispatch, getState, { location, logError }) => {
    if (!(await location.requestPermission().catch(logError))) return "denied";
    const result = await dispatch(updateDeviceLocation());
    if (result === "located") dispatch(changeLocation({ locationMode: "device" }));
    return result;
  };
}
