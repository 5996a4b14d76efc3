import { formatCount, formatDate } from "../../utils/format";

const HEADLINE_PREFIXES = { active: "Finish on", completed: "Finished on", ended: "Ended on" };

function describeAllowance(dayCount) {
  return dayCount > 0 ? `${formatCount(dayCount, "forgiven day")} left` : "Forgiven days all used";
}

export function describeTrail({ challenge, status, graceUsed, finishDate }) {
  const hasGrace = status === "active" && challenge.policy === "grace";
  return {
    headline: `${HEADLINE_PREFIXES[status]} ${formatDate(finishDate)}`,
    detail: hasGrace ? describeAllowance(challenge.graceAllowance - graceUsed) : challenge.title,
  };
}
