import { drawBand, drawEach, drawLens, getDistance } from "../geometry/index.js";

const TRAIL_COLOR = "#fae9c4";
const EDGE_COLOR = "#a88878";
const HALF_WIDTH = 8.8;

function getEdge({ trail, foreshortening }, halfWidth, side) {
  // A foreshortened trail is drawn deeper than true, so that its level stretches stay visible.
  const depthScale = 0.88 / foreshortening ** 0.42;
  return trail.map(([x, y, scale], index) => {
    const before = trail[Math.max(0, index - 1)];
    const after = trail[Math.min(trail.length - 1, index + 1)];
    const wobble = 0.3 * Math.sin(x * 0.21 + side);
    const offset = (side * (halfWidth * scale ** 2 + wobble)) / getDistance(before, after);
    const edgeY = y + (after[0] - before[0]) * offset * depthScale;
    return [x - (after[1] - before[1]) * offset * 1.1, Math.max(-0.6, edgeY)];
  });
}

function drawRibbon(canvas, halfWidth) {
  return drawBand(getEdge(canvas, halfWidth, 1), getEdge(canvas, halfWidth, -1));
}

/** Paints the layer's stretch of trail. It is cut level at y = 0, where the next layer takes over. */
export function paintTrail(canvas) {
  const { random } = canvas;

  const grit = drawEach(
    canvas.trail.filter(([, y]) => y > 6),
    ([x, y, scale]) => drawLens(x + random(-4, 4), y + random(-5, 5) * scale, random(1, 3), 0.45),
  );
  canvas.addShape(drawRibbon(canvas, HALF_WIDTH + 1.5), {
    color: EDGE_COLOR,
    material: "trail",
    opacity: 0.4,
  });
  canvas.addShape(drawRibbon(canvas, HALF_WIDTH), { color: TRAIL_COLOR, material: "trail" });
  canvas.addShape(grit, { color: EDGE_COLOR, opacity: 0.22 });
}
