import { TZDate } from "@date-fns/tz";

/** A stopped clock. `setTime` takes an ISO string without an offset, read in `timeZone`. */
export function createTestClock(initialDateTime) {
  const listeners = new Set();
  let instant;

  function setTime(localDateTime, timeZone = "Europe/Berlin") {
    const [year, month, ...otherFields] = localDateTime.split(/\D/).map(Number);
    instant = TZDate.tz(timeZone, year, month - 1, ...otherFields);
    listeners.forEach((listener) => listener());
  }

  setTime(initialDateTime);
  return {
    // A plain Date in the process's own zone, because TZDate overrides toISOString.
    now: () => (instant.timeZone === process.env.TZ ? new Date(instant.getTime()) : instant),
    setTime,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
