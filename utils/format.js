import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** Formats a YYYY-MM-DD date, by default as "19 March". */
export function formatDate(date, pattern = "d MMMM") {
  return format(parseISO(date), pattern);
}

export function formatDateRange(firstDate, lastDate) {
  const lastText = formatDate(lastDate, "d MMM yyyy");
  if (firstDate === lastDate) return lastText;
  const isSameYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
  return `${formatDate(firstDate, isSameYear ? "d MMM" : "d MMM yyyy")} to ${lastText}`;
}

/** Formats `count` with its noun: "1 day", "3 days". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}
