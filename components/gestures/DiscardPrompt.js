import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { radii, spacing } from "../../src/design";
import { Button, Typography } from "../ui";

export default function DiscardPrompt({ onKeep, onDiscard }) {
  const colors = useColors();
  return (
    <View style={[styles.prompt, { backgroundColor: colors.amberSoft }]}>
      <Typography role="alert" aria-live="assertive" variant="bodyStrong">
        This isn’t saved yet. Discard it?
      </Typography>
      <View style={styles.actions}>
        <Button label="Keep editing" isCompact onPress={onKeep} />
        <Button label="Discard" variant="plain" isCompact onPress={onDiscard} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { borderRadius: radii.lg, gap: spacing.md, padding: spacing.lg },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
