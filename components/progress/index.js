export { default as DayChart } from "./DayChart";
export { default as Figures } from "./Figures";
export { default as HistoryLists } from "./HistoryLists";
export { default as MissionRates } from "./MissionRates";
