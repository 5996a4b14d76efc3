import { StyleSheet, View } from "react-native";
import { darkColors, radii, spacing, textStyles } from "../../src/design";
import { Typography } from "../ui";

/** A caption that stays legible over any photo. */
export default function Badge({ icon: Icon, text }) {
  return (
    <View style={styles.badge}>
      {Icon ? (
        <Icon color={darkColors.text} fill={darkColors.text} size={textStyles.small.fontSize} />
      ) : null}
      {text ? (
        <Typography variant="small" style={styles.text}>
          {text}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    backgroundColor: darkColors.scrim,
    borderRadius: radii.md,
    flexDirection: "row",
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    pointerEvents: "none",
  },
  text: { color: darkColors.text, flexShrink: 1 },
});
