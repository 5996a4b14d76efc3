export { PolicyVignette, SceneStill, StepMarker } from "./deferred";
export { default as ScenePage } from "./ScenePage";
export { default as ScenePanel } from "./ScenePanel";
export { default as ScenePicker } from "./ScenePicker";
export { default as TodayScene } from "./TodayScene";
export { default as TrailMap } from "./TrailMap";
