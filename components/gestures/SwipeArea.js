import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";

const ACTIVATION_DISTANCE = 12;

/**
 * Reports horizontal drags over its parent. It overlays the parent instead of wrapping it, so the
 * parent does not remount when this module loads.
 */
export default function SwipeArea({ onDrag, onRelease }) {
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => onDrag(translationX))
        .onEnd(({ translationX }, isCompleted) => onRelease(isCompleted ? translationX : 0)),
    [onDrag, onRelease],
  );
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View testID="swipe-area" collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
