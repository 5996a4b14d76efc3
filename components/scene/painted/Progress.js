import { memo } from "react";
import { paintSkyLanterns } from "../../../scenes/figures/arrival";
import { paintSteps } from "../../../scenes/figures/markers";
import { shadeShapes } from "../../../scenes/light/materials";
import Drawing from "./Drawing";
import Walker from "./Walker";

/** The steps and the walker, with sky lanterns once `trail` is complete. */
function Progress({ frame, trail, palette, isMoving }) {
  const shapes = [
    ...paintSteps(trail.steps, frame.steps),
    ...(trail.isComplete ? paintSkyLanterns(frame) : []),
  ];
  return (
    <>
      <Drawing shapes={shadeShapes(shapes, palette)} width={frame.width} height={frame.height} />
      <Walker frame={frame} trail={trail} palette={palette} isMoving={isMoving} />
    </>
  );
}

export default memo(Progress);
