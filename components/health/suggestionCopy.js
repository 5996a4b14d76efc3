import { lightFormat } from "date-fns/lightFormat";
import { formatAmount, formatProgress, isTargetReached } from "../../rules/challenge/amounts";
import { getSuggestedAmount } from "../../rules/health/suggestions";
import { formatCount } from "../../utils/format";

const SESSION_NOUNS = { workout: "workout", mindful: "of mindfulness" };
const METRIC_VOLUME = { spokenText: "litres", unit: "ml" };

/** Formats a suggestion as "42 min workout" or "1.5 litres of water". */
export function formatSuggestion({ type, value }) {
  if (type === "water") return `${formatAmount(value, METRIC_VOLUME)} of water`;
  return `${value} min ${SESSION_NOUNS[type]}`;
}

export function formatSuggestionSource({ type, samples }, storeName) {
  if (type === "water") return `${formatCount(samples.length, "drink")} in ${storeName}`;
  return `Started at ${lightFormat(new Date(samples[0].startAt), "HH:mm")} · ${storeName}`;
}

/** Describes what confirming does to `mission`, which already has `loggedTotal` for the day. */
export function formatOutcome(suggestion, mission, loggedTotal) {
  const amount = getSuggestedAmount(suggestion, mission);
  if (amount === null) return "Ticks this mission";
  const total = loggedTotal + amount;
  if (isTargetReached(total, mission)) return "Reaches the target and ticks it";
  return `Brings today to ${formatProgress(total, mission)}`;
}
