export { describePlan } from "./describePlan";
export { default as PlanOffer } from "./PlanOffer";
export { default as PlanStatus } from "./PlanStatus";
