// Only this directory imports gesture-handler, reanimated and bottom-sheet, and it is loaded only
// through import("../gestures"). Metro moves a module that two async chunks share into the
// start-up bundle, so a second entry point would put these libraries before the first screen.
export { default as CompareSlider } from "./CompareSlider";
export { default as ModalSheet } from "./ModalSheet";
export { default as SwipeArea } from "./SwipeArea";
