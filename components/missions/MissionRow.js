import { memo } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { layout, spacing } from "../../src/design";
import { Card, CheckCircle, Touchable, Typography } from "../ui";
import { KIND_ICONS } from "./kinds";

function MissionRow({ mission, isTicked, isReadOnly, onToggle }) {
  const colors = useColors();
  const Icon = KIND_ICONS[mission.kind];
  return (
    <Card isPadded={false}>
      <Touchable
        role="checkbox"
        label={mission.spokenText}
        aria-checked={isTicked}
        disabled={isReadOnly}
        onPress={() => onToggle(mission.id)}
        style={styles.row}
      >
        <Icon color={isTicked ? colors.sage : colors.textMuted} size={layout.iconSize} />
        <Typography variant="bodyStrong" tone={isTicked ? "textMuted" : "text"} style={styles.text}>
          {mission.spokenText}
        </Typography>
        <CheckCircle isChecked={isTicked} />
      </Touchable>
    </Card>
  );
}

export default memo(MissionRow);

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.md,
    minHeight: layout.rowHeight,
    opacity: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
