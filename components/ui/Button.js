import { ActivityIndicator, StyleSheet } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { layout, radii, spacing } from "../../src/design";
import Touchable from "./Touchable";
import Typography from "./Typography";

const VARIANT_TONES = {
  primary: { background: "text", foreground: "textInverse" },
  secondary: { background: "control", foreground: "text" },
  accent: { background: "amber", foreground: "onAmber" },
  plain: { background: null, foreground: "text" },
};

export default function Button({
  label,
  accessibilityLabel = label,
  variant = "primary",
  icon: Icon,
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
  ...props
}) {
  const colors = useColors();
  const { background, foreground } = VARIANT_TONES[variant];
  return (
    <Touchable
      {...props}
      label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[foreground]} /> : null}
      {Icon && !isBusy ? <Icon color={colors[foreground]} size={layout.iconSize} /> : null}
      <Typography
        variant={isCompact ? "label" : "action"}
        tone={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radii.full,
    flexDirection: "row",
    gap: spacing.sm,
    justifyContent: "center",
    minHeight: layout.buttonHeight,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  compact: { minHeight: layout.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
