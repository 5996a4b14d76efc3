export { default as MissDialog } from "./MissDialog";
export { default as Recap } from "./Recap";
export { default as TodayLayout } from "./TodayLayout";
export { default as TodayMissions } from "./TodayMissions";
