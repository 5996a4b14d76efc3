import {
  createList,
  createRandom,
  drawEach,
  drawEllipse,
  drawLine,
  drawSegment,
  parsePoints,
  roughenPoints,
  transformPath,
} from "../geometry/index.js";
import { createRadialFade } from "../painting/gradients.js";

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
  const random = createRandom(kind === "rain" ? 17 : 41);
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

/** A forked bolt at the right of the sky, clear of the heading. */
export function paintLightning({ width, horizonY }) {
  const random = createRandom(29);
  const bolt = drawEach(["0,0 -9,26 -2,40 -12,82", "-9,26 -24,46", "-2,40 9,60"], (text) =>
    drawLine(roughenPoints(parsePoints(text), random, 0.22)),
  );
  const [x, y, scale] = [width * 0.92, horizonY * 0.22, horizonY / 110];
  const path = transformPath(bolt, { x, y, scaleX: 1.2, scaleY: scale });
  return [
    {
      path: drawEllipse(x, horizonY / 2, width * 0.2, horizonY / 2),
      paint: createRadialFade("#e8e0ff", [0.4, 0.12, 0]),
    },
    { path, paint: "#e8e0ff", strokeWidth: 6, opacity: 0.25 },
    { path, paint: "#fffbe4", strokeWidth: 1.6 },
  ];
}
