import { useWindowDimensions } from "react-native";
import { layout, spacing } from "../src/design";

/** The size of the app's column: the whole window on a phone, a centred frame on a wide screen. */
export function useFrameSize() {
  const { width, height } = useWindowDimensions();
  if (width <= layout.wideBreakpoint) return { width, height, isFramed: false };
  return {
    width: layout.columnWidth,
    height: height - 2 * spacing.lg,
    isFramed: true,
  };
}
