import { memo } from "react";
import { StyleSheet } from "react-native";
import { CLOUD_DRIFT, paintClouds } from "../../../scenes/sky/clouds";
import { createSkyView, paintSea, paintSky } from "../../../scenes/sky/paintSky";
import { paintLightning } from "../../../scenes/sky/precipitation";
import Drawing from "./Drawing";
import Loop from "./Loop";

/** Everything beyond the land: the sky, its clouds and lightning, and the sea. */
function Sky({ frame, skyState, textBox, zenithY, isMoving }) {
  const view = createSkyView(frame, { textBox, zenithY });
  const { width, height, horizonY } = view;
  const [backdrop] = frame.visiblePlacements;
  const cloudWidth = width + 2 * CLOUD_DRIFT;
  return (
    <>
      <Drawing shapes={paintSky(skyState, view)} width={width} height={backdrop.bottom} />
      {skyState.palette.conditions.cover > 0 ? (
        <Loop
          name="drift"
          isRunning={isMoving}
          style={[styles.clouds, { width: cloudWidth, height: horizonY }]}
        >
          <Drawing
            shapes={paintClouds(skyState, view)}
            width={cloudWidth}
            height={horizonY}
            viewBox={`${-CLOUD_DRIFT} 0 ${cloudWidth} ${horizonY}`}
          />
        </Loop>
      ) : null}
      {skyState.palette.conditions.hasThunder ? (
        <Loop name="lightning" isRunning={isMoving} style={StyleSheet.absoluteFill}>
          <Drawing shapes={paintLightning(view)} width={width} height={horizonY} />
        </Loop>
      ) : null}
      {frame.scene.hasSea ? (
        <Drawing shapes={paintSea(skyState, view)} width={width} height={height} />
      ) : null}
    </>
  );
}

export default memo(Sky);

const styles = StyleSheet.create({
  clouds: { left: -CLOUD_DRIFT, position: "absolute", top: 0 },
});
