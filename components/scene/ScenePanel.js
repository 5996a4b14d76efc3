import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { radii, spacing } from "../../src/design";

/** The page beneath a painting. Its rounded top overlaps the painting's lower edge. */
export default function ScenePanel({ style, children }) {
  const colors = useColors();
  return <View style={[styles.panel, { backgroundColor: colors.page }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    gap: spacing.md,
    marginTop: -radii.xl,
    padding: spacing.lg,
  },
});
