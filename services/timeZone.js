import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";

const getDeviceTimeZone = () => getCalendars()[0].timeZone;

/**
 * Hermes caches the time zone for the life of its runtime, and React Native does not reset that
 * cache, so Date follows a change of zone only after a reload.
 * https://github.com/facebook/hermes/issues/1751
 */
export function createTimeZoneMonitor() {
  const launchTimeZone = getDeviceTimeZone();
  return {
    isReloadRequired: () => getDeviceTimeZone() !== launchTimeZone,
    reloadApp: () => reloadAppAsync("The device's time zone changed"),
  };
}
