// Media and postcards share modules, so they load as one chunk: Metro would move anything that
// two chunks share into the start-up bundle. For the same reason each layout calls its controller.
export { default as PostcardOffer } from "../postcards/PostcardOffer";
export { default as PostcardsLayout } from "../postcards/PostcardsLayout";
export { default as CaptureLayout } from "./capture/CaptureLayout";
export { default as ComparisonLayout } from "./ComparisonLayout";
export { default as DayMedia } from "./DayMedia";
export { default as FlipBookLayout } from "./FlipBookLayout";
export { default as PhotoSlot } from "./PhotoSlot";
export { default as MediaLayout } from "./timeline/MediaLayout";
export { default as ViewerLayout } from "./ViewerLayout";
