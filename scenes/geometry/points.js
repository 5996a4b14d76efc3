// A point is an array that starts with x and y. The y axis points down.
import { clamp, createList, lerp } from "./numbers.js";

/** Parses "1,2 3,4" into [[1, 2], [3, 4]]. */
export function parsePoints(text) {
  return text.split(" ").map((tuple) => tuple.split(",").map(Number));
}

export function lerpPoint(start, end, fraction) {
  return [lerp(start[0], end[0], fraction), lerp(start[1], end[1], fraction)];
}

export function getDistance(first, second) {
  return Math.sqrt((first[0] - second[0]) ** 2 + (first[1] - second[1]) ** 2);
}

export function offsetPoints(points, offsetX, offsetY) {
  return points.map(([x, y]) => [x + offsetX, y + offsetY]);
}

export function reversePoints(points) {
  return [...points].reverse();
}

function evaluateCatmullRom([before, start, end, after], fraction) {
  const cubic = 3 * (start - end) + after - before;
  const quadratic = 2 * before - 5 * start + 4 * end - after;
  return start + 0.5 * fraction * (end - before + fraction * (quadratic + fraction * cubic));
}

/** Samples a Catmull-Rom spline through `points`, `sampleCount` times a segment. */
export function smoothPoints(points, sampleCount = 8) {
  const lastIndex = points.length - 1;
  const samples = createList(lastIndex, (index) => {
    const controls = [-1, 0, 1, 2].map((offset) => points[clamp(index + offset, 0, lastIndex)]);
    const axes = [0, 1].map((axis) => controls.map((control) => control[axis]));
    return createList(sampleCount, (sampleIndex) =>
      axes.map((values) => evaluateCatmullRom(values, sampleIndex / sampleCount)),
    );
  });
  return [...samples.flat(), points[lastIndex]];
}

export function parseCurve(text, sampleCount) {
  return smoothPoints(parsePoints(text), sampleCount);
}

/** Midpoint displacement. `roughness` is the largest offset as a share of a segment's length. */
export function roughenPoints(points, random, roughness = 0.12, passCount = 2) {
  if (passCount === 0) return points;
  const subdivided = points.flatMap((start, index) => {
    const end = points[index + 1];
    if (!end) return [start];
    const [x, y] = lerpPoint(start, end, random(0.35, 0.65));
    const offset = random(-roughness, roughness);
    return [start, [x - (end[1] - start[1]) * offset, y + (end[0] - start[0]) * offset]];
  });
  return roughenPoints(subdivided, random, roughness, passCount - 1);
}

/** The y of a left-to-right polyline at `x`. Beyond either end it is level. */
export function getYAtX(points, x) {
  const index = points.findIndex((point) => point[0] >= x);
  if (index === -1) return points.at(-1)[1];
  if (index === 0) return points[0][1];
  const [start, end] = [points[index - 1], points[index]];
  return lerp(start[1], end[1], (x - start[0]) / (end[0] - start[0]));
}

export function getBounds(points) {
  const xValues = points.map((point) => point[0]);
  const yValues = points.map((point) => point[1]);
  return {
    left: Math.min(...xValues),
    right: Math.max(...xValues),
    top: Math.min(...yValues),
    bottom: Math.max(...yValues),
  };
}

/** Even-odd ray casting. */
export function isInsidePolygon(polygon, [x, y]) {
  const crossings = polygon.filter((start, index) => {
    const end = polygon.at(index - 1);
    if (start[1] > y === end[1] > y) return false;
    return x < lerp(start[0], end[0], (y - start[1]) / (end[1] - start[1]));
  });
  return crossings.length % 2 === 1;
}
