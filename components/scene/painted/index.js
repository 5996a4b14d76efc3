export { default as MapPainting } from "./MapPainting";
export { default as MarkerPainting } from "./MarkerPainting";
export { default as StillPainting } from "./StillPainting";
export { default as TodayPainting } from "./TodayPainting";
export { default as VignettePainting } from "./VignettePainting";
