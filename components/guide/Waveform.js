import { useEffect, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { useIsMotionReduced, useThemedStyles } from "../../context/AppearanceContext";
import { motion, radii, spacing } from "../../src/design";

const BAR_HEIGHTS = [6, 12, 20, 14, 34, 52, 38, 22];
const SCALE_RANGES = [
  [1, 1.5],
  [1, 0.5],
];

/** Decorative bars that fade towards the outer edge and oscillate while `isActive`. */
export default function Waveform({ isActive, isMirrored = false }) {
  const styles = useThemedStyles(buildStyles);
  const isMotionReduced = useIsMotionReduced();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isActive || isMotionReduced) return undefined;
    const animateTo = (toValue) =>
      Animated.timing(phase, {
        toValue,
        duration: motion.longMs,
        useNativeDriver: motion.useNativeDriver,
      });
    const loop = Animated.loop(Animated.sequence([animateTo(1), animateTo(0)]));
    loop.start();
    return () => {
      loop.stop();
      phase.setValue(0);
    };
  }, [isActive, isMotionReduced, phase]);

  return (
    <View aria-hidden style={[styles.bars, isMirrored && styles.mirrored]}>
      {BAR_HEIGHTS.map((height, index) => {
        const scaleY = phase.interpolate({
          inputRange: [0, 1],
          outputRange: SCALE_RANGES[index % 2],
        });
        const opacity = (index + 2) / (BAR_HEIGHTS.length + 1);
        return (
          <Animated.View
            key={index}
            style={[styles.bar, { height, opacity, transform: [{ scaleY }] }]}
          />
        );
      })}
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    bars: { alignItems: "center", flexDirection: "row", gap: spacing.xs },
    mirrored: { flexDirection: "row-reverse" },
    bar: { backgroundColor: colors.amber, borderRadius: radii.full, width: 4 },
  });
}
