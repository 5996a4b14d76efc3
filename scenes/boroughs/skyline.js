import {
  createList,
  drawDome,
  drawEach,
  drawPolygon,
  drawRect,
  drawRepeated,
  drawSegment,
} from "../geometry/index.js";
import { paintMist, UNDERLAP } from "../terrain/index.js";

const BASE_Y = 200;

const CROWNS = [
  ({ x, top, width }) =>
    drawRect(x + width * 0.16, top - 8, width * 0.68, 9) +
    drawRect(x + width * 0.33, top - 15, width * 0.34, 8) +
    drawRect(x + width / 2 - 0.6, top - 30, 1.2, 16),
  ({ x, top, width }) => drawRect(x + 3, top - 4, width / 2, 5),
  ({ x, top, width }) =>
    drawPolygon([
      [x, top + 0.4],
      [x + width / 2, top - width * 0.7],
      [x + width, top + 0.4],
    ]),
  ({ x, top, width }) => drawDome(x + width / 2, top + 0.4, width * 0.42),
  ({ x, top, width }) =>
    drawPolygon([
      [x, top + 0.4],
      [x + width, top - 11],
      [x + width, top + 0.4],
    ]),
];

function createTowers(random, spacing, [highestTop, lowestTop]) {
  return createList(Math.floor(1360 / spacing), (index) => ({
    x: index * spacing - 560 + random(-4, 4),
    top: random(highestTop, lowestTop),
    width: random(18, 27),
    drawCrown: CROWNS[index % CROWNS.length],
  }));
}

function drawTower(tower) {
  return (
    drawRect(tower.x, tower.top, tower.width, BASE_Y + UNDERLAP - tower.top) +
    tower.drawCrown(tower)
  );
}

function drawColumns(towers, drawColumn) {
  return drawEach(towers, ({ x, top, width }) =>
    drawRepeated(Math.floor((width - 3) / 5.4), (index) =>
      drawColumn(x + 4.4 + index * 5.4, top + 6),
    ),
  );
}

export const skyline = {
  height: BASE_Y,
  depth: 0.42,
  seed: 113,
  paint(canvas) {
    const { random, shadeDirection } = canvas;
    canvas.addShape(drawEach(createTowers(random, 21, [78, 130]), drawTower), {
      color: "#6a7cb0",
      depth: 0.76,
    });
    paintMist(canvas, { top: 90, bottom: 180, opacity: 0.8 });

    const towers = createTowers(random, 27, [50, 124]);
    ["#f4c8a8", "#6490d0", "#a090cc"].forEach((color, colorIndex) => {
      canvas.addShape(
        drawEach(
          towers.filter((_, index) => index % 3 === colorIndex),
          drawTower,
        ),
        { color },
      );
    });
    const shade = drawEach(towers, ({ x, top, width }) =>
      drawRect(shadeDirection > 0 ? x + width * 0.68 : x, top, width * 0.32, BASE_Y - top),
    );
    const litWindows = drawColumns(towers, (x, top) =>
      drawRepeated(4, () => {
        const y = top + Math.floor(random(0, 11)) * 7;
        return drawSegment(x, y, x, y + 1.6);
      }),
    );
    canvas.addShape(shade, { color: "#2c3a9c", material: "shadow", opacity: 0.26 });
    canvas.addShape(
      drawColumns(towers, (x, top) => drawSegment(x, top, x, BASE_Y)),
      { color: "#39506b", strokeWidth: 1.4, opacity: 0.22 },
    );
    canvas.addShape(litWindows, {
      color: "#ffd680",
      material: "lamplight",
      strokeWidth: 2,
      opacity: 0.85,
    });
    paintMist(canvas, { top: 120, bottom: 205, opacity: 0.8 });
  },
};
