import { Text } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { textStyles } from "../../src/design";

/** Text in a `textStyles` variant. `tone` is a colour token; `level` makes it a heading. */
export default function Typography({
  variant = "body",
  tone = "text",
  align,
  level,
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <Text
      role={level ? "heading" : undefined}
      aria-level={level}
      {...props}
      style={[textStyles[variant], { color: colors[tone], textAlign: align }, style]}
    />
  );
}
