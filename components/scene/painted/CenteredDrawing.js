import { StyleSheet } from "react-native";
import Drawing from "./Drawing";
import Loop from "./Loop";

/** Draws the `shapes` within `radius` of their origin, scaled and animated about (`x`, `y`). */
export default function CenteredDrawing({
  shapes,
  radius,
  scale,
  x = 0,
  y = 0,
  animationName,
  isRunning,
}) {
  const size = 2 * radius * scale;
  const box = { height: size, left: x - size / 2, top: y - size / 2, width: size };
  return (
    <Loop name={animationName} isRunning={isRunning} style={[styles.box, box]}>
      <Drawing
        shapes={shapes}
        width={size}
        height={size}
        viewBox={`${-radius} ${-radius} ${2 * radius} ${2 * radius}`}
      />
    </Loop>
  );
}

const styles = StyleSheet.create({
  box: { position: "absolute" },
});
