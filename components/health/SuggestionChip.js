import ChevronRight from "lucide-react-native/icons/chevron-right";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { layout, radii, spacing } from "../../src/design";
import { Touchable, Typography } from "../ui";
import { formatSuggestion } from "./suggestionCopy";
import SuggestionSheet from "./SuggestionSheet";

export default function SuggestionChip({ suggestion, date }) {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const label = `${formatSuggestion(suggestion)} — count it?`;
  return (
    <>
      <Touchable
        label={label}
        onPress={() => setIsOpen(true)}
        style={[styles.chip, { backgroundColor: colors.amberSoft }]}
      >
        <HeartPulse color={colors.amber} size={layout.iconSize} />
        <Typography variant="label" tone="amberText" style={styles.label}>
          {label}
        </Typography>
        <ChevronRight color={colors.amber} size={layout.iconSize} />
      </Touchable>
      {isOpen ? (
        <SuggestionSheet suggestion={suggestion} date={date} onClose={() => setIsOpen(false)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: "center",
    borderRadius: radii.md,
    flexDirection: "row",
    gap: spacing.md,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.sm,
    minHeight: layout.touchTarget,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  label: { flex: 1 },
});
