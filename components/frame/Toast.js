import { useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useThemedStyles } from "../../context/AppearanceContext";
import { ToastContext } from "../../context/ToastContext";
import { layout, radii, spacing } from "../../src/design";
import Typography from "../ui/Typography";

export default function Toast() {
  const message = useContext(ToastContext);
  const insets = useSafeAreaInsets();
  const styles = useThemedStyles(buildStyles);
  if (message === null) return null;
  return (
    <View style={[styles.container, { top: insets.top + spacing.md }]}>
      <View role="alert" style={styles.toast}>
        <Typography variant="label" tone="textInverse">
          {message}
        </Typography>
      </View>
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    container: {
      alignItems: "center",
      left: spacing.lg,
      pointerEvents: "none",
      position: "absolute",
      right: spacing.lg,
    },
    toast: {
      backgroundColor: colors.text,
      borderRadius: radii.lg,
      boxShadow: colors.frameShadow,
      maxWidth: layout.columnWidth - spacing.xxxl,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  });
}
