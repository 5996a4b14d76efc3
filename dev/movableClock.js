import { createClock } from "../services/clock";
import { getDevSetting, setDevSetting, subscribeToDevSettings } from "./devSettings";

const offsetClock = createClock(() => Date.now() + (getDevSetting("clockOffsetMs") ?? 0));

/** A running clock at a stored offset from the device's time. */
export const movableClock = {
  now: offsetClock.now,
  subscribe(listener) {
    let unsubscribeFromClock = offsetClock.subscribe(listener);
    const unsubscribeFromSettings = subscribeToDevSettings((name) => {
      if (name !== "clockOffsetMs") return;
      unsubscribeFromClock();
      unsubscribeFromClock = offsetClock.subscribe(listener);
      listener();
    });
    return () => {
      unsubscribeFromClock();
      unsubscribeFromSettings();
    };
  },
};

export function setClock(instant) {
  return setDevSetting("clockOffsetMs", instant.getTime() - Date.now());
}
