import { Pressable, StyleSheet } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { radii } from "../../src/design";
import { setDevSetting, useDevSetting } from "../devSettings";
import { movableClock } from "../movableClock";
import { evaluateLayout } from "./evaluateLayout";
import SwiftUiNode from "./SwiftUiNode";

const FAMILIES = {
  small: { widgetFamily: "systemSmall", width: 158, height: 158 },
  medium: { widgetFamily: "systemMedium", width: 338, height: 158 },
  large: { widgetFamily: "systemLarge", width: 338, height: 354 },
};

/** Stands in for WidgetKit: draws the current timeline entry and merges a tap's result into it. */
export default function IosPreview({ size, onOpenUrl }) {
  const { scheme } = useColors();
  const entries = useDevSetting("widgetTimeline") ?? [];
  const currentEntry =
    entries.findLast(({ date }) => new Date(date) <= movableClock.now()) ?? entries[0];
  const { widgetFamily, width, height } = FAMILIES[size];
  const root = evaluateLayout(currentEntry?.props ?? {}, { widgetFamily, colorScheme: scheme });

  function mergeProps(changes) {
    const changedEntry = { ...currentEntry, props: { ...currentEntry.props, ...changes } };
    setDevSetting(
      "widgetTimeline",
      entries.map((entry) => (entry === currentEntry ? changedEntry : entry)),
    );
  }

  return (
    <Pressable
      onPress={() => onOpenUrl(root.modifiers.widgetURL?.[0])}
      style={[styles.widget, { width, height }]}
    >
      <SwiftUiNode node={root} onPress={mergeProps} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  widget: { borderRadius: radii.xl, overflow: "hidden" },
});
