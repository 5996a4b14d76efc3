import { StyleSheet, View } from "react-native";
import { useThemedStyles } from "../../context/AppearanceContext";
import { layout, spacing } from "../../src/design";
import Card from "./Card";
import CheckCircle from "./CheckCircle";
import Touchable from "./Touchable";

/** A radio as a card: `picture` above `children`, and `footer` beneath, outside the radio. */
export default function RadioCard({ isSelected, picture, footer, children, ...radioProps }) {
  const styles = useThemedStyles(buildStyles);
  return (
    <Card isPadded={false} style={[styles.card, isSelected && styles.selected]}>
      <Touchable {...radioProps} role="radio" aria-checked={isSelected} style={styles.radio}>
        {picture}
        <View style={styles.summary}>
          {children}
          <CheckCircle isChecked={isSelected} />
        </View>
      </Touchable>
      {footer}
    </Card>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    card: { borderColor: colors.card, borderWidth: layout.selectionBorder, overflow: "hidden" },
    selected: { borderColor: colors.sage },
    // The card clips its content, so the focus ring is drawn inside it.
    radio: { outlineOffset: -spacing.xs },
    summary: { alignItems: "center", flexDirection: "row", gap: spacing.md, padding: spacing.md },
  });
}
