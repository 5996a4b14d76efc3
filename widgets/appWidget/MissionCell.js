import { FlexWidget, SvgWidget } from "react-native-android-widget";
import { WIDGET_THEME } from "../widgetTheme";
import WidgetText from "./WidgetText";

const { cellRadius, checkSize, fontSizes, spacing, touchTarget } = WIDGET_THEME;

function buildCheckSvg(isTicked, colors) {
  const shape = isTicked
    ? `<circle cx="10" cy="10" r="10" fill="${colors.sage}"/>
       <path d="M5.8 10.4l2.9 2.9 5.5-6" fill="none" stroke="${colors.onSage}" stroke-width="2"
             stroke-linecap="round" stroke-linejoin="round"/>`
    : `<circle cx="10" cy="10" r="9.2" fill="none" stroke="${colors.outline}" stroke-width="1.5"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 20 20">${shape}</svg>`;
}

/** A tap carries the state that it asks for, so a double tap before the redraw does not undo it. */
export default function MissionCell({ mission, date, colors, isFullWidth }) {
  const { id, spokenText, isTicked } = mission;
  return (
    <FlexWidget
      accessibilityLabel={`${spokenText}, ${isTicked ? "Done" : "To do"}`}
      clickAction="SET_TICK"
      clickActionData={{ missionId: id, date, isTicked: !isTicked }}
      style={{
        ...styles.cell,
        backgroundColor: isTicked ? colors.sageSoft : colors.card,
        paddingHorizontal: isFullWidth ? spacing.md : spacing.sm,
      }}
    >
      <FlexWidget style={styles.text}>
        <WidgetText
          text={spokenText}
          size={isFullWidth ? fontSizes.body : fontSizes.label}
          color={isTicked ? colors.textMuted : colors.text}
          lineCount={2}
        />
      </FlexWidget>
      <SvgWidget svg={buildCheckSvg(isTicked, colors)} style={styles.check} />
    </FlexWidget>
  );
}

const styles = {
  cell: {
    alignItems: "center",
    borderRadius: cellRadius,
    flexDirection: "row",
    width: "match_parent",
  },
  text: { flex: 1, paddingVertical: spacing.xs, width: 0 },
  // The library has no minHeight, so these margins make the cell a full touch target.
  check: {
    height: checkSize,
    marginLeft: spacing.xs,
    marginVertical: (touchTarget - checkSize) / 2,
    width: checkSize,
  },
};
