import { useEffect } from "react";
import { useStore } from "react-redux";
import { useServices } from "../context/ServicesContext";
import { useCurrentMinute } from "./useCurrentMinute";

/** Reloads after a change of zone, once pending writes are stored. See services/timeZone.js. */
export function useTimeZoneReload(isReloadSafe) {
  const { persistor } = useStore();
  const { database, logError, timeZoneMonitor } = useServices();
  const currentMinute = useCurrentMinute();

  useEffect(() => {
    if (!isReloadSafe || !timeZoneMonitor?.isReloadRequired()) return;
    Promise.all([database.waitForIdle(), persistor.flush()])
      .then(timeZoneMonitor.reloadApp)
      .catch(logError);
  }, [currentMinute, database, isReloadSafe, logError, persistor, timeZoneMonitor]);
}
