import { runWithTimeout } from "../utils/runWithTimeout";

const MAX_POSITION_AGE_MS = 60 * 60 * 1000;
const POSITION_TIMEOUT_MS = 15_000;

const importLibrary = () => import("expo-location");

async function readPosition() {
  const Location = await importLibrary();
  const lastPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return (
    lastPosition ??
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    })
  );
}

export const location = {
  async requestPermission() {
    const Location = await importLibrary();
    return (await Location.requestForegroundPermissionsAsync()).status === "granted";
  },

  /** Resolves to { lat, lon }, or null without permission. Rejects if there is no position. */
  async getCoordinates() {
    const Location = await importLibrary();
    if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
    // expo-location has no timeout option, and a fix can take indefinitely long indoors.
    const { coords } = await runWithTimeout(readPosition, POSITION_TIMEOUT_MS);
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
