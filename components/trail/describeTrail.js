import { formatCount, formatDate } from "../../utils/format";

const HEADLINE_PREFIXES = { active: "Finish on", completed: "Finished on", ended: "Ended on" };

export function describeTrail({ challenge, status, graceUsed, finishDate }) {
  const hasGrace = status === "active" && challenge.policy === "grace";
  return {
    headline: `${HEADLINE_PREFIXES[status]} ${formatDate(finishDate)}`,
    detail: hasGrace
      ? `${formatCount(challenge.graceAllowance - graceUsed, "forgiven day")} left`
      : challenge.title,
  };
}
