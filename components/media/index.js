import { createLazyComponent } from "../ui";

/** Returns a component that renders the export `name` of asyncChunk.js once it has loaded. */
export function createMediaComponent(name) {
  return createLazyComponent(() => import("./asyncChunk"), name);
}

export const CaptureLayout = createMediaComponent("CaptureLayout");
export const ComparisonLayout = createMediaComponent("ComparisonLayout");
export const DayMedia = createMediaComponent("DayMedia");
export const FlipBookLayout = createMediaComponent("FlipBookLayout");
export const MediaLayout = createMediaComponent("MediaLayout");
export const PhotoSlot = createMediaComponent("PhotoSlot");
export const ViewerLayout = createMediaComponent("ViewerLayout");
