import { getWeekday } from "../dates.js";

// A photo schedule is { weekdays, dayIndexes }. Weekdays run from 0 (Sunday) to 6.
export const EMPTY_PHOTO_SCHEDULE = { weekdays: [], dayIndexes: [] };
export const DAILY_PHOTO_SCHEDULE = { weekdays: [0, 1, 2, 3, 4, 5, 6], dayIndexes: [] };

export function isPhotoDay(schedule, { date, dayIndex }) {
  return schedule.weekdays.includes(getWeekday(date)) || schedule.dayIndexes.includes(dayIndex);
}
