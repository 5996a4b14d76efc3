import { StyleSheet, View } from "react-native";
import { DAY_STATE_LABELS } from "../../constants/dayStates";
import { useThemedStyles } from "../../context/AppearanceContext";
import { radii, spacing } from "../../src/design";
import { ListGroup, Typography } from "../ui";

const COLUMN_COUNT = 15;

function describeSteps(steps) {
  return ["done", "forgiven", "future"]
    .map((state) => ({ state, count: steps.filter((step) => step.state === state).length }))
    .filter(({ count }) => count > 0)
    .map(({ state, count }) => `${count} ${DAY_STATE_LABELS[state].toLowerCase()}`)
    .join(" · ");
}

/** The 75 steps of a run as a grid. States differ by shape as well as colour. */
export default function DayChart({ steps }) {
  const styles = useThemedStyles(buildStyles);
  return (
    <ListGroup title="Step by step">
      <View style={styles.chart}>
        <View style={styles.grid}>
          {steps.map(({ dayIndex, state }) => (
            <View key={dayIndex} style={styles.cell}>
              <View style={[styles.dot, styles[state]]} />
            </View>
          ))}
        </View>
        <Typography variant="detail" tone="textMuted">
          {describeSteps(steps)}
        </Typography>
      </View>
    </ListGroup>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    chart: { gap: spacing.sm, padding: spacing.lg },
    grid: { flexDirection: "row", flexWrap: "wrap" },
    cell: { aspectRatio: 1, padding: 3, width: `${Math.floor(10000 / COLUMN_COUNT) / 100}%` },
    dot: { borderRadius: radii.md, flex: 1 },
    done: { backgroundColor: colors.sage },
    forgiven: {
      borderBottomLeftRadius: 0,
      borderColor: colors.sage,
      borderTopRightRadius: 0,
      borderWidth: 2,
    },
    today: { borderColor: colors.amber, borderWidth: 3 },
    waiting: { borderColor: colors.amber, borderStyle: "dashed", borderWidth: 2 },
    future: { backgroundColor: colors.border, margin: spacing.xs },
  });
}
