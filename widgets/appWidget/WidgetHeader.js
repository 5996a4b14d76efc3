import { FlexWidget } from "react-native-android-widget";
import { WIDGET_THEME } from "../widgetTheme";
import Cairn from "./Cairn";
import WidgetText from "./WidgetText";

const { fontSizes, spacing } = WIDGET_THEME;

// The library throws if a scaled header leaves the list no height. Mission text does scale.
function HeaderText(props) {
  return <WidgetText {...props} allowFontScaling={false} />;
}

export default function WidgetHeader({ content, colors, isWide, isLarge }) {
  const { dateLabel, missions, note, progress, title, titleSuffix, url } = content;
  const count = `${missions.filter(({ isTicked }) => isTicked).length} of ${missions.length}`;
  const captionSize = isLarge ? fontSizes.label : fontSizes.caption;
  // The native layout reads `flex` as an integer weight.
  const progressPercent = Math.round(progress * 100);

  return (
    <FlexWidget
      accessibilityLabel={`${title} ${titleSuffix}, ${dateLabel}, ${count} done. ${note}`.trim()}
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      style={styles.header}
    >
      <FlexWidget style={styles.row}>
        <FlexWidget style={styles.texts}>
          <HeaderText
            text={`${dateLabel} · ${count}`}
            size={captionSize}
            color={colors.textMuted}
          />
          <FlexWidget style={styles.titleRow}>
            <HeaderText
              text={title}
              size={isLarge ? fontSizes.banner : fontSizes.title}
              color={colors.text}
              isSerif
            />
            <HeaderText
              text={titleSuffix}
              size={isLarge ? fontSizes.title : fontSizes.label}
              color={colors.textMuted}
              isSerif
              style={styles.titleSuffix}
            />
          </FlexWidget>
          {note ? <HeaderText text={note} size={captionSize} color={colors.amberText} /> : null}
        </FlexWidget>
        {isWide ? <Cairn scale={isLarge ? 1.4 : 1} /> : null}
      </FlexWidget>
      <FlexWidget style={{ ...styles.bar, ...styles.track, backgroundColor: colors.control }}>
        <FlexWidget
          style={{ ...styles.bar, backgroundColor: colors.sage, flex: progressPercent }}
        />
        <FlexWidget style={{ ...styles.bar, flex: 100 - progressPercent }} />
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  header: { padding: spacing.sm, paddingTop: spacing.xs, width: "match_parent" },
  row: { alignItems: "center", flexDirection: "row", width: "match_parent" },
  texts: { flex: 1, width: 0 },
  // A horizontal LinearLayout aligns its texts on their baseline.
  titleRow: { flexDirection: "row" },
  titleSuffix: { marginLeft: spacing.xs },
  bar: { borderRadius: spacing.xs / 2, height: spacing.xs, width: 0 },
  track: { flexDirection: "row", marginTop: spacing.xs, width: "match_parent" },
};
