import { FlexWidget, ListWidget } from "react-native-android-widget";
import { WIDGET_THEME } from "../widgetTheme";
import MissionCell from "./MissionCell";
import WidgetFrame from "./WidgetFrame";
import WidgetHeader from "./WidgetHeader";

const { spacing } = WIDGET_THEME;
const MAX_SINGLE_COLUMN_COUNT = 6;

export default function MissionsWidget({ content, colors, isWide, isLarge }) {
  const { date, missions } = content;
  const isFullWidth = isLarge && missions.length <= MAX_SINGLE_COLUMN_COUNT;
  const columnCount = isWide && !isFullWidth ? 2 : 1;
  const rowCount = Math.ceil(missions.length / columnCount);

  function renderColumn(index) {
    const mission = missions[index];
    return (
      <FlexWidget key={index} style={styles.column}>
        {mission ? (
          <MissionCell mission={mission} date={date} colors={colors} isFullWidth={isFullWidth} />
        ) : null}
      </FlexWidget>
    );
  }

  return (
    <WidgetFrame colors={colors} padding={isLarge ? spacing.md : spacing.sm}>
      <WidgetHeader content={content} colors={colors} isWide={isWide} isLarge={isLarge} />
      <ListWidget>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <FlexWidget key={rowIndex} style={styles.row}>
            {Array.from({ length: columnCount }, (_, columnIndex) =>
              renderColumn(rowIndex * columnCount + columnIndex),
            )}
          </FlexWidget>
        ))}
      </ListWidget>
    </WidgetFrame>
  );
}

const styles = {
  row: {
    flexDirection: "row",
    flexGap: spacing.xs,
    paddingBottom: spacing.xs,
    width: "match_parent",
  },
  column: { flex: 1, width: 0 },
};
