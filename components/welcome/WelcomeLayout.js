import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFrameSize } from "../../hooks/useFrameSize";
import { darkColors, layout, spacing } from "../../src/design";
import { ScenePanel, SceneStill } from "../scene";
import { Typography } from "../ui";

const TITLE_OFFSET_RATIO = 0.11;

/** The painting and wordmark, with `children` and `footer` in a panel at the bottom. */
export default function WelcomeLayout({ footer, children }) {
  const { width, height } = useFrameSize();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.page}>
      {isFocused ? <StatusBar style="light" /> : null}
      <View style={StyleSheet.absoluteFill}>
        <SceneStill sceneId="summit" lighting="dusk" width={width} height={height} />
      </View>
      <View style={{ paddingTop: Math.max(insets.top + spacing.xxl, height * TITLE_OFFSET_RATIO) }}>
        {/* The wordmark is a logo, so the system text size does not apply. */}
        <View accessible role="heading" aria-level={1}>
          <Typography
            role="img"
            aria-label="Cairnlight"
            variant="hero"
            allowFontScaling={false}
            align="center"
            style={styles.ink}
          >
            Cairnlight
          </Typography>
        </View>
        <Typography variant="quote" align="center" style={styles.ink}>
          Seventy-five days, one step at a time.
        </Typography>
      </View>
      <ScenePanel style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
        {children}
        <View style={styles.footer}>{footer}</View>
      </ScenePanel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: "space-between" },
  ink: { color: darkColors.text },
  // The footer loads after the first paint, so its height is reserved.
  footer: { gap: spacing.sm, minHeight: layout.touchTarget },
  panel: { marginTop: spacing.xl, padding: spacing.xl },
});
