import { FlexWidget } from "react-native-android-widget";
import { WIDGET_THEME } from "../widgetTheme";
import Cairn from "./Cairn";
import WidgetFrame from "./WidgetFrame";
import WidgetText from "./WidgetText";

const { fontSizes, spacing } = WIDGET_THEME;

export default function MessageWidget({ content, colors, isWide, isLarge }) {
  const { title, message, url } = content;
  return (
    <WidgetFrame
      colors={colors}
      padding={isLarge ? spacing.xxl : spacing.lg}
      accessibilityLabel={`${title}. ${message}`}
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
    >
      <Cairn scale={isLarge ? 4 : 1} />
      <FlexWidget style={{ flex: 1 }} />
      <WidgetText
        text={title}
        size={isLarge ? fontSizes.banner : fontSizes.title}
        color={colors.text}
        isSerif
        lineCount={2}
      />
      <WidgetText
        text={message}
        size={isWide ? fontSizes.body : fontSizes.label}
        color={colors.textMuted}
        lineCount={3}
        style={{ marginTop: spacing.xs }}
      />
    </WidgetFrame>
  );
}
