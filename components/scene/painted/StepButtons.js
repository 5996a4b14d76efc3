import { memo, useRef } from "react";
import { Pressable, StyleSheet } from "react-native";
import { findNearestDayIndex } from "../../../scenes/layout/frame";
import { radii, spacing } from "../../../src/design";
import { Touchable } from "../../ui";
import { getStepLabel } from "../labels";

const BUTTON_SIZE = spacing.lg;

/**
 * Steps lie too close together for 44-point targets, so a tap on the map picks the nearest one.
 * Each step also has a small button of its own, for the keyboard and screen readers.
 */
function StepButtons({ frame, trail, onStepPress }) {
  const surfaceRef = useRef(null);

  function pressNearestStep({ nativeEvent: { pageX, pageY } }) {
    surfaceRef.current.measure((x, y, width, height, surfaceX, surfaceY) => {
      const dayIndex = findNearestDayIndex(frame, [pageX - surfaceX, pageY - surfaceY]);
      if (dayIndex !== null) onStepPress(dayIndex);
    });
  }

  return (
    <>
      <Pressable
        ref={surfaceRef}
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={pressNearestStep}
      />
      {trail.steps.map((step, index) => (
        <Touchable
          key={step.dayIndex}
          label={getStepLabel(frame.scene.id, step)}
          style={[styles.button, { left: frame.steps[index].x, top: frame.steps[index].y }]}
          onPress={() => onStepPress(step.dayIndex)}
        />
      ))}
    </>
  );
}

export default memo(StepButtons);

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.full,
    height: BUTTON_SIZE,
    margin: -BUTTON_SIZE / 2,
    position: "absolute",
    width: BUTTON_SIZE,
  },
});
