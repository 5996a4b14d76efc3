import { useEffect, useMemo, useState } from "react";
import { Animated, Easing } from "react-native";
import { ANIMATIONS } from "./animations";

function createAnimatedStyle(progress, { offsets, opacities, transforms = {} }) {
  const interpolate = (outputRange) => progress.interpolate({ inputRange: offsets, outputRange });
  return {
    opacity: opacities ? interpolate(opacities) : 1,
    transform: Object.entries(transforms).map(([name, values]) => ({
      [name]: interpolate(values),
    })),
  };
}

/** Repeats the animation `name` on the native driver while `isRunning`. */
export default function Loop({ name, isRunning, style, children }) {
  const [progress] = useState(() => new Animated.Value(0));
  const animatedStyle = useMemo(
    () => createAnimatedStyle(progress, ANIMATIONS[name]),
    [progress, name],
  );

  useEffect(() => {
    if (!isRunning) return undefined;
    const loop = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: ANIMATIONS[name].durationMs,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    loop.start();
    return () => {
      loop.stop();
      progress.setValue(0);
    };
  }, [progress, name, isRunning]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
