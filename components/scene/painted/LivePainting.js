import { useCallback, useDeferredValue, useState } from "react";
import { Animated } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsMotionReduced } from "../../../context/AppearanceContext";
import { motion } from "../../../src/design";
import Painting from "./Painting";
import Precipitation from "./Precipitation";
import { useIsMoving } from "./useIsMoving";

/** A `Painting` under the status bar, with its weather. It fades in, and moves while `isFocused`. */
export default function LivePainting({ frame, skyState, isFocused, ...props }) {
  const insets = useSafeAreaInsets();
  const isMoving = useIsMoving(isFocused);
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
    <>
      <Animated.View testID="painting" style={{ height: frame.height, opacity }}>
        {isMounted ? (
          <Painting
            {...props}
            frame={frame}
            skyState={skyState}
            zenithY={insets.top}
            isMoving={isMoving}
            onReady={revealPainting}
          />
        ) : null}
      </Animated.View>
      <Precipitation
        conditions={skyState.palette.conditions}
        width={frame.width}
        height={frame.height}
        isMoving={isMoving}
      />
    </>
  );
}
