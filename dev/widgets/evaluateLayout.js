import { renderMissionsLayout } from "../../widgets/widgetKit/renderMissionsLayout";
import { movableClock } from "../movableClock";

const VIEW_NAMES = "Button Capsule HStack Image ProgressView Spacer Text VStack ZStack".split(" ");

const MODIFIER_NAMES = `accessibilityLabel accessibilityValue background buttonStyle
  containerBackground contentShape font foregroundStyle frame lineLimit minimumScaleFactor padding
  tint widgetURL`.split(/\s+/);

/** Builds { type, props, children, modifiers }. `modifiers` maps each name to its arguments. */
function createNode(type, { children, modifiers = [], ...props }) {
  return {
    type,
    props,
    children: [children].flat(Infinity).filter(Boolean),
    modifiers: Object.fromEntries(modifiers),
  };
}

function MovableDate(time = movableClock.now()) {
  return new Date(time);
}

const LAYOUT_GLOBALS = {
  ...Object.fromEntries(VIEW_NAMES.map((name) => [name, name])),
  ...Object.fromEntries(MODIFIER_NAMES.map((name) => [name, (...values) => [name, values]])),
  shapes: { rectangle: () => ({}), roundedRectangle: (shape) => shape },
  Date: MovableDate,
  _jsx: createNode,
  _jsxs: createNode,
  _jsxDEV: createNode,
  _jsxFileName: "widget",
};

/** Runs the compiled layout, which is a string, as the iOS widget extension does. */
export function evaluateLayout(props, environment) {
  const createLayout = new Function(
    ...Object.keys(LAYOUT_GLOBALS),
    `return ${renderMissionsLayout}`,
  );
  return createLayout(...Object.values(LAYOUT_GLOBALS))(props, environment);
}
