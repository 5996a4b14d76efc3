import { execFileSync } from "node:child_process";
import fs from "node:fs";
import vm from "node:vm";

const PACKAGE_DIRECTORY = "node_modules/expo-widgets";

/** Builds the JavaScript runtime that Xcode embeds in the widget extension. */
export function buildExtensionScript() {
  execFileSync(process.execPath, [`${PACKAGE_DIRECTORY}/scripts/build-bundle.mjs`], {
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", NODE_ENV: "production" },
    stdio: "pipe",
  });
  return new vm.Script(
    fs.readFileSync(`${PACKAGE_DIRECTORY}/bundle/build/ExpoWidgets.bundle`, "utf8"),
  );
}

/** Copies `value` as UserDefaults would, which rejects anything but a property list. */
function copyPropertyList(value) {
  return JSON.parse(
    JSON.stringify(value, (key, item) => {
      if (item === null || item === undefined) throw new TypeError(`"${key}" is ${item}`);
      return item;
    }),
  );
}

export const appGroup = { layout: null, timeline: [], publishCount: 0 };

/** Stands in for expo-widgets' WidgetObject.swift. */
export class NativeWidget {
  constructor(name, layout) {
    appGroup.layout = layout;
  }

  updateTimeline(entries) {
    appGroup.timeline = copyPropertyList(entries);
    appGroup.publishCount += 1;
  }

  async getTimeline() {
    return copyPropertyList(appGroup.timeline);
  }
}

function listNodes(node) {
  return node ? [node, ...[node.props.children].flat().flatMap(listNodes)] : [];
}

function getModifier(node, type) {
  return node.props.modifiers.find(({ $type }) => $type === type);
}

/** Stands in for the extension's Swift: picks the current entry, renders it and handles taps. */
export function createExtension(script, clock, environment = {}) {
  function ClockDate(time = clock.now()) {
    return new Date(time);
  }
  const context = vm.createContext();
  script.runInContext(context);
  context.Date = ClockDate;
  context.__expoWidgetLayout = vm.runInContext(`(${appGroup.layout})`, context);

  const fullEnvironment = { widgetFamily: "systemMedium", colorScheme: "light", ...environment };
  const getEntry = () => appGroup.timeline.findLast(({ timestamp }) => timestamp <= clock.now());

  function renderWidget() {
    const nodes = listNodes(context.__expoWidgetRender(getEntry()?.props ?? {}, fullEnvironment));
    const listOfType = (type) => nodes.filter((node) => node.type === type);
    return {
      nodes,
      url: getModifier(nodes[0], "widgetURL")?.url,
      texts: listOfType("TextView").map(({ props }) => props.text),
      buttons: listOfType("Button").map((node) => ({
        label: getModifier(node, "accessibilityLabel").label,
        target: node.props.target,
      })),
    };
  }

  /** Returns a function that taps the button labelled `label` on the entry displayed now. */
  function prepareTap(label) {
    const entry = getEntry();
    const { target } = renderWidget().buttons.find((button) => button.label === label);
    return () => {
      const changes = context.__expoWidgetHandlePress(entry.props, { ...fullEnvironment, target });
      Object.assign(entry.props, copyPropertyList(changes));
    };
  }

  return { renderWidget, prepareTap, tapButton: (label) => prepareTap(label)() };
}
