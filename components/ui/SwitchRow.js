import { Platform, Pressable, StyleSheet, Switch, View } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { lightColors, spacing } from "../../src/design";
import ListRow from "./ListRow";

/** The label also toggles the switch, which is the row's only accessible control. */
export default function SwitchRow({ icon, label, description, isOn, onChange, disabled = false }) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!isOn)}
        style={styles.label}
      >
        <ListRow icon={icon} label={label} description={description} />
      </Pressable>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.outline, true: colors.sage }}
        thumbColor={lightColors.card}
        activeThumbColor={lightColors.card}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingRight: spacing.lg },
  label: { flex: 1 },
  control: { alignSelf: "center", ...Platform.select({ web: { height: 26 } }) },
});
