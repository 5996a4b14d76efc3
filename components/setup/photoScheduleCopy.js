import { CHALLENGE_LENGTH_DAYS } from "../../rules/limits";

/** In display order. `weekday` is 0 for Sunday. */
export const WEEKDAYS = [
  { weekday: 1, name: "Monday" },
  { weekday: 2, name: "Tuesday" },
  { weekday: 3, name: "Wednesday" },
  { weekday: 4, name: "Thursday" },
  { weekday: 5, name: "Friday" },
  { weekday: 6, name: "Saturday" },
  { weekday: 0, name: "Sunday" },
];

const MIN_SERIES_LENGTH = 5;

function formatList(items) {
  return items.length === 1 ? items[0] : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

/** Returns the constant gap of `dayIndexes` if they repeat to the end of a challenge, or null. */
export function getRepeatInterval(dayIndexes) {
  if (dayIndexes.length < MIN_SERIES_LENGTH) return null;
  const interval = dayIndexes[1] - dayIndexes[0];
  const isRegular = dayIndexes.every((day, index) => day === dayIndexes[0] + index * interval);
  return isRegular && dayIndexes.at(-1) + interval > CHALLENGE_LENGTH_DAYS ? interval : null;
}

function describeDayIndexes(dayIndexes) {
  const interval = getRepeatInterval(dayIndexes);
  if (interval === 1) return `Every day from Day ${dayIndexes[0]}`;
  if (interval !== null) return `Day ${dayIndexes[0]}, then every ${interval} days`;
  return `${dayIndexes.length === 1 ? "Day" : "Days"} ${formatList(dayIndexes)}`;
}

export function describePhotoSchedule({ weekdays, dayIndexes }) {
  if (weekdays.length === WEEKDAYS.length) return "Every day";
  const weekdayNames = WEEKDAYS.filter(({ weekday }) => weekdays.includes(weekday)).map(
    ({ name }) => `${name}s`,
  );
  const parts = [];
  if (weekdayNames.length > 0) parts.push(formatList(weekdayNames));
  if (dayIndexes.length > 0) parts.push(describeDayIndexes(dayIndexes));
  return parts.join(" · ") || "No set days";
}
