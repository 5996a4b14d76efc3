import { StyleSheet, View } from "react-native";
import { PLAN_COPY } from "../../constants/plans";
import { useThemedStyles } from "../../context/AppearanceContext";
import { spacing } from "../../src/design";
import { Card, CheckCircle, Touchable, Typography } from "../ui";

export default function ProductPicker({ products, selectedId, onSelect }) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View role="radiogroup" aria-label="Plans" style={styles.list}>
      {products.map(({ id, plan, displayPrice }) => {
        const { name, terms } = PLAN_COPY[plan];
        const isSelected = id === selectedId;
        return (
          <Card key={id} isPadded={false} style={[styles.card, isSelected && styles.selected]}>
            <Touchable
              role="radio"
              label={`${name}, ${displayPrice}. ${terms}`}
              aria-checked={isSelected}
              onPress={() => onSelect(id)}
              style={styles.row}
            >
              <CheckCircle isChecked={isSelected} />
              <View style={styles.texts}>
                <View style={styles.titleRow}>
                  <Typography variant="action">{name}</Typography>
                  <Typography variant="action">{displayPrice}</Typography>
                </View>
                <Typography variant="detail" tone="textMuted">
                  {terms}
                </Typography>
              </View>
            </Touchable>
          </Card>
        );
      })}
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    list: { gap: spacing.sm },
    card: { borderColor: colors.card, borderWidth: 2 },
    selected: { borderColor: colors.sage },
    row: { alignItems: "center", flexDirection: "row", gap: spacing.md, padding: spacing.md },
    texts: { flex: 1 },
    titleRow: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  });
}
