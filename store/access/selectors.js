import { createSelector } from "@reduxjs/toolkit";
import { countTrialDaysLeft, hasPaidPlan } from "../../rules/access/access";

export const selectAccess = createSelector(
  [
    (state) => state.capabilities.hasBilling,
    (state) => state.journey.trialStartDate,
    (state) => state.access.entitlement,
    (state) => state.journey.challenge?.id,
  ],
  (hasBilling, trialStartDate, entitlement, challengeId) => ({
    hasBilling,
    trialStartDate,
    entitlement,
    challengeId,
  }),
);

/** `kind` is "free" (no Billing), "subscription", "pass", "trial" or "none". */
export const selectPlan = createSelector(
  [selectAccess, (state) => state.journey.today],
  (access, today) => {
    if (!access.hasBilling) return { kind: "free" };
    if (hasPaidPlan(access)) return access.entitlement;
    const daysLeft = countTrialDaysLeft(access, today);
    return daysLeft > 0 ? { kind: "trial", daysLeft } : { kind: "none" };
  },
);

export const selectPaywallShownOn = (state) => state.access.paywallShownOn;
