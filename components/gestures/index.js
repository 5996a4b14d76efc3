import { createLazyComponent } from "../ui/createLazyComponent";

// The only route to gesture-handler, reanimated and bottom-sheet. Metro moves a module that two
// async chunks share into the start-up bundle, so a second one would load them before first paint.
const importComponents = () => import("./lazyComponents");

export const CompareSlider = createLazyComponent(importComponents, "CompareSlider");
export const ModalSheet = createLazyComponent(importComponents, "ModalSheet");
// The delay keeps the libraries' evaluation clear of the first ticks and the painting.
export const SwipeArea = createLazyComponent(importComponents, "SwipeArea", { delayMs: 1500 });
