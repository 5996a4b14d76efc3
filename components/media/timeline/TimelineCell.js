import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useThemedStyles } from "../../../context/AppearanceContext";
import { spacing } from "../../../src/design";
import { Typography } from "../../ui";
import { formatDayTitle, formatShortDate } from "../mediaLabels";
import Thumbnail from "../Thumbnail";

export const COLUMN_COUNT = 3;

/** A thumbnail under its day's title or, without `hasTitle`, a line that continues that day. */
function TimelineCell({ item, hasTitle, onPress }) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.cell}>
      <View aria-hidden style={styles.titles}>
        {hasTitle ? (
          <Typography variant="label">{formatDayTitle(item)}</Typography>
        ) : (
          <View style={styles.line} />
        )}
        {hasTitle && item.dayIndex !== null ? (
          <Typography variant="small" tone="textMuted">
            {formatShortDate(item.date)}
          </Typography>
        ) : null}
      </View>
      <Thumbnail item={item} onPress={onPress} />
    </View>
  );
}

export default memo(TimelineCell);

function buildStyles(colors) {
  return StyleSheet.create({
    cell: {
      gap: spacing.xs,
      justifyContent: "flex-end",
      paddingHorizontal: spacing.xs,
      paddingTop: spacing.md,
      width: `${100 / COLUMN_COUNT}%`,
    },
    titles: { paddingHorizontal: spacing.xs },
    line: { backgroundColor: colors.border, height: 2, marginBottom: spacing.xs },
  });
}
