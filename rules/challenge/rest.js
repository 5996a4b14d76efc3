import { addDays, listDates } from "../dates.js";
import { CHALLENGE_LENGTH_DAYS } from "../limits.js";

const NOON_HOUR = 12;

/** A rest can start today only before noon or on Day 1, so it cannot replace the miss policy. */
export function canRestToday({ hour, day }) {
  return day.state !== "done" && (hour < NOON_HOUR || day.dayIndex === 1);
}

/** Lists `dayCount` dates from tomorrow, or from today if `startsToday` is allowed. */
export function listRestDates({ hour, day, dayCount, startsToday }) {
  const firstDate = startsToday && canRestToday({ hour, day }) ? day.date : addDays(day.date, 1);
  return listDates(firstDate, addDays(firstDate, dayCount - 1));
}

/** Lists the days after the traced day `today`, assuming that all but `restDates` will be done. */
export function projectFutureDays(today, restDates) {
  const isRestingToday = today.state === "waiting" && restDates.includes(today.date);
  const days = [];
  let dayIndex = isRestingToday ? today.dayIndex : today.dayIndex + 1;
  for (
    let date = addDays(today.date, 1);
    dayIndex <= CHALLENGE_LENGTH_DAYS;
    date = addDays(date, 1)
  ) {
    const isRest = restDates.includes(date);
    days.push({ run: today.run, dayIndex, date, state: isRest ? "waiting" : "future" });
    if (!isRest) dayIndex += 1;
  }
  return days;
}
