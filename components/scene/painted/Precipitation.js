import { memo } from "react";
import { StyleSheet, View } from "react-native";
import {
  getPrecipitationSheets,
  paintPrecipitation,
  TILE_OFFSET,
} from "../../../scenes/sky/precipitation";
import Drawing from "./Drawing";
import Loop from "./Loop";

/** Rain and snow over a view of `width` by `height`. Each sheet is drawn once and slides. */
function Precipitation({ conditions, width, height, isMoving }) {
  const size = { width: width - TILE_OFFSET.x, height: height + TILE_OFFSET.y };
  return getPrecipitationSheets(conditions).map((sheet) => (
    <View
      key={sheet.kind}
      aria-hidden
      testID={`precipitation-${sheet.kind}`}
      style={[StyleSheet.absoluteFill, styles.viewport]}
    >
      <Loop name={sheet.kind} isRunning={isMoving} style={[styles.sheet, size]}>
        <Drawing shapes={paintPrecipitation({ ...sheet, ...size })} {...size} />
      </Loop>
    </View>
  ));
}

export default memo(Precipitation);

const styles = StyleSheet.create({
  viewport: { overflow: "hidden", pointerEvents: "none" },
  sheet: { left: 0, position: "absolute", top: -TILE_OFFSET.y },
});
