import { useMemo } from "react";
import { paintVignette, VIGNETTE_SIZE } from "../../../scenes/figures/vignette";
import Drawing from "./Drawing";

export default function VignettePainting({ policy, height }) {
  const shapes = useMemo(() => paintVignette(policy), [policy]);
  return (
    <Drawing
      shapes={shapes}
      width="100%"
      height={height}
      viewBox={`0 0 ${VIGNETTE_SIZE.width} ${VIGNETTE_SIZE.height}`}
      preserveAspectRatio="xMidYMax slice"
    />
  );
}
