export { default as FinishView } from "./FinishView";
export { default as MissDialog } from "./MissDialog";
export { default as Recap } from "./Recap";
export { default as TodayExtras } from "./TodayExtras";
export { default as TodayLayout } from "./TodayLayout";
export { default as TodayMissions } from "./TodayMissions";
export { default as WaitingNotice } from "./WaitingNotice";
