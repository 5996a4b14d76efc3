import { StyleSheet, View } from "react-native";
import { POSTCARD_TEMPLATES } from "../../rules/media/postcards";
import { spacing } from "../../src/design";
import { Button } from "../ui";

const TEMPLATE_LABELS = {
  milestone: "Milestone",
  thenNow: "Then & now",
  forgiven: "Forgiven",
  finish: "Finish",
};

/** Denser than ChoiceChips, so that all four templates fit one row of a small phone. */
export default function TemplatePicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Postcard" style={styles.group}>
      {POSTCARD_TEMPLATES.map((template) => (
        <Button
          key={template}
          role="radio"
          aria-checked={template === value}
          label={TEMPLATE_LABELS[template]}
          variant={template === value ? "primary" : "secondary"}
          isCompact
          onPress={() => onChange(template)}
          style={styles.option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  option: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
