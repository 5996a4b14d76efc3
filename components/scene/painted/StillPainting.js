import { useMemo } from "react";
import { getStillFrame } from "../../../scenes/layout/cameras";
import { getScene } from "../../../scenes/registry";
import Painting from "./Painting";
import Precipitation from "./Precipitation";

// A still narrower than this fills a phone's screen, and has a title over its top quarter.
const FULL_SCREEN_ASPECT_RATIO = 0.66;

export default function StillPainting({
  sceneId,
  trail,
  skyState,
  width,
  height,
  topInset,
  onReady,
}) {
  const hasTrail = Boolean(trail);
  const coveredHeight = topInset ?? (width / height < FULL_SCREEN_ASPECT_RATIO ? height / 4 : 0);
  const frame = useMemo(
    () => getStillFrame(getScene(sceneId), { width, height, hasTrail, topInset: coveredHeight }),
    [sceneId, width, height, hasTrail, coveredHeight],
  );
  const textBox = useMemo(
    () => (coveredHeight > 0 ? { right: width, bottom: coveredHeight } : null),
    [width, coveredHeight],
  );
  return (
    <>
      <Painting
        frame={frame}
        skyState={skyState}
        trail={trail}
        textBox={textBox}
        onReady={onReady}
      />
      <Precipitation
        conditions={skyState.palette.conditions}
        width={width}
        height={height}
        isMoving={false}
      />
    </>
  );
}
