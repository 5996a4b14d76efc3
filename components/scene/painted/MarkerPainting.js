import { MARKERS } from "../../../scenes/figures/markers";
import { shadeShapes } from "../../../scenes/light/materials";
import { getPresetSkyState } from "../../../scenes/light/skyState";
import Drawing from "./Drawing";

export default function MarkerPainting({ state, size }) {
  const marker = MARKERS[state];
  const isLevel = marker === MARKERS.today || marker === MARKERS.future;
  return (
    <Drawing
      shapes={shadeShapes(marker, getPresetSkyState("day").palette)}
      width={size}
      height={size}
      viewBox={isLevel ? "-14 -14 28 28" : "-10.5 -14.5 21 21"}
    />
  );
}
