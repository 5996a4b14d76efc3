import { StyleSheet, View } from "react-native";
import { ANIMATIONS } from "./animations";

function createKeyframe({ opacities, transforms = {} }, index) {
  const functions = Object.entries(transforms).map(
    ([name, values]) => `${name}(${values[index]}${name.startsWith("translate") ? "px" : ""})`,
  );
  return opacities ? { opacity: opacities[index] } : { transform: functions.join(" ") };
}

function createAnimationStyle(animation) {
  const keyframes = animation.offsets.map((offset, index) => [
    `${offset * 100}%`,
    createKeyframe(animation, index),
  ]);
  return {
    animationDuration: `${animation.durationMs}ms`,
    animationIterationCount: "infinite",
    animationKeyframes: [Object.fromEntries(keyframes)],
    animationTimingFunction: "linear",
  };
}

/** Repeats the animation `name` while `isRunning`. CSS keyframes run no JavaScript per frame. */
export default function Loop({ name, isRunning, style, children }) {
  return <View style={[style, isRunning && styles[name]]}>{children}</View>;
}

const styles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(ANIMATIONS).map(([name, animation]) => [name, createAnimationStyle(animation)]),
  ),
);
