const MILLISECONDS_PER_MINUTE = 60_000;

/**
 * Creates a clock over `getTime` (epoch milliseconds). `subscribe` calls its listener at each
 * minute boundary, which covers midnight and any change to the device's time or zone.
 */
export function createClock(getTime = Date.now) {
  return {
    now: () => new Date(getTime()),
    subscribe(listener) {
      let timeoutId;
      function scheduleNextMinute() {
        const delay = MILLISECONDS_PER_MINUTE - (getTime() % MILLISECONDS_PER_MINUTE);
        timeoutId = setTimeout(() => {
          scheduleNextMinute();
          listener();
        }, delay);
      }
      scheduleNextMinute();
      return () => clearTimeout(timeoutId);
    },
  };
}
