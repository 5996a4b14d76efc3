import { StyleSheet, View } from "react-native";
import { useThemedStyles } from "../../context/AppearanceContext";
import { radii, spacing } from "../../src/design";

/** A decorative bar for `fraction` (0 to 1). Text beside it must state the value. */
export default function ProgressBar({ fraction }) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${Math.min(1, fraction) * 100}%` }]} />
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    track: { backgroundColor: colors.control, borderRadius: radii.full, height: spacing.sm },
    fill: { backgroundColor: colors.sage, borderRadius: radii.full, height: spacing.sm },
  });
}
