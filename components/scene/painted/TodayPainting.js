import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getTodayFrame } from "../../../scenes/layout/cameras";
import { isOverTerrain } from "../../../scenes/layout/frame";
import { getScene } from "../../../scenes/registry";
import { radii, spacing } from "../../../src/design";
import LivePainting from "./LivePainting";

// Wide enough for every caption, so that a new caption does not move the land.
const RESERVED_HEADING_WIDTH = 244;

export default function TodayPainting({
  sceneId,
  trail,
  dayIndex,
  skyState,
  width,
  height,
  headingWidth,
  headingHeight,
  isFocused,
}) {
  const topInset = useSafeAreaInsets().top;
  const right = Math.max(headingWidth, RESERVED_HEADING_WIDTH);
  const textBox = useMemo(() => ({ right, bottom: headingHeight }), [right, headingHeight]);
  const frame = useMemo(
    () => getTodayFrame(getScene(sceneId), { dayIndex, width, height, topInset, textBox }),
    [sceneId, dayIndex, width, height, topInset, textBox],
  );
  const needsPlate = isOverTerrain(frame, { right: headingWidth, bottom: headingHeight });
  const plate = {
    backgroundColor: skyState.palette.sky[1],
    height: headingHeight - topInset,
    top: topInset + spacing.sm,
    width: headingWidth,
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <LivePainting
        key={sceneId}
        frame={frame}
        skyState={skyState}
        trail={trail}
        textBox={textBox}
        isFocused={isFocused}
      />
      {needsPlate ? <View style={[styles.plate, plate]} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { borderRadius: radii.lg, left: spacing.xl / 2, position: "absolute" },
});
