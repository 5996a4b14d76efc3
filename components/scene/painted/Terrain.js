import { memo, startTransition, useEffect, useState } from "react";
import { shadeShapes } from "../../../scenes/light/materials";
import { paintLayer } from "../../../scenes/painting/paintLayer";
import Drawing from "./Drawing";

const Layer = memo(function Layer({
  layer,
  foreshortening,
  x,
  y,
  scale,
  top,
  bottom,
  width,
  palette,
  shadeDirection,
}) {
  const height = bottom - top;
  return (
    <Drawing
      testID="terrain-layer"
      shapes={shadeShapes(paintLayer(layer, foreshortening, shadeDirection), palette)}
      top={top}
      width={width}
      height={height}
      viewBox={[-x, top - y, width, height].map((pixels) => pixels / scale).join(" ")}
    />
  );
});

/** The land, far to near. Each layer mounts in a task of its own, so input is never kept waiting. */
function Terrain({ frame, palette, shadeDirection, onReady }) {
  const [mountedCount, setMountedCount] = useState(0);
  const isComplete = mountedCount >= frame.visiblePlacements.length;

  useEffect(() => {
    if (isComplete) {
      onReady();
      return undefined;
    }
    const timeoutId = setTimeout(() => startTransition(() => setMountedCount(mountedCount + 1)), 0);
    return () => clearTimeout(timeoutId);
  }, [isComplete, mountedCount, onReady]);

  return frame.visiblePlacements
    .slice(0, mountedCount)
    .map((placement) => (
      <Layer
        key={placement.layer.id}
        {...placement}
        width={frame.width}
        palette={palette}
        shadeDirection={shadeDirection}
      />
    ));
}

export default memo(Terrain);
