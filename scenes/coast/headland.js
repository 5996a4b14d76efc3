import {
  createList,
  drawBand,
  drawEach,
  drawEllipse,
  drawLens,
  drawLine,
  drawPolygon,
  drawRepeated,
  getBounds,
  getYAtX,
  lerp,
  lerpPoint,
  offsetPoints,
  parseCurve,
  parsePoints,
  roughenPoints,
} from "../geometry/index.js";
import { createGradient } from "../painting/gradients.js";
import { BUSH } from "../sprites/index.js";
import { paintGround } from "../terrain/index.js";

export function paintFoam(canvas, shore) {
  const { random } = canvas;
  const foam = drawEach(
    shore,
    ([x, y]) =>
      drawEllipse(x + random(0, 4), y + random(0, 2), random(6, 10), random(2.6, 4)) +
      drawLens(x + random(6, 26), y + random(6, 15), random(3, 10), 0.6),
  );
  canvas.addShape(foam, { color: "#ffffff", opacity: 0.9 });
}

/** Shallows and foam along `shore`. The land is painted over their inner half. */
export function paintSurf(canvas, shore) {
  const line = drawLine(shore);
  canvas.addShape(line, { color: "#4fd4cc", strokeWidth: 52, opacity: 0.2 });
  canvas.addShape(line, { color: "#a2f0dc", strokeWidth: 26, opacity: 0.34 });
  paintFoam(canvas, shore);
}

/** Wedges that widen towards the foot of a cliff, at uneven intervals from `firstIndex`. */
function drawButtresses(random, lip, foot, firstIndex) {
  let path = "";
  for (let index = firstIndex; index < lip.length - 3; index += Math.floor(random(4, 7))) {
    const [top, base] = [lip[index], foot[index + 3]];
    const shoulder = lerpPoint(lip[index + 2], foot[index + 2], random(0.25, 0.55));
    const corners = [
      top,
      lerpPoint(top, lip[index + 1], random(0.4, 1)),
      shoulder,
      base,
      foot[index],
      top,
    ];
    path += drawPolygon(roughenPoints(corners, random, 0.1));
  }
  return path;
}

/** A rock face between the polylines `lip` and `foot`, which have the same number of points. */
function paintCliff(canvas, lip, foot) {
  const { random, shadeDirection } = canvas;
  const seawardEdge = roughenPoints([foot[0], lip[0]], random, 0.09, 3);
  const face = drawBand([...seawardEdge, ...lip], foot);
  const { top, bottom } = getBounds([...lip, ...foot].filter(([, y]) => y < canvas.height));
  const getContour = (fraction) =>
    lip.map((point, index) => lerpPoint(point, foot[index], fraction + random(-0.04, 0.04)));
  const strata = drawRepeated(lip.length, (index) => {
    const [x, y] = lerpPoint(lip[index], foot[index], random(0.2, 0.9));
    return drawLens(x, y, random(6, 18), random(0.4, 0.9), -0.2);
  });
  canvas.addShape(face, { gradient: createGradient(top, bottom, ["#fff2d4", "#eca46c"]) });
  canvas.addShape(strata, { color: "#b8704e", opacity: 0.34, clipPath: face });
  canvas.addShape(drawButtresses(random, lip, foot, shadeDirection > 0 ? 0 : 2), {
    color: "#7460a0",
    material: "shadow",
    opacity: 0.6,
    clipPath: face,
  });
  canvas.addShape(drawBand(lip, getContour(0.08)) + drawBand(getContour(0.9), foot), {
    color: "#3c3870",
    opacity: 0.3,
  });
}

/**
 * Turf between a far `crest`, left to right, and a near `lip`, right to left, on top of a cliff.
 * `drops` gives the cliff's height along the lip as "x,height" pairs.
 */
export function paintHeadland(canvas, { crest, lip, drops, colors }) {
  const { random } = canvas;
  const crestPoints = parseCurve(crest);
  const lipPoints = roughenPoints(parseCurve(lip, 3), random, 0.18, 1);
  const dropPoints = parsePoints(drops);
  const foot = lipPoints.map(([x, y], index) => [
    x + (Math.max(0, 10 - index) * getYAtX(dropPoints, x)) / 110,
    y + getYAtX(dropPoints, x) + random(-2, 2),
  ]);
  const inlandCorner = [crestPoints[0][0], lipPoints.at(-1)[1]];
  paintSurf(canvas, foot);
  paintCliff(canvas, lipPoints, foot);
  paintGround(canvas, {
    crest: crestPoints,
    colors,
    outline: drawPolygon([...crestPoints, ...offsetPoints(lipPoints, 0, 1), inlandCorner]),
  });
}

/** A field of crop rows, hedged along its near side. `corners` run clockwise from the far left. */
export function paintField(canvas, { corners, colors: [soilColor, cropColor] }) {
  const [farLeft, farRight, nearRight, nearLeft] = parsePoints(corners);
  const getRow = (fraction) =>
    createList(17, (index) => {
      const [x, y] = lerpPoint(
        lerpPoint(farLeft, nearLeft, fraction),
        lerpPoint(farRight, nearRight, fraction),
        index / 16,
      );
      return [x, y - 5 * Math.sin(index / 3.6)];
    });
  const hedge = getRow(1.06).map(([x, y]) => [x, y + 2, canvas.random(0.45, 0.8)]);
  canvas.addShape(drawBand(getRow(0), getRow(1)), { color: soilColor, material: "ground" });
  canvas.addShape(
    drawRepeated(6, (index) => drawLine(getRow(lerp(0.08, 0.9, index / 5)))),
    { color: cropColor, material: "ground", strokeWidth: 2.4 },
  );
  canvas.addSprites([BUSH], hedge);
}
