import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { radii, spacing } from "../../src/design";
import Typography from "./Typography";

/** A centred empty or error state. `children` are the actions that lead out of it. */
export default function MessagePanel({ icon: Icon, title, message, level = 2, children }) {
  const colors = useColors();
  return (
    <View style={styles.panel}>
      <View style={[styles.badge, { backgroundColor: colors.amberSoft }]}>
        <Icon color={colors.amber} size={32} strokeWidth={1.6} />
      </View>
      <Typography variant="heading" level={level} align="center">
        {title}
      </Typography>
      <Typography tone="textMuted" align="center">
        {message}
      </Typography>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: spacing.md, justifyContent: "center", padding: spacing.lg },
  badge: { alignSelf: "center", borderRadius: radii.full, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
