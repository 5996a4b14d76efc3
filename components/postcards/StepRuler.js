import { StyleSheet, View } from "react-native";
import { printColors } from "../../src/design/printColors";

const STEP_COLORS = { done: printColors.amber, forgiven: printColors.leaf };
const MAJOR_MARK_INTERVAL = 25;

/** One mark for each of the trail's `steps`, coloured once it is walked. */
export default function StepRuler({ steps, scale }) {
  return (
    <View style={styles.ruler}>
      {steps.map(({ dayIndex, state }) => (
        <View
          key={dayIndex}
          style={{
            backgroundColor: STEP_COLORS[state] ?? printColors.edge,
            borderRadius: scale,
            height: (dayIndex % MAJOR_MARK_INTERVAL === 0 ? 12 : 7) * scale,
            width: 2.25 * scale,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { alignItems: "flex-end", flexDirection: "row", justifyContent: "space-between" },
});
