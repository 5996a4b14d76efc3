import { StyleSheet, View } from "react-native";
import { PLAN_COPY } from "../../constants/plans";
import { spacing } from "../../src/design";
import { RadioCard, Typography } from "../ui";

export default function ProductPicker({ products, selectedId, onSelect }) {
  return (
    <View role="radiogroup" aria-label="Plans" style={styles.list}>
      {products.map(({ id, plan, displayPrice }) => {
        const { name, terms } = PLAN_COPY[plan];
        return (
          <RadioCard
            key={id}
            label={`${name}, ${displayPrice}. ${terms}`}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          >
            <View style={styles.texts}>
              <View style={styles.titleRow}>
                <Typography variant="action">{name}</Typography>
                <Typography variant="action">{displayPrice}</Typography>
              </View>
              <Typography variant="detail" tone="textMuted">
                {terms}
              </Typography>
            </View>
          </RadioCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  texts: { flex: 1 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
