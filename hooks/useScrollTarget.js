import { useRef } from "react";
import { useIsMotionReduced } from "../context/AppearanceContext";
import { motion } from "../src/design";
import { runAfterPaint } from "../utils/scheduling";

/** Scrolls a ScrollView to the direct child that has `onTargetLayout`, once it has been laid out. */
export function useScrollTarget() {
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);

  function onTargetLayout({ nativeEvent }) {
    offsetRef.current = nativeEvent.layout.y;
  }

  function scrollToTarget() {
    runAfterPaint(
      () => scrollRef.current?.scrollTo({ y: offsetRef.current, animated: !isMotionReduced }),
      motion.shortMs,
    );
  }

  return { scrollRef, onTargetLayout, scrollToTarget };
}
