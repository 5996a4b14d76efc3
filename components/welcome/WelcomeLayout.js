import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useThemedStyles } from "../../context/AppearanceContext";
import { useFrameSize } from "../../hooks/useFrameSize";
import { darkColors, layout, radii, spacing } from "../../src/design";
import { SceneStill } from "../scene";
import { Typography } from "../ui";

const TITLE_OFFSET_RATIO = 0.11;

/** The painting and wordmark, with `children` and `footer` in a panel at the bottom. */
export default function WelcomeLayout({ footer, children }) {
  const { width, height } = useFrameSize();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const styles = useThemedStyles(buildStyles);
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.page}>
      {isFocused ? <StatusBar style="light" /> : null}
      <View style={StyleSheet.absoluteFill}>
        <SceneStill sceneId="summit" lighting="dusk" width={width} height={height} />
      </View>
      <View style={{ paddingTop: Math.max(insets.top + spacing.xxl, height * TITLE_OFFSET_RATIO) }}>
        <Typography
          variant="hero"
          adjustsFontSizeToFit
          numberOfLines={1}
          level={1}
          align="center"
          style={styles.ink}
        >
          Cairnlight
        </Typography>
        <Typography variant="quote" align="center" style={styles.ink}>
          Seventy-five days, one step at a time.
        </Typography>
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
        {children}
        <View style={styles.footer}>{footer}</View>
      </View>
    </ScrollView>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    page: { flexGrow: 1, justifyContent: "space-between" },
    ink: { color: darkColors.text },
    // The footer loads after the first paint, so its height is reserved.
    footer: { gap: spacing.sm, minHeight: layout.touchTarget },
    panel: {
      backgroundColor: colors.page,
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
      gap: spacing.md,
      padding: spacing.xl,
    },
  });
}
