import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { ARRIVAL_RADIUS, ARRIVAL_RAYS } from "../../../scenes/figures/arrival";
import CenteredDrawing from "./CenteredDrawing";
import Progress from "./Progress";
import Sky from "./Sky";
import Terrain from "./Terrain";

/**
 * The renderer that every view of a scene shares. A change of `trail` redraws no terrain.
 * `children` lie over the land and under the steps.
 */
export default function Painting({
  frame,
  skyState,
  trail,
  textBox,
  zenithY,
  isMoving = false,
  onReady,
  children,
}) {
  // Deferred, so that a tick is painted before the steps or a change of light are drawn.
  const deferredSkyState = useDeferredValue(skyState);
  const deferredTrail = useDeferredValue(trail);
  const { palette, shadeDirection } = deferredSkyState;
  return (
    <View aria-hidden style={[styles.painting, { height: frame.height, width: frame.width }]}>
      <Sky
        frame={frame}
        skyState={deferredSkyState}
        textBox={textBox}
        zenithY={zenithY}
        isMoving={isMoving}
      />
      {deferredTrail?.isComplete ? (
        <CenteredDrawing
          shapes={ARRIVAL_RAYS}
          radius={ARRIVAL_RADIUS}
          scale={frame.zoom}
          x={frame.beacon[0]}
          y={frame.beacon[1]}
          animationName="spin"
          isRunning={isMoving}
        />
      ) : null}
      <Terrain
        key={frame.scene.id}
        frame={frame}
        palette={palette}
        shadeDirection={shadeDirection}
        onReady={onReady}
      />
      {children}
      {deferredTrail ? (
        <Progress frame={frame} trail={deferredTrail} palette={palette} isMoving={isMoving} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  painting: { overflow: "hidden", pointerEvents: "none" },
});
