import { useCallback, useEffect, useRef, useState } from "react";
import { Animated } from "react-native";
import { useIsMotionReduced } from "../context/AppearanceContext";
import { motion } from "../src/design";

const TRIGGER_DISTANCE = 64;
const MAX_DISTANCE = 96;

/** A swipe right ticks and a swipe left unticks. `onToggle` also handles a plain press. */
export function useSwipeToTick({ isTicked, onToggle }) {
  const isMotionReduced = useIsMotionReduced();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  // The gesture's callbacks stay stable across ticks, so a tick does not reattach the gesture.
  const latestProps = useRef(null);
  useEffect(() => {
    latestProps.current = { isTicked, onToggle };
  });

  const handleDrag = useCallback(
    (distance) => {
      const [minimum, maximum] = latestProps.current.isTicked
        ? [-MAX_DISTANCE, 0]
        : [0, MAX_DISTANCE];
      setIsSwiping(true);
      translateX.setValue(Math.min(maximum, Math.max(minimum, distance)));
    },
    [translateX],
  );

  const handleRelease = useCallback(
    (distance) => {
      const directedDistance = latestProps.current.isTicked ? -distance : distance;
      if (directedDistance >= TRIGGER_DISTANCE) latestProps.current.onToggle();
      const duration = isMotionReduced ? 0 : motion.mediumMs;
      Animated.timing(translateX, {
        toValue: 0,
        duration,
        useNativeDriver: motion.useNativeDriver,
      }).start();
      setTimeout(() => setIsSwiping(false), duration);
    },
    [isMotionReduced, translateX],
  );

  function handlePress() {
    // Releasing a mouse drag also fires a click.
    if (!isSwiping) onToggle();
  }

  return { translateX, isSwiping, handleDrag, handleRelease, handlePress };
}
