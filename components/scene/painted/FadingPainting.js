import { useCallback, useDeferredValue, useState } from "react";
import { Animated } from "react-native";
import { useIsMotionReduced } from "../../../context/AppearanceContext";
import { motion } from "../../../src/design";
import Painting from "./Painting";

/** A `Painting` that stays transparent while its layers mount, then fades in. */
export default function FadingPainting(props) {
  const isMotionReduced = useIsMotionReduced();
  // False at first, so that the painting mounts in a render that input can interrupt.
  const isMounted = useDeferredValue(true, false);
  const [opacity] = useState(() => new Animated.Value(0));
  const revealPainting = useCallback(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: isMotionReduced ? 0 : motion.mediumMs,
      useNativeDriver: motion.useNativeDriver,
    }).start();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View testID="painting" style={{ height: props.frame.height, opacity }}>
      {isMounted ? <Painting {...props} onReady={revealPainting} /> : null}
    </Animated.View>
  );
}
