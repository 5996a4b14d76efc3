import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../../src/design";
import { ScenePage, ScenePanel, TrailMap } from "../scene";
import { Typography } from "../ui";
import Legend from "./Legend";

/** The map above its legend and summary. Set `hasBottomInset` where no tab bar lies beneath it. */
export default function TrailLayout({
  map,
  headline,
  detail,
  actions,
  hasBottomInset = false,
  children,
}) {
  const insets = useSafeAreaInsets();
  return (
    <ScenePage sky={map.sky} isFocused={map.isFocused}>
      <TrailMap {...map} />
      <ScenePanel style={[styles.panel, hasBottomInset && { marginBottom: insets.bottom }]}>
        <Legend trail={map.trail} />
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Typography variant="bodyStrong">{headline}</Typography>
            <Typography variant="detail" tone="textMuted">
              {detail}
            </Typography>
          </View>
          <View style={styles.actions}>{actions}</View>
        </View>
      </ScenePanel>
      {children}
    </ScenePage>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingVertical: spacing.sm },
  summary: { alignItems: "center", flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  texts: { flexBasis: "38%", flexGrow: 1 },
  actions: { flexDirection: "row", flexShrink: 1, flexWrap: "wrap", gap: spacing.sm },
});
