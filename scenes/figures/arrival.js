import { drawEllipse, drawPolygon, drawRepeated, parsePoints } from "../geometry/index.js";
import { createRadialFade } from "../painting/gradients.js";
import { createInstance, mergeInstances } from "../painting/sprites.js";

export const ARRIVAL_RADIUS = 72;

const RAY_COUNT = 16;

const RAYS = drawRepeated(RAY_COUNT, (index) => {
  const length = ARRIVAL_RADIUS * (index % 2 ? 0.8 : 1);
  const getTip = (offset) => {
    const angle = (index / RAY_COUNT) * 2 * Math.PI + offset;
    return [Math.cos(angle) * length, Math.sin(angle) * length];
  };
  const halfAngle = index % 2 ? 0.05 : 0.1;
  return drawPolygon([[0, 0], getTip(-halfAngle), getTip(halfAngle)]);
});

/** Shaded shapes around the beacon, shown once Day 75 is walked. */
export const ARRIVAL_RAYS = [
  {
    path: drawEllipse(0, 0, ARRIVAL_RADIUS * 0.7),
    paint: createRadialFade("#ffd070", [0.7, 0.22, 0]),
  },
  { path: RAYS, paint: createRadialFade("#fff0b8", [0.95, 0.5, 0.16, 0]) },
];

const SKY_LANTERN = [
  { path: drawEllipse(0, -4, 13), material: "beacon" },
  { path: "M-2.2 0C-6 -11 6 -11 2.2 0Z", color: "#ff9c48", material: "emissive" },
  { path: "M-1.6 0C-3.4 -6 3.4 -6 1.6 0Z", color: "#fff0b8", material: "emissive" },
];
const LANTERN_OFFSETS = parsePoints(
  "34,14,1.1 54,-8,0.85 30,-30,0.7 62,28,0.75 66,-36,0.55 -18,-32,0.6 8,-46,0.5 48,52,0.95",
);

/** Paper lanterns released from the end of the trail, in the pixels of `frame`. */
export function paintSkyLanterns({ beacon: [x, y], zoom }) {
  return mergeInstances(
    LANTERN_OFFSETS.map(([offsetX, offsetY, scale]) =>
      createInstance(SKY_LANTERN, [x + offsetX * zoom, y + offsetY * zoom, scale * zoom]),
    ),
  );
}
