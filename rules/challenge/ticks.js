import { addDays, countDaysBetween, getLaterDate } from "../dates.js";

// Time zones differ by up to 26 hours, so travel can move the date back by two days.
const MAX_DAYS_BEFORE_START = 2;

/** Returns true if `today` is too far before `startDate` for a time zone change to explain. */
function isClockBeforeStart(startDate, today) {
  return countDaysBetween(today, startDate) > MAX_DAYS_BEFORE_START;
}

/**
 * Returns why a tick for `date` is refused, or null if it is allowed.
 * `madeOn` is the date on which the user made the tick, which for a widget or shortcut can be
 * earlier than the date on which the app collects it.
 */
export function getTickRefusal({ startDate, trace, date, madeOn, isLocked }) {
  if (trace.status === "ended") return "finished";
  if (trace.status === "completed" && date > trace.endDate) return "finished";
  if (isClockBeforeStart(startDate, madeOn)) return "clock";

  const latestDate = getLaterDate(madeOn, startDate);
  if (date > latestDate) return "future";
  if (date < startDate || date < addDays(latestDate, -1)) return "tooOld";
  if (isLocked) return "locked";
  return null;
}
