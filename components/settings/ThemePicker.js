import { StyleSheet, View } from "react-native";
import { spacing } from "../../src/design";
import { ChoiceChips, ListGroup } from "../ui";

const THEME_OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export default function ThemePicker({ theme, onChange }) {
  return (
    <ListGroup title="Theme">
      <View style={styles.options}>
        <ChoiceChips
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={onChange}
          isStretched
        />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  options: { padding: spacing.md },
});
