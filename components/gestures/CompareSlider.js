import ChevronsLeftRight from "lucide-react-native/icons/chevrons-left-right";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { darkColors, layout, lightColors, radii } from "../../src/design";

const STEP_PERCENT = 10;
const PERCENT_CHANGES = {
  increment: STEP_PERCENT,
  decrement: -STEP_PERCENT,
  ArrowRight: STEP_PERCENT,
  ArrowUp: STEP_PERCENT,
  ArrowLeft: -STEP_PERCENT,
  ArrowDown: -STEP_PERCENT,
  Home: -100,
  End: 100,
};
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const ACTIVATION_DISTANCE = 4;

function clampPercent(percent) {
  "worklet";
  return Math.min(100, Math.max(0, percent));
}

/** Returns a style that translates by `offset` plus `distance` times `position` percent. */
function useTranslation(position, offset, distance) {
  return useAnimatedStyle(() => ({
    transform: [{ translateX: offset + (distance * position.get()) / 100 }],
  }));
}

/**
 * Shows `leftContent` and `rightContent` on either side of a draggable divider. As a wipe, both
 * stay still. With `isSideBySide`, each is centred in its own part of the frame.
 */
export default function CompareSlider({
  label,
  getValueText,
  width,
  isSideBySide,
  leftContent,
  rightContent,
}) {
  // `position` follows the drag on the UI thread. `percent` is its settled, accessible value.
  const position = useSharedValue(50);
  const [percent, setPercent] = useState(50);
  const leftShift = isSideBySide ? width / 2 : width;
  const maskStyle = useTranslation(position, -width, width);
  const leftStyle = useTranslation(position, leftShift, -leftShift);
  const rightStyle = useTranslation(position, 0, width - leftShift);
  const dividerStyle = useTranslation(position, -layout.touchTarget / 2, width);

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => position.set(clampPercent((100 * x) / width)))
    .onEnd(() => scheduleOnRN(setPercent, Math.round(position.get())));

  function applyCommand(command) {
    const nextPercent = clampPercent(percent + PERCENT_CHANGES[command]);
    position.set(nextPercent);
    setPercent(nextPercent);
  }

  function handleKeyDown(event) {
    if (!(event.key in PERCENT_CHANGES)) return;
    event.preventDefault();
    applyCommand(event.key);
  }

  return (
    <GestureHandlerRootView style={styles.layer}>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          aria-valuetext={getValueText(percent)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => applyCommand(nativeEvent.actionName)}
          onKeyDown={handleKeyDown}
          style={styles.layer}
        >
          <View style={[styles.layer, styles.frame]}>
            <Animated.View style={[styles.layer, rightStyle]}>{rightContent}</Animated.View>
            <Animated.View style={[styles.layer, styles.mask, maskStyle]}>
              <Animated.View style={[styles.layer, leftStyle]}>{leftContent}</Animated.View>
            </Animated.View>
            <Animated.View style={[styles.divider, dividerStyle]}>
              <View style={styles.line} />
              <View style={styles.handle}>
                <ChevronsLeftRight color={lightColors.text} size={layout.iconSize} />
              </View>
              <View style={styles.line} />
            </Animated.View>
          </View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  layer: { inset: 0, position: "absolute" },
  frame: { borderRadius: radii.xl, overflow: "hidden", pointerEvents: "none" },
  mask: { overflow: "hidden" },
  divider: { alignItems: "center", height: "100%", width: layout.touchTarget },
  line: { backgroundColor: lightColors.card, flex: 1, width: 2 },
  handle: {
    alignItems: "center",
    backgroundColor: lightColors.card,
    borderRadius: radii.full,
    boxShadow: darkColors.cardShadow,
    height: layout.touchTarget,
    justifyContent: "center",
    width: layout.touchTarget,
  },
});
