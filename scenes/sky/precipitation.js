import {
  createList,
  createRandom,
  drawEach,
  drawRect,
  drawSegment,
  transformPath,
} from "../geometry/index.js";
import { createFade } from "../painting/gradients.js";

/** A sheet of precipitation repeats after this offset in pixels, so it can loop without a seam. */
export const TILE_OFFSET = { x: -48, y: 240 };

const DENSITY_BY_INTENSITY = { light: 0.45, moderate: 1, heavy: 1.9 };

// `count` is the number of particles in a tile 400 pixels wide at moderate intensity.
const PARTICLES = {
  rain: [
    { count: 70, length: 10, strokeWidth: 0.7, opacity: 0.36 },
    { count: 22, length: 20, strokeWidth: 1.1, opacity: 0.46 },
  ],
  snow: [
    { count: 70, length: 0.2, strokeWidth: 1.8, opacity: 0.8 },
    { count: 26, length: 0.2, strokeWidth: 3.2, opacity: 0.9 },
    { count: 5, length: 0.2, strokeWidth: 5.6, opacity: 0.55 },
  ],
};

/** The sheets that make up `conditions`, each { kind, density }. Sleet is thin rain and snow. */
export function getPrecipitationSheets({ precipitation, intensity }) {
  if (!precipitation) return [];
  const kinds = precipitation === "sleet" ? ["rain", "snow"] : [precipitation];
  return kinds.map((kind) => ({ kind, density: DENSITY_BY_INTENSITY[intensity] / kinds.length }));
}

export function paintPrecipitation({ kind, density, width, height }) {
  const random = createRandom(17);
  const slant = TILE_OFFSET.x / TILE_OFFSET.y;
  const rowCount = Math.ceil(height / TILE_OFFSET.y);
  return PARTICLES[kind].map(({ count, length, ...style }) => {
    const tile = createList(Math.round((count * density * width) / 400), () => [
      random(0, width),
      random(0, TILE_OFFSET.y),
    ]);
    const points = createList(rowCount, (row) =>
      tile.map(([x, y]) => [(x + row * (width + TILE_OFFSET.x)) % width, y + row * TILE_OFFSET.y]),
    ).flat();
    const path = drawEach(points, ([x, y]) => drawSegment(x, y, x + slant * length, y + length));
    return { ...style, path, paint: "#f4faff" };
  });
}

/** A bolt at the right of the sky, clear of the heading, and its flash. */
export function paintLightning({ width, horizonY }) {
  const bolt = "M0 0L-9 26L-2 25L-12 52L-6 50L-13 80L4 42L-3 44L8 18L1 19L7 0Z";
  const scale = horizonY / 130;
  return [
    { path: drawRect(0, 0, width, horizonY), paint: createFade(0, horizonY, [0, 0.1, 0]) },
    {
      path: transformPath(bolt, {
        x: width * 0.92,
        y: horizonY * 0.2,
        scaleX: scale * 0.7,
        scaleY: scale,
      }),
      paint: "#fff6cc",
    },
  ];
}
