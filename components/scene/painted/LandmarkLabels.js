import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { getLandmarks } from "../../../scenes/catalog";
import { darkColors, radii, spacing } from "../../../src/design";
import { Typography } from "../../ui";

const STEP_CLEARANCE = spacing.lg;
const MIN_CENTER_MARGIN = 56;

function getAnchorStyle({ x, y }, labelSide, width) {
  const top = y - spacing.sm;
  if (labelSide === "left")
    return { alignItems: "flex-end", left: 0, top, width: x - STEP_CLEARANCE };
  if (labelSide === "right")
    return { alignItems: "flex-start", left: x + STEP_CLEARANCE, right: 0, top };
  const centerX = Math.min(Math.max(x, MIN_CENTER_MARGIN), width - MIN_CENTER_MARGIN);
  const halfWidth = Math.min(centerX, width - centerX);
  return {
    alignItems: "center",
    left: centerX - halfWidth,
    top: y + spacing.md,
    width: 2 * halfWidth,
  };
}

/** Screen readers skip these labels, since each step's button already names its landmark. */
function LandmarkLabels({ frame }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {getLandmarks(frame.scene.id).map(({ name, dayIndex, labelSide }) => (
        <View
          key={dayIndex}
          style={[styles.anchor, getAnchorStyle(frame.steps[dayIndex - 1], labelSide, frame.width)]}
        >
          <Typography variant="small" style={styles.label}>
            {name}
          </Typography>
        </View>
      ))}
    </View>
  );
}

export default memo(LandmarkLabels);

const styles = StyleSheet.create({
  anchor: { position: "absolute" },
  label: {
    backgroundColor: darkColors.scrim,
    borderRadius: radii.sm,
    color: darkColors.text,
    overflow: "hidden",
    paddingHorizontal: spacing.sm,
  },
});
