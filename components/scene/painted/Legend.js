import { StyleSheet, View } from "react-native";
import { DAY_STATE_LABELS } from "../../../constants/dayStates";
import { useThemedStyles } from "../../../context/AppearanceContext";
import { MARKERS } from "../../../scenes/figures/markers";
import { layout, radii, spacing } from "../../../src/design";
import { Typography } from "../../ui";
import MarkerPainting from "./MarkerPainting";

/** Names the markers that appear on `trail`. */
export default function Legend({ trail }) {
  const styles = useThemedStyles(buildStyles);
  const visibleStates = new Set(
    trail.steps.flatMap(({ state, sideMarks }) => [state, ...sideMarks]),
  );
  return (
    <View aria-hidden style={styles.legend}>
      {Object.keys(MARKERS)
        .filter((state) => state === "done" || visibleStates.has(state))
        .map((state) => (
          <View key={state} style={styles.entry}>
            <View style={styles.marker}>
              <MarkerPainting state={state} size={layout.iconSize} />
            </View>
            <Typography variant="small" tone="textMuted">
              {DAY_STATE_LABELS[state]}
            </Typography>
          </View>
        ))}
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    legend: {
      backgroundColor: colors.page,
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
      columnGap: spacing.md,
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "center",
      marginTop: -radii.xl,
      paddingHorizontal: spacing.sm,
      paddingTop: spacing.sm,
    },
    entry: { alignItems: "center", flexDirection: "row", gap: spacing.xs },
    marker: { height: layout.iconSize, width: layout.iconSize },
  });
}
