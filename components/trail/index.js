export { default as DayChecklist } from "./DayChecklist";
export { default as DaySheet } from "./DaySheet";
export { describeTrail } from "./describeTrail";
export { default as RestPlanner } from "./RestPlanner";
export { default as TrailLayout } from "./TrailLayout";
