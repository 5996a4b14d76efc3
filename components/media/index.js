import { createLazyComponent } from "../ui";

const importComponents = () => import("./lazyComponents");

/** Returns a component that renders the export `name` of lazyComponents.js once it has loaded. */
export function createMediaComponent(name) {
  return createLazyComponent(importComponents, name);
}

export const CaptureLayout = createMediaComponent("CaptureLayout");
export const ComparisonLayout = createMediaComponent("ComparisonLayout");
export const DayMedia = createMediaComponent("DayMedia");
export const FlipBookLayout = createMediaComponent("FlipBookLayout");
export const MediaLayout = createMediaComponent("MediaLayout");
export const PhotoSlot = createMediaComponent("PhotoSlot");
export const ViewerLayout = createMediaComponent("ViewerLayout");
