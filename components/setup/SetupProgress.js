import { StyleSheet, View } from "react-native";
import { useThemedStyles } from "../../context/AppearanceContext";
import { radii, spacing } from "../../src/design";

const STEP_NUMBERS = [1, 2, 3];

export default function SetupProgress({ stepNumber }) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
      style={styles.row}
    >
      {STEP_NUMBERS.map((number) => (
        <View key={number} style={[styles.segment, number <= stepNumber && styles.reached]} />
      ))}
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.xs },
    segment: { backgroundColor: colors.border, borderRadius: radii.full, height: 4, width: 32 },
    reached: { backgroundColor: colors.text },
  });
}
