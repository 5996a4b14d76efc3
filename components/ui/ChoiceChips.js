import { StyleSheet, View } from "react-native";
import { layout, spacing } from "../../src/design";
import Button from "./Button";

/** A radio group. Each of `options` is { value, label, icon? }. */
export default function ChoiceChips({ label, options, value, onChange, isStretched = false }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Button
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          variant={option.value === value ? "primary" : "secondary"}
          isCompact
          onPress={() => onChange(option.value)}
          style={isStretched && styles.stretched}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  stretched: { flexGrow: 1, minWidth: layout.touchTarget, paddingHorizontal: spacing.md },
});
