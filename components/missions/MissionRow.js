import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { formatProgress } from "../../rules/challenge/amounts";
import { layout, spacing } from "../../src/design";
import { Card, CheckCircle, RoundButton, Touchable, Typography } from "../ui";
import { KIND_ICONS } from "./kinds";

/**
 * A mission's checkbox, read-only without `onPress`. `overlay` covers the checkbox, and
 * `Attachment` renders inside the card beneath it.
 */
export default function MissionRow({
  mission,
  date,
  isTicked,
  amountTotal,
  overlay,
  Attachment,
  onPress,
  onLogAmount,
}) {
  const colors = useColors();
  const Icon = KIND_ICONS[mission.kind];
  const isReadOnly = !onPress;
  const hasTarget = mission.target !== null;
  const canLogAmount = hasTarget && !isReadOnly && Boolean(onLogAmount);

  return (
    <Card isPadded={false}>
      <View style={styles.line}>
        <Touchable
          role="checkbox"
          label={mission.spokenText}
          aria-checked={isTicked}
          disabled={isReadOnly}
          onPress={onPress}
          style={styles.row}
        >
          <Icon color={colors.textMuted} size={layout.iconSize} />
          <View style={[styles.texts, canLogAmount && styles.textsBesideButton]}>
            <Typography variant="bodyStrong" tone={isTicked || isReadOnly ? "textMuted" : "text"}>
              {mission.spokenText}
            </Typography>
            {hasTarget && amountTotal > 0 ? (
              <Typography variant="small" tone="sage">
                {formatProgress(amountTotal, mission)}
              </Typography>
            ) : null}
          </View>
          <CheckCircle isChecked={isTicked} isReadOnly={isReadOnly} />
          {overlay}
        </Touchable>
        {canLogAmount ? (
          <RoundButton
            icon={Plus}
            tone="outline"
            label={`Log an amount: ${mission.spokenText}`}
            onPress={() => onLogAmount(mission.id)}
            style={styles.amountButton}
          />
        ) : null}
      </View>
      {Attachment ? <Attachment mission={mission} date={date} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: "center" },
  // A read-only row shows a record, so it keeps the full opacity that a disabled control loses.
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.md,
    minHeight: layout.rowHeight,
    opacity: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  textsBesideButton: { marginRight: layout.touchTarget - spacing.xs },
  amountButton: { position: "absolute", right: layout.rowHeight },
});
