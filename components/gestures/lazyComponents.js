export { default as CompareSlider } from "./CompareSlider";
export { default as ModalSheet } from "./ModalSheet";
export { default as SwipeArea } from "./SwipeArea";
