import { StyleSheet, TextInput, View } from "react-native";
import { useColors, useThemedStyles } from "../../context/AppearanceContext";
import { layout, radii, spacing, textStyles } from "../../src/design";
import Typography from "./Typography";

/** A labelled input with its `error` beneath. It never truncates: callers validate the length. */
export default function TextField({ label, error, accessory, style, ...props }) {
  const colors = useColors();
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.field}>
      <Typography variant="label" tone="textMuted" aria-hidden style={styles.caption}>
        {label}
      </Typography>
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance={colors.scheme}
          placeholderTextColor={colors.outline}
          selectionColor={colors.sage}
          {...props}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            error && styles.invalid,
            style,
          ]}
        />
        {accessory}
      </View>
      {error ? (
        <Typography role="alert" variant="detail" tone="amberText" style={styles.caption}>
          {error}
        </Typography>
      ) : null}
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    field: { gap: spacing.sm },
    caption: { paddingHorizontal: spacing.xs },
    line: { flexDirection: "row", gap: spacing.sm },
    input: {
      flex: 1,
      minWidth: 0,
      backgroundColor: colors.card,
      borderColor: colors.border,
      borderRadius: radii.lg,
      borderWidth: 1,
      color: colors.text,
      fontFamily: textStyles.body.fontFamily,
      fontSize: textStyles.body.fontSize,
      minHeight: layout.buttonHeight,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    multiline: { minHeight: 96, textAlignVertical: "top" },
    invalid: { borderColor: colors.amber },
  });
}
