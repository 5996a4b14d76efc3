import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { DAY_STATE_LABELS } from "../../constants/dayStates";
import { layout, spacing } from "../../src/design";
import { StepMarker } from "../scene";
import { Typography } from "../ui";

/** Names the markers that appear on `trail`. */
function Legend({ trail }) {
  const visibleStates = new Set(
    trail.steps.flatMap(({ state, sideMarks }) => [state, ...sideMarks]),
  );
  return (
    <View aria-hidden style={styles.legend}>
      {Object.keys(DAY_STATE_LABELS)
        .filter((state) => state === "done" || visibleStates.has(state))
        .map((state) => (
          <View key={state} style={styles.entry}>
            <StepMarker state={state} size={layout.iconSize} />
            <Typography variant="small" tone="textMuted">
              {DAY_STATE_LABELS[state]}
            </Typography>
          </View>
        ))}
    </View>
  );
}

export default memo(Legend);

const styles = StyleSheet.create({
  legend: {
    columnGap: spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
  },
  entry: { alignItems: "center", flexDirection: "row", gap: spacing.xs },
});
