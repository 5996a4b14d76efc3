import { TZDate } from "@date-fns/tz";

/** A date in a given zone. Unlike TZDate, it serializes to UTC as a plain Date does. */
class ZonedDate extends TZDate {
  toISOString() {
    return new Date(this.getTime()).toISOString();
  }
}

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
    now: () => new ZonedDate(instant.getTime(), instant.timeZone),
    setTime,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
