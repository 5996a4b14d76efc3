import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { useColors, useThemedStyles } from "../../context/AppearanceContext";
import { radii } from "../../src/design";

/** The visual state of a checkbox or radio. The enclosing control carries the role. */
export default function CheckCircle({ isChecked, isReadOnly = false }) {
  const colors = useColors();
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={[styles.circle, isReadOnly && styles.readOnly, isChecked && styles.checked]}>
      {isChecked ? <Check color={colors.onSage} size={16} strokeWidth={3} /> : null}
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    circle: {
      alignItems: "center",
      borderColor: colors.outline,
      borderRadius: radii.full,
      borderWidth: 1.5,
      height: 28,
      justifyContent: "center",
      width: 28,
    },
    readOnly: { backgroundColor: colors.control, borderColor: colors.control },
    checked: { backgroundColor: colors.sage, borderColor: colors.sage },
  });
}
