import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useThemedStyles } from "../../context/AppearanceContext";
import { useFrameSize } from "../../hooks/useFrameSize";
import { radii, spacing } from "../../src/design";
import { StatusBarSky, TodayScene } from "../scene";

const SCENE_HEIGHT_RATIO = 372 / 844;
const SCROLL_EVENT_INTERVAL_MS = 32;

export default function TodayLayout({ children, ...sceneProps }) {
  const { width, height } = useFrameSize();
  const styles = useThemedStyles(buildStyles);
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View style={styles.page}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.sm)}
      >
        <TodayScene
          {...sceneProps}
          width={width}
          height={Math.round(height * SCENE_HEIGHT_RATIO)}
        />
        <View style={styles.panel}>{children}</View>
      </ScrollView>
      {isScrolled ? <StatusBarSky sky={sceneProps.sky} /> : null}
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    page: { backgroundColor: colors.page, flex: 1 },
    panel: {
      backgroundColor: colors.page,
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
      gap: spacing.md,
      marginTop: -radii.xl,
      padding: spacing.lg,
    },
  });
}
