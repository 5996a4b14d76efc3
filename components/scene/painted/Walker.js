import { useEffect, useState } from "react";
import { Animated, StyleSheet } from "react-native";
import { getIdlePose, paintWalker, WALKER_RADIUS } from "../../../scenes/figures/walker";
import { shadeShapes } from "../../../scenes/light/materials";
import { motion } from "../../../src/design";
import { ANIMATIONS } from "./animations";
import CenteredDrawing from "./CenteredDrawing";

const WALK_DURATION_MS = 3 * ANIMATIONS.firstStride.durationMs;

/** Stands on the step of `trail.walkerDayIndex`, and walks there when that changes. */
export default function Walker({ frame, trail, palette, isMoving }) {
  const { walkerDayIndex } = trail;
  const [position] = useState(() => new Animated.Value(walkerDayIndex));
  const [reachedDayIndex, setReachedDayIndex] = useState(walkerDayIndex);
  const isWalking = isMoving && Math.abs(walkerDayIndex - reachedDayIndex) === 1;

  useEffect(() => {
    const walk = Animated.timing(position, {
      toValue: walkerDayIndex,
      duration: isWalking ? WALK_DURATION_MS : 0,
      useNativeDriver: motion.useNativeDriver,
    });
    walk.start(({ finished }) => finished && setReachedDayIndex(walkerDayIndex));
    return () => walk.stop();
  }, [position, walkerDayIndex, isWalking]);

  const { direction, walkerScale } = frame.steps[walkerDayIndex - 1];
  const radius = WALKER_RADIUS * walkerScale;
  const followTrail = (axis) =>
    position.interpolate({
      inputRange: trail.steps.map(({ dayIndex }) => dayIndex),
      outputRange: frame.steps.map((step) => step[axis] - radius),
    });
  const transform = [
    { translateX: followTrail("x") },
    { translateY: followTrail("y") },
    { scaleX: direction },
  ];
  const hasUmbrella = ["rain", "sleet"].includes(palette.conditions.precipitation);
  const posesByAnimation = isWalking
    ? { firstStride: "striding", secondStride: "standing" }
    : { sway: getIdlePose(trail) };

  return (
    <Animated.View
      testID="walker"
      style={[styles.walker, { height: 2 * radius, transform, width: 2 * radius }]}
    >
      {Object.entries(posesByAnimation).map(([animationName, pose]) => (
        <CenteredDrawing
          key={animationName}
          shapes={shadeShapes(paintWalker(pose, hasUmbrella), palette)}
          radius={WALKER_RADIUS}
          scale={walkerScale}
          x={radius}
          y={radius}
          animationName={animationName}
          isRunning={isMoving}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  walker: { left: 0, position: "absolute", top: 0 },
});
