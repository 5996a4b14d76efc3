// Each function returns SVG path data. Closed shapes wind clockwise, so concatenating them gives
// their union. Only absolute commands with coordinate pairs are used, as `transformPath` requires.
import { createList } from "./numbers.js";
import { parsePoints, reversePoints } from "./points.js";

// The control point distance with which a cubic Bézier curve approximates a quarter circle.
const KAPPA = 0.5523;

export function formatPoint(x, y) {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

function formatPoints(points) {
  return points.map((point) => formatPoint(point[0], point[1])).join(" ");
}

export function drawEach(items, drawItem) {
  return items.map(drawItem).join("");
}

export function drawRepeated(count, drawItem) {
  return createList(count, drawItem).join("");
}

export function drawLine(points) {
  return `M${formatPoints(points.slice(0, 1))}L${formatPoints(points.slice(1))}`;
}

export function drawSegment(startX, startY, endX, endY) {
  return `M${formatPoint(startX, startY)}L${formatPoint(endX, endY)}`;
}

export function drawPolygon(points) {
  const signedArea = points.reduce((sum, point, index) => {
    const previous = points.at(index - 1);
    return sum + previous[0] * point[1] - point[0] * previous[1];
  }, 0);
  return `${drawLine(signedArea < 0 ? reversePoints(points) : points)}Z`;
}

/** One polygon for each string in the format of `parsePoints`. */
export function drawPolygons(...texts) {
  return drawEach(texts, (text) => drawPolygon(parsePoints(text)));
}

/** The area between a left-to-right polyline and the horizontal line at `y`. */
export function drawArea(points, y) {
  return drawPolygon([...points, [points.at(-1)[0], y], [points[0][0], y]]);
}

/** The area between two polylines that run in the same direction. */
export function drawBand(firstEdge, secondEdge) {
  return drawPolygon([...firstEdge, ...reversePoints(secondEdge)]);
}

export function drawRect(left, top, width, height) {
  const [right, bottom] = [left + width, top + height];
  return `${drawSegment(left, top, right, top)} ${formatPoint(right, bottom)} ${formatPoint(left, bottom)}Z`;
}

/** Continues a path from (x - radiusX, y) over the top. Negative radii give the lower half. */
function drawHalfEllipse(x, y, radiusX, radiusY) {
  const coordinates = [
    formatPoint(x - radiusX, y - radiusY * KAPPA),
    formatPoint(x - radiusX * KAPPA, y - radiusY),
    formatPoint(x, y - radiusY),
    formatPoint(x + radiusX * KAPPA, y - radiusY),
    formatPoint(x + radiusX, y - radiusY * KAPPA),
    formatPoint(x + radiusX, y),
  ];
  return `C${coordinates.join(" ")}`;
}

export function drawDome(x, y, radiusX, radiusY = radiusX) {
  return `M${formatPoint(x - radiusX, y)}${drawHalfEllipse(x, y, radiusX, radiusY)}Z`;
}

export function drawEllipse(x, y, radiusX, radiusY = radiusX) {
  const halves = drawEach([1, -1], (sign) => drawHalfEllipse(x, y, sign * radiusX, sign * radiusY));
  return `M${formatPoint(x - radiusX, y)}${halves}Z`;
}

/** A round-topped opening whose sill is centred on (x, y). */
export function drawArch(x, y, width, height) {
  const radius = width / 2;
  const springY = y - height + radius;
  const leftSide = drawSegment(x - radius, y, x - radius, springY);
  return `${leftSide}${drawHalfEllipse(x, springY, radius, radius)}L${formatPoint(x + radius, y)}Z`;
}

/** A brush mark, pointed at both ends and centred on (x, y). `angle` is in radians. */
export function drawLens(x, y, halfLength, halfWidth, angle = 0) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const start = formatPoint(x - cos * halfLength, y - sin * halfLength);
  const end = formatPoint(x + cos * halfLength, y + sin * halfLength);
  const upperControl = formatPoint(x + sin * halfWidth * 2, y - cos * halfWidth * 2);
  const lowerControl = formatPoint(x - sin * halfWidth * 1.6, y + cos * halfWidth * 1.6);
  return `M${start}Q${upperControl} ${end} ${lowerControl} ${start}Z`;
}

/** An ellipse with `lobeCount` uneven scallops, as for a tree's crown. */
export function drawScallopedEllipse([x, y, radiusX, radiusY], lobeCount, random) {
  const formatPolar = (position, radius) => {
    const angle = (position / lobeCount) * 2 * Math.PI;
    return formatPoint(
      x + Math.cos(angle) * radiusX * radius,
      y + Math.sin(angle) * radiusY * radius,
    );
  };
  const lobes = drawRepeated(lobeCount, (index) => {
    const radius = 1 + random(1.6, 3.4) / lobeCount;
    return `C${formatPolar(index + 0.05, radius)} ${formatPolar(index + 0.95, radius)} ${formatPolar(index + 1, 0.9)}`;
  });
  return `M${formatPolar(0, 0.9)}${lobes}Z`;
}

/** Very short segments, which a stroke with round caps renders as dots. */
export function drawDots(points) {
  return drawEach(points, ([x, y]) => drawSegment(x, y, x + 0.2, y));
}
