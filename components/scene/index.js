export { PolicyVignette, SceneStill, StepMarker } from "./deferred";
export { default as ScenePicker } from "./ScenePicker";
export { default as StatusBarSky } from "./StatusBarSky";
export { default as TodayScene } from "./TodayScene";
export { default as TrailMap } from "./TrailMap";
