import { StyleSheet, Text } from "react-native";
import { useThemedStyles } from "../../context/AppearanceContext";
import { textStyles } from "../../src/design";

const TONES = ["text", "textMuted", "textInverse", "amberText", "onAmber", "sage"];

/** Text in a `textStyles` variant. `tone` is one of TONES; `level` makes it a heading. */
export default function Typography({
  variant = "body",
  tone = "text",
  align,
  level,
  style,
  ...props
}) {
  const toneStyles = useThemedStyles(buildToneStyles);
  return (
    <Text
      role={level ? "heading" : undefined}
      aria-level={level}
      {...props}
      style={[styles[variant], toneStyles[tone], styles[align], style]}
    />
  );
}

const styles = StyleSheet.create({ ...textStyles, center: { textAlign: "center" } });

function buildToneStyles(colors) {
  return StyleSheet.create(
    Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])),
  );
}
