import { presentView } from "../presentView";
import { WIDGET_THEME } from "../widgetTheme";
import MessageWidget from "./MessageWidget";
import MissionsWidget from "./MissionsWidget";

const MIN_WIDE_WIDTH = 250;
const MIN_LARGE_HEIGHT = 300;

/**
 * Builds the light and dark trees for a widget of `width` by `height` dp. The library calls
 * components as plain functions, so they cannot use hooks or fragments, or return null.
 */
export function renderAppWidget(view, { width, height }) {
  const content = presentView(view);
  const Widget = content.message ? MessageWidget : MissionsWidget;
  const isWide = width >= MIN_WIDE_WIDTH;
  const props = { content, isWide, isLarge: isWide && height >= MIN_LARGE_HEIGHT };
  return {
    light: <Widget {...props} colors={WIDGET_THEME.light} />,
    dark: <Widget {...props} colors={WIDGET_THEME.dark} />,
  };
}
