import { StyleSheet, View } from "react-native";
import { useThemedStyles } from "../../context/AppearanceContext";
import { radii, spacing } from "../../src/design";

export default function Card({ isPadded = true, style, ...props }) {
  const styles = useThemedStyles(buildStyles);
  return <View {...props} style={[styles.card, isPadded && styles.padded, style]} />;
}

function buildStyles(colors) {
  return StyleSheet.create({
    card: { backgroundColor: colors.card, borderRadius: radii.lg, boxShadow: colors.cardShadow },
    padded: { gap: spacing.md, padding: spacing.lg },
  });
}
