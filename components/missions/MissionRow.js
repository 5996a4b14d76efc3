import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import Undo2 from "lucide-react-native/icons/undo-2";
import { memo } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { useColors, useThemedStyles } from "../../context/AppearanceContext";
import { formatProgress } from "../../rules/challenge/amounts";
import { layout, radii, spacing } from "../../src/design";
import { Card, CheckCircle, createLazyComponent, RoundButton, Touchable, Typography } from "../ui";
import { KIND_ICONS } from "./kinds";
import { useSwipeToTick } from "./useSwipeToTick";

// The delay keeps the gesture libraries' evaluation clear of the first ticks and the painting.
const SwipeArea = memo(
  createLazyComponent(() => import("../gestures"), "SwipeArea", { delayMs: 1500 }),
);

/** `Attachment`, if given, renders inside the card beneath the row. */
function MissionRow({
  mission,
  date,
  isTicked,
  amountTotal,
  isReadOnly,
  Attachment,
  onToggle,
  onLogAmount,
}) {
  const colors = useColors();
  const styles = useThemedStyles(buildStyles);
  const swipe = useSwipeToTick({ isTicked, onToggle: () => onToggle(mission.id) });
  const Icon = KIND_ICONS[mission.kind];
  const hasTarget = mission.target !== null;
  const canLogAmount = hasTarget && !isReadOnly && Boolean(onLogAmount);
  const progressText = hasTarget && amountTotal > 0 ? formatProgress(amountTotal, mission) : null;

  return (
    <View>
      {swipe.isSwiping ? (
        <View style={[StyleSheet.absoluteFill, styles.underlay]}>
          <Check color={colors.sage} size={layout.iconSize} strokeWidth={3} />
          <Undo2 color={colors.sage} size={layout.iconSize} />
        </View>
      ) : null}
      <Animated.View style={{ transform: [{ translateX: swipe.translateX }] }}>
        <Card isPadded={false}>
          <View style={styles.line}>
            <Touchable
              role="checkbox"
              label={mission.spokenText}
              aria-checked={isTicked}
              disabled={isReadOnly}
              onPress={swipe.handlePress}
              style={styles.row}
            >
              <Icon color={colors.textMuted} size={layout.iconSize} />
              <View style={[styles.texts, canLogAmount && styles.textsBesideButton]}>
                <Typography
                  variant="bodyStrong"
                  tone={isTicked || isReadOnly ? "textMuted" : "text"}
                >
                  {mission.spokenText}
                </Typography>
                {progressText ? (
                  <Typography variant="small" tone="sage">
                    {progressText}
                  </Typography>
                ) : null}
              </View>
              <CheckCircle isChecked={isTicked} />
              {isReadOnly ? null : (
                <SwipeArea onDrag={swipe.handleDrag} onRelease={swipe.handleRelease} />
              )}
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
      </Animated.View>
    </View>
  );
}

export default memo(MissionRow);

function buildStyles(colors) {
  return StyleSheet.create({
    underlay: {
      alignItems: "center",
      backgroundColor: colors.sageSoft,
      borderRadius: radii.lg,
      flexDirection: "row",
      justifyContent: "space-between",
      paddingHorizontal: spacing.xxl,
    },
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
}
