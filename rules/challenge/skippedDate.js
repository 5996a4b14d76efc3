import { addDays } from "../dates.js";

const DATE_LINE_OFFSET_MINUTES = 12 * 60;

/** Returns the date that a westward crossing of the date line skipped, or null. */
export function findSkippedDate({ today, openedDates, utcOffsetMinutes, previousOffsetMinutes }) {
  if (previousOffsetMinutes === null) return null;
  if (utcOffsetMinutes - previousOffsetMinutes <= DATE_LINE_OFFSET_MINUTES) return null;
  const yesterday = addDays(today, -1);
  return openedDates.includes(yesterday) ? null : yesterday;
}
