import { countDaysBetween } from "../../rules/dates";
import { formatCount, formatDate } from "../../utils/format";

export const TYPE_NOUNS = { photo: "photo", video: "clip" };

export function formatShortDate(date) {
  return formatDate(date, "d MMM");
}

/** "Day 12", or the date if it has no day number, as after the finish. */
export function formatDayTitle({ date, dayIndex }) {
  return dayIndex === null ? formatShortDate(date) : `Day ${dayIndex}`;
}

export function formatDayCaption({ date, dayIndex }) {
  return dayIndex === null ? formatShortDate(date) : `Day ${dayIndex} · ${formatShortDate(date)}`;
}

export function formatInterval({ thenItem, nowItem }) {
  const dayCount = Math.abs(countDaysBetween(thenItem.date, nowItem.date));
  return dayCount === 0 ? "The same day" : `${formatCount(dayCount, "day")} apart`;
}

/** Formats a duration under a minute, such as "0:07". */
export function formatDuration(durationSec) {
  return `0:${String(Math.round(durationSec)).padStart(2, "0")}`;
}

export function describeItem({ type, date, dayIndex }) {
  const parts = [
    type === "video" ? "Clip" : "Photo",
    dayIndex && `Day ${dayIndex}`,
    formatDate(date),
  ];
  return parts.filter(Boolean).join(", ");
}
