import { lightFormat } from "date-fns/lightFormat";

// A "date" is a local calendar date as a YYYY-MM-DD string. Dates compare with < and >.
// Arithmetic runs in UTC, where every day has 24 hours, so the device zone cannot affect it.
const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the date of `instant` in the device's current time zone. */
export function toLocalDate(instant) {
  return lightFormat(instant, "yyyy-MM-dd");
}

/** Returns false for a day that its month does not have, such as 2027-02-30. */
export function isExistingDate(date) {
  return new Date(date).getUTCDate() === Number(date.slice(-2));
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns `toDate` minus `fromDate` in days; negative if `toDate` is earlier. */
export function countDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MILLISECONDS_PER_DAY;
}

/** Lists the dates from `firstDate` to `lastDate` inclusive; empty if `lastDate` is earlier. */
export function listDates(firstDate, lastDate) {
  const length = Math.max(0, countDaysBetween(firstDate, lastDate) + 1);
  return Array.from({ length }, (_, offset) => addDays(firstDate, offset));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay();
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}
