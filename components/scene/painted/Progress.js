import { memo } from "react";
import { ARRIVAL_RADIUS, ARRIVAL_RAYS, paintSkyLanterns } from "../../../scenes/figures/arrival";
import { paintSteps } from "../../../scenes/figures/markers";
import { shadeShapes } from "../../../scenes/light/materials";
import CenteredDrawing from "./CenteredDrawing";
import Drawing from "./Drawing";
import Walker from "./Walker";

/** All that depends on `trail`: the steps, the walker and the lights of the arrival. */
function Progress({ frame, trail, palette, isMoving }) {
  const [beaconX, beaconY] = frame.beacon;
  const shapes = [
    ...paintSteps(trail.steps, frame.steps),
    ...(trail.isComplete ? paintSkyLanterns(frame) : []),
  ];
  return (
    <>
      {trail.isComplete ? (
        <CenteredDrawing
          shapes={ARRIVAL_RAYS}
          radius={ARRIVAL_RADIUS}
          scale={frame.zoom}
          x={beaconX}
          y={beaconY}
          animationName="spin"
          isRunning={isMoving}
        />
      ) : null}
      <Drawing shapes={shadeShapes(shapes, palette)} width={frame.width} height={frame.height} />
      <Walker frame={frame} trail={trail} palette={palette} isMoving={isMoving} />
    </>
  );
}

export default memo(Progress);
