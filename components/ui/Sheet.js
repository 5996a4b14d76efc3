import { createLazyComponent } from "./createLazyComponent";

/** A modal bottom sheet, open while mounted. See components/gestures/ModalSheet for its props. */
export default createLazyComponent(() => import("../gestures"), "ModalSheet");
