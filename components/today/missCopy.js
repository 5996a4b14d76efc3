import { MISS_LINES } from "../../constants/missLines";
import { formatCount, formatDate } from "../../utils/format";

function describeSubject(misses, yesterday) {
  if (misses.length > 1) return `${misses.length} days are`;
  return misses[0].date === yesterday ? "Yesterday is" : `Day ${misses[0].dayIndex} is`;
}

function describeOutcome({ misses, yesterday, challenge, trace }) {
  if (misses.some(({ state }) => state === "missed")) {
    return {
      policy: "reset",
      title: "A fresh trail begins",
      outcome: `Today is Day ${trace.dayIndex}.`,
      detail: "Your earlier walk is kept in your history.",
    };
  }
  const subject = describeSubject(misses, yesterday);
  if (challenge.policy === "freeze") {
    return {
      policy: "freeze",
      title: `${subject} frozen`,
      outcome: `The trail waited, and today is Day ${trace.dayIndex}.`,
      detail: `Your finish is now ${formatDate(trace.endDate)}.`,
    };
  }
  const remainingCount = challenge.graceAllowance - trace.graceUsed;
  return {
    policy: "grace",
    title: `${subject} forgiven`,
    outcome:
      trace.status === "completed"
        ? "Your trail is whole, right to the end."
        : `Your trail is whole, and today is Day ${trace.dayIndex}.`,
    detail:
      remainingCount > 0
        ? `${formatCount(remainingCount, "forgiven day")} still in your pack.`
        : "That was the last forgiven day in your pack.",
  };
}

/** The dialog's text. The same date always selects the same line from MISS_LINES. */
export function getMissCopy(context) {
  const dayOfMonth = Number(context.misses.at(-1).date.slice(-2));
  return { ...describeOutcome(context), line: MISS_LINES[dayOfMonth % MISS_LINES.length] };
}
