import {
  createList,
  drawDots,
  drawEach,
  drawLens,
  getBounds,
  isInsidePolygon,
  lerp,
  parsePoints,
} from "../geometry/index.js";

const TRAIL_CLEARANCE = 11;

function isClearOfTrail(trail, [x, y, scale], spriteHeight) {
  const height = spriteHeight * scale;
  const halfWidth = TRAIL_CLEARANCE + height * 0.2;
  const top = y - height - TRAIL_CLEARANCE * 0.7;
  const bottom = y + TRAIL_CLEARANCE;
  return trail.every(
    (sample) =>
      sample[0] < x - halfWidth ||
      sample[0] > x + halfWidth ||
      sample[1] < top ||
      sample[1] > bottom,
  );
}

/**
 * Up to `count` random [x, y, scale] placements in the polygon `area`, sorted far to near. One that
 * would stand on the trail, or hide it with a sprite of `spriteHeight`, is rejected.
 */
export function scatterPlacements({ random, trail }, { area, count, scales, spriteHeight }) {
  const polygon = parsePoints(area);
  const { left, right, top, bottom } = getBounds(polygon);
  return createList(count, (index) => [
    random(left, right),
    lerp(top, bottom, index / count),
    random(...scales),
  ])
    .filter((placement) => isInsidePolygon(polygon, placement))
    .filter((placement) => isClearOfTrail(trail, placement, spriteHeight));
}

/** Scatters trees in `rowCount` rows, each hazier than the one in front of it. */
export function paintForest(canvas, variants, { rowCount = 1, ...options }) {
  const placements = scatterPlacements(canvas, { spriteHeight: 40, ...options });
  const rowLength = Math.ceil(placements.length / rowCount);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const row = placements.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength);
    canvas.addSprites(variants, row, { depth: canvas.depth + (rowCount - 1 - rowIndex) * 0.05 });
  }
}

/** Paints a drift of flowers around each "x,y" of `centers`. */
export function paintFlowers(canvas, { centers, color, size = 2.4 }) {
  const { random, trail } = canvas;
  const getSpread = (radius) => (random(-radius, radius) + random(-radius, radius)) * size;
  const points = parsePoints(centers)
    .flatMap(([x, y]) => createList(22, () => [x + getSpread(7), y + getSpread(2.2), 1]))
    .filter((point) => isClearOfTrail(trail, point, 5));
  canvas.addShape(drawDots(points), { color, material: "flower", strokeWidth: size });
}

/** Scatters three-bladed tufts over the polygon `area`. */
export function paintGrass(canvas, { area, count, color, size = 4 }) {
  const placements = scatterPlacements(canvas, {
    area,
    count,
    scales: [0.6, 1.1],
    spriteHeight: 2 * size,
  });
  const path = drawEach(placements, ([x, y, scale]) =>
    drawEach([-0.5, 0, 0.55], (lean) => {
      const length = size * scale * (1 - Math.abs(lean) / 2);
      return drawLens(x + lean * length * 1.3, y - length, length, 0.5, lean - Math.PI / 2);
    }),
  );
  canvas.addShape(path, { color, material: "foliage", opacity: 0.75 });
}
