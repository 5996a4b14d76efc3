import Check from "lucide-react-native/icons/check";
import Undo2 from "lucide-react-native/icons/undo-2";
import { memo } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { layout, radii, spacing } from "../../src/design";
import { createLazyComponent } from "../ui";
import MissionRow from "./MissionRow";
import { useSwipeToTick } from "./useSwipeToTick";

// The delay keeps the gesture libraries' evaluation clear of the first ticks and the painting.
const SwipeArea = memo(
  createLazyComponent(() => import("../gestures"), "SwipeArea", { delayMs: 1500 }),
);

/** A MissionRow that toggles on a press or a swipe. */
function TickableRow({ onToggle, ...rowProps }) {
  const colors = useColors();
  const swipe = useSwipeToTick({
    isTicked: rowProps.isTicked,
    onToggle: () => onToggle(rowProps.mission.id),
  });
  return (
    <View>
      {swipe.isSwiping ? (
        <View
          style={[StyleSheet.absoluteFill, styles.underlay, { backgroundColor: colors.sageSoft }]}
        >
          <Check color={colors.sage} size={layout.iconSize} strokeWidth={3} />
          <Undo2 color={colors.sage} size={layout.iconSize} />
        </View>
      ) : null}
      <Animated.View style={{ transform: [{ translateX: swipe.translateX }] }}>
        <MissionRow
          {...rowProps}
          onPress={swipe.handlePress}
          overlay={<SwipeArea onDrag={swipe.handleDrag} onRelease={swipe.handleRelease} />}
        />
      </Animated.View>
    </View>
  );
}

export default memo(TickableRow);

const styles = StyleSheet.create({
  underlay: {
    alignItems: "center",
    borderRadius: radii.lg,
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: spacing.xxl,
  },
});
