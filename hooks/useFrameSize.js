import { useWindowDimensions } from "react-native";
import { layout, spacing } from "../src/design";

const MAX_FRAME_HEIGHT = 1000;

/** The size of the app's column: the whole window on a phone, a centred frame on a wide screen. */
export function useFrameSize() {
  const { width, height } = useWindowDimensions();
  if (width <= layout.wideBreakpoint) return { width, height, isFramed: false };
  return {
    width: layout.columnWidth,
    height: Math.min(height - 2 * spacing.lg, MAX_FRAME_HEIGHT),
    isFramed: true,
  };
}
