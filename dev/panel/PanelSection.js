import { StyleSheet, View } from "react-native";
import { Button, Card, Typography } from "../../components/ui";
import { spacing } from "../../src/design";

/** A titled card of dev controls. Each of `actions` is { label, onPress }. */
export default function PanelSection({ title, actions = [], children }) {
  return (
    <Card>
      <Typography variant="heading" level={2}>
        {title}
      </Typography>
      {children}
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Button key={label} label={label} variant="secondary" isCompact onPress={onPress} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
