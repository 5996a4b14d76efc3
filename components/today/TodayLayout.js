import { ScrollView, StyleSheet, View } from "react-native";
import { useThemedStyles } from "../../context/AppearanceContext";
import { useFrameSize } from "../../hooks/useFrameSize";
import { radii, spacing } from "../../src/design";
import { TodayScene } from "../scene";

const SCENE_HEIGHT_RATIO = 372 / 844;

export default function TodayLayout({ children, ...sceneProps }) {
  const { width, height } = useFrameSize();
  const styles = useThemedStyles(buildStyles);
  return (
    <ScrollView bounces={false} style={styles.page}>
      <TodayScene {...sceneProps} width={width} height={Math.round(height * SCENE_HEIGHT_RATIO)} />
      <View style={styles.panel}>{children}</View>
    </ScrollView>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    page: { backgroundColor: colors.page },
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
