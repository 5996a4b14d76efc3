import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useThemedStyles } from "../../context/AppearanceContext";
import { spacing } from "../../src/design";
import { TrailMap } from "../scene";
import { Typography } from "../ui";

/** The map above a summary bar. Set `hasBottomInset` where no tab bar lies beneath it. */
export default function TrailLayout({
  map,
  headline,
  detail,
  actions,
  hasBottomInset = false,
  children,
}) {
  const insets = useSafeAreaInsets();
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={[styles.page, hasBottomInset && { paddingBottom: insets.bottom }]}>
      <TrailMap {...map} />
      <View style={styles.bar}>
        <View style={styles.texts}>
          <Typography variant="bodyStrong">{headline}</Typography>
          <Typography variant="detail" tone="textMuted">
            {detail}
          </Typography>
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    page: { backgroundColor: colors.page, flex: 1 },
    bar: {
      alignItems: "center",
      flexDirection: "row",
      flexWrap: "wrap",
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    texts: { flexGrow: 1, flexShrink: 1 },
    actions: { flexDirection: "row", gap: spacing.sm },
  });
}
