import { CLOUD_DRIFT } from "../../../scenes/sky/clouds";
import { TILE_OFFSET } from "../../../scenes/sky/precipitation";

const FALL = {
  offsets: [0, 1],
  transforms: { translateX: [0, TILE_OFFSET.x], translateY: [0, TILE_OFFSET.y] },
};
const STRIDE = { durationMs: 360, offsets: [0, 0.49, 0.5, 1] };

/**
 * Looping animations. `opacities` and each list in `transforms` hold one value for each of the
 * `offsets`. The first values leave the view unchanged, as it is when nothing may move.
 */
export const ANIMATIONS = {
  rain: { ...FALL, durationMs: 520 },
  snow: { ...FALL, durationMs: 7000 },
  drift: {
    durationMs: 48000,
    offsets: [0, 0.25, 0.75, 1],
    transforms: { translateX: [0, CLOUD_DRIFT, -CLOUD_DRIFT, 0] },
  },
  lightning: {
    durationMs: 8000,
    offsets: [0, 0.02, 0.035, 0.1, 0.995, 1],
    opacities: [1, 0.4, 1, 0, 0, 1],
  },
  sway: { durationMs: 3600, offsets: [0, 0.5, 1], transforms: { scaleY: [1, 1.025, 1] } },
  spin: { durationMs: 90000, offsets: [0, 1], transforms: { rotate: ["0deg", "360deg"] } },
  firstStride: { ...STRIDE, opacities: [1, 1, 0, 0] },
  secondStride: { ...STRIDE, opacities: [0, 0, 1, 1] },
};
