export { default as PolicyVignette } from "./PolicyVignette";
export { default as ScenePicker } from "./ScenePicker";
export { default as SceneStill } from "./SceneStill";
export { default as TodayScene } from "./TodayScene";
export { default as TrailMap } from "./TrailMap";
