import { formatCount } from "../../utils/format";

const PLAN_SUMMARIES = {
  free: "Free",
  subscription: "Subscribed",
  pass: "One-time pass",
  none: "No plan",
};

export function describePlan(plan) {
  return plan.kind === "trial"
    ? `${formatCount(plan.daysLeft, "free day")} left`
    : PLAN_SUMMARIES[plan.kind];
}
