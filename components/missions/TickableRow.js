import Check from "lucide-react-native/icons/check";
import Undo2 from "lucide-react-native/icons/undo-2";
import { memo } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { useSwipeToTick } from "../../hooks/useSwipeToTick";
import { layout, radii, spacing } from "../../src/design";
import { SwipeArea } from "../gestures";
import MissionRow from "./MissionRow";

const MemoizedSwipeArea = memo(SwipeArea);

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
          overlay={<MemoizedSwipeArea onDrag={swipe.handleDrag} onRelease={swipe.handleRelease} />}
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
