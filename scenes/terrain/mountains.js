import {
  createList,
  drawArea,
  drawBand,
  drawEach,
  drawPolygon,
  drawRepeated,
  getBounds,
  lerp,
  parsePoints,
  reversePoints,
  roughenPoints,
} from "../geometry/index.js";
import { createGradient } from "../painting/gradients.js";
import { UNDERLAP } from "./ground.js";

/** Tapering facets that hang from `ridge` and lean by `lean` units of x for each unit of y. */
function drawFacets(random, ridge, lean, count) {
  return drawRepeated(count, () => {
    const [x, y] = ridge[Math.floor(random(1, ridge.length))];
    const length = random(22, 62);
    const corners = [
      [x, y],
      [x + lean * length * random(0.7, 1.2), y + length],
      [x - lean * length * random(0, 0.25), y + length * random(0.3, 0.5)],
      [x, y],
    ];
    return drawPolygon(roughenPoints(corners, random, 0.13, 1));
  });
}

function drawSnow(random, { left, right, top }, snowlineY) {
  const toothCount = Math.ceil((right - left) / 11);
  const edge = createList(toothCount + 1, (index) => [
    lerp(left, right, index / toothCount) + random(-3, 3),
    snowlineY + (index % 2 ? random(2, 24) : random(-16, -2)),
  ]);
  return drawArea(roughenPoints(edge, random, 0.2, 1), top - 20);
}

/**
 * Paints `peaks` that share one distance. A peak is three polylines that descend from its top: the
 * `left` and `right` outlines, and the `spine` that divides the lit face from the shaded one.
 * Returns the path of their silhouette.
 */
export function paintMountains(
  canvas,
  { peaks, snowlineY, colors, depth = canvas.depth, facetCount = 4 },
) {
  const { random, shadeDirection } = canvas;
  const faces = peaks.map((peak) => {
    const [left, spine, right] = [peak.left, peak.spine, peak.right].map((text) =>
      roughenPoints(parsePoints(text), random, 0.1),
    );
    const [litEdge, shadedEdge] = shadeDirection > 0 ? [left, right] : [right, left];
    return { outline: [...reversePoints(left), ...right], spine, litEdge, shadedEdge };
  });
  const bounds = getBounds(faces.flatMap(({ outline }) => outline));
  const baseY = canvas.height + UNDERLAP;
  const extendToBase = (points) => [...points, [points.at(-1)[0], baseY]];
  const body = drawEach(faces, ({ outline }) => drawArea(outline, baseY));
  const shade = drawEach(faces, ({ spine, shadedEdge }) =>
    drawBand(extendToBase(spine), extendToBase(shadedEdge)),
  );
  const snow = drawSnow(random, bounds, snowlineY);
  const drawAllFacets = (edgeName, lean) =>
    drawEach(faces, (face) =>
      drawFacets(random, face[edgeName], lean * shadeDirection, facetCount),
    );
  const createRockStyle = (rockColors) => ({
    gradient: createGradient(bounds.top, canvas.height, rockColors),
    material: "foliage",
    depth,
  });

  canvas.addShape(body, { ...createRockStyle(colors), material: "ground" });
  canvas.addShape(snow, { color: "#fffdf8", depth: depth / 2, clipPath: body });
  canvas.addShape(shade, createRockStyle(["#505896", "#6c70a4"]));
  canvas.addShape(snow, { color: "#94a6ec", depth: depth * 0.7, clipPath: shade });
  canvas.addShape(
    drawAllFacets("litEdge", 0.3) +
      drawAllFacets("spine", -0.7) +
      drawAllFacets("shadedEdge", -0.25),
    {
      color: "#3c4094",
      material: "shadow",
      opacity: 0.2,
      depth,
      clipPath: body,
    },
  );
  canvas.addShape(drawAllFacets("spine", 0.7) + drawAllFacets("litEdge", -0.2), {
    color: "#ffeedd",
    opacity: 0.18,
    depth,
    clipPath: body,
  });
  return body;
}

/** A plain peak for `paintMountains` with its top at [x, y]. */
export function createDistantPeak([x, y]) {
  return {
    left: `${x},${y} ${x - 34},${y + 40} ${x - 58},${y + 52} ${x - 130},270`,
    spine: `${x},${y} ${x + 7},${y + 34} ${x - 6},${y + 64} ${x + 10},270`,
    right: `${x},${y} ${x + 28},${y + 34} ${x + 56},${y + 54} ${x + 120},270`,
  };
}
