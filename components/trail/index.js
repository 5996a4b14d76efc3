export { default as DaySheet } from "./DaySheet";
export { default as TrailLayout } from "./TrailLayout";
