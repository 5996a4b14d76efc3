import {
  createList,
  drawBand,
  drawEach,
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

/** Shallows and foam along `shore`. The land is painted over their inner half. */
export function paintSurf(canvas, shore) {
  const { random } = canvas;
  const line = drawLine(shore);
  const foam = drawEach(
    shore,
    ([x, y]) =>
      drawLens(x + random(0, 5), y + random(0, 3), random(7, 14), random(1.6, 3)) +
      drawLens(x + random(6, 26), y + random(6, 15), random(3, 10), 0.6),
  );
  canvas.addShape(line, { color: "#4fd4cc", strokeWidth: 52, opacity: 0.2 });
  canvas.addShape(line, { color: "#a2f0dc", strokeWidth: 26, opacity: 0.34 });
  canvas.addShape(foam, { color: "#ffffff", opacity: 0.9 });
}

/** A rock face between the polylines `lip` and `foot`, which have the same number of points. */
function paintCliff(canvas, lip, foot) {
  const { random, shadeDirection } = canvas;
  const face = drawBand(lip, foot);
  const { top, bottom } = getBounds([...lip, ...foot]);
  const getContour = (fraction) =>
    lip.map((point, index) => lerpPoint(point, foot[index], fraction + random(-0.025, 0.025)));
  const gullies = drawRepeated(Math.floor((lip.length - 2) / 3), (gullyIndex) => {
    const index = gullyIndex * 3 + (shadeDirection > 0 ? 0 : 1);
    const corners = [
      lip[index],
      lerpPoint(lip[index], lip[index + 1], random(0.3, 1)),
      lerpPoint(foot[index + 1], foot[index + 2], random()),
      foot[index],
      lip[index],
    ];
    return drawPolygon(roughenPoints(corners, random, 0.07));
  });
  canvas.addShape(face, { gradient: createGradient(top, bottom, ["#fff0d0", "#e8a474"]) });
  canvas.addShape(
    drawEach([0.3, 0.48, 0.7], (fraction) =>
      drawBand(getContour(fraction), getContour(fraction + 0.04)),
    ),
    { color: "#b8704e", opacity: 0.3 },
  );
  canvas.addShape(gullies, { color: "#7c64a0", material: "shadow", opacity: 0.55, clipPath: face });
  canvas.addShape(drawBand(lip, getContour(0.1)) + drawBand(getContour(0.88), foot), {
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
    x + Math.max(0, 7 - index),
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
      return [x, y - 4 * Math.sin((index / 16) * Math.PI)];
    });
  const hedge = getRow(1.06).map(([x, y]) => [x, y + 2, canvas.random(0.45, 0.8)]);
  canvas.addShape(drawBand(getRow(0), getRow(1)), { color: soilColor, material: "ground" });
  canvas.addShape(
    drawRepeated(6, (index) => drawLine(getRow(lerp(0.08, 0.9, index / 5)))),
    { color: cropColor, material: "ground", strokeWidth: 2.4 },
  );
  canvas.addSprites([BUSH], hedge);
}
