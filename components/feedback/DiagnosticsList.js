import { StyleSheet, View } from "react-native";
import { spacing } from "../../src/design";
import { Typography } from "../ui";

export default function DiagnosticsList({ diagnostics }) {
  return (
    <View role="list" aria-label="Diagnostics" style={styles.list}>
      {diagnostics.map(({ key, label, value }) => (
        <View key={key} role="listitem" accessible style={styles.row}>
          <Typography variant="detail" tone="textMuted">
            {label}
          </Typography>
          <Typography variant="detail">{value}</Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.lg },
  row: {
    columnGap: spacing.lg,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
});
