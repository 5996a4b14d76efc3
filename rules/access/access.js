import { addDays, countDaysBetween, getLaterDate, listDates, toLocalDate } from "../dates.js";

export const TRIAL_LENGTH_DAYS = 7;

// `access` is { hasBilling, trialStartDate, entitlement, challengeId }.

/** Returns true if `entitlement` is a subscription, or a pass for `challengeId`, in force. */
export function hasPaidPlan({ entitlement, challengeId }) {
  if (!entitlement?.active) return false;
  if (entitlement.kind === "pass") return entitlement.passChallengeId === challengeId;
  return entitlement.kind === "subscription";
}

/** Counts the free days from `date` on, including `date`. */
export function countTrialDaysLeft({ trialStartDate }, date) {
  const usedDayCount = Math.max(0, countDaysBetween(trialStartDate ?? date, date));
  return Math.max(0, TRIAL_LENGTH_DAYS - usedDayCount);
}

/**
 * The one rule that locks ticking. An active subscription holds past `expiresAt` until Billing
 * reports otherwise, because it may have renewed while the app was closed or offline.
 */
export function isDateLocked(access, date) {
  if (!access.hasBilling || hasPaidPlan(access)) return false;
  if (countTrialDaysLeft(access, date) > 0) return false;
  const { entitlement } = access;
  const hasLapsed = entitlement?.kind === "subscription" && entitlement.expiresAt !== null;
  return !hasLapsed || date >= toLocalDate(new Date(entitlement.expiresAt));
}

/**
 * Lists the locked dates after the previous opened date, up to `today`. Earlier dates were judged
 * when the app was open, under the entitlement of that time, and keep their state.
 */
export function listNewlyLockedDates(access, { startDate, openedDates, today }) {
  const previousOpenedDate = openedDates
    .filter((date) => date < today)
    .reduce(getLaterDate, addDays(startDate, -1));
  return listDates(addDays(previousOpenedDate, 1), today).filter((date) =>
    isDateLocked(access, date),
  );
}
