import {
  createList,
  drawDots,
  drawEach,
  drawLine,
  drawRect,
  drawSegment,
  offsetPoints,
} from "../geometry/index.js";
import { createShade } from "../sprites/index.js";

const LENGTH = 208;
const TOWER_CENTERS = [48, 160];
const TOWER_HEIGHT = 50;
const DECK_HALF_WIDTH = 8;
const STEEL_COLOR = "#d4583c";

/** The cable's height over the deck: a parabola between the towers, and half of one outside. */
function getCableHeight(x) {
  const [firstX, secondX] = TOWER_CENTERS;
  const distance = Math.abs(x - LENGTH / 2);
  const halfSpan = (secondX - firstX) / 2;
  if (distance <= halfSpan) return 10 + (TOWER_HEIGHT - 10) * (distance / halfSpan) ** 2;
  return TOWER_HEIGHT * ((LENGTH / 2 - distance) / firstX) ** 1.6;
}

const CABLE = createList(LENGTH / 8 + 1, (index) => [index * 8, -getCableHeight(index * 8)]);

function createSuspension(y) {
  const cable = offsetPoints(CABLE, 0, y);
  const towers = drawEach(TOWER_CENTERS, (x) => {
    const legs = drawEach([-6, 2.8], (offset) =>
      drawRect(x + offset, y - TOWER_HEIGHT - 4, 3.2, TOWER_HEIGHT + 8),
    );
    return (
      legs +
      drawEach([2, 15, 28], (offset) => drawRect(x - 6, y - TOWER_HEIGHT - 3 + offset, 12, 3))
    );
  });
  return [
    {
      path: drawEach(cable, ([x, cableY]) => drawSegment(x, cableY, x, y + 3)),
      color: "#b04a38",
      strokeWidth: 0.6,
    },
    { path: drawLine(cable), color: STEEL_COLOR, strokeWidth: 1.7 },
    { path: towers, color: STEEL_COLOR, material: "figure" },
    {
      path: drawDots(cable),
      color: "#ffc060",
      material: "lamplight",
      strokeWidth: 7,
      opacity: 0.2,
    },
    { path: drawDots(cable), color: "#fff0b8", material: "lamplight", strokeWidth: 2.3 },
  ];
}

/** The piers, girder, towers and cables. The trail is painted over it as the deck. */
export const BRIDGE = [
  createShade(drawRect(22, DECK_HALF_WIDTH + 10, LENGTH - 30, 8), 0.18),
  {
    path: drawEach(TOWER_CENTERS, (x) => drawRect(x - 7, 0, 14, 24) + drawRect(x - 10, 21, 20, 6)),
    color: "#e4ccac",
  },
  createShade(
    drawEach(TOWER_CENTERS, (x) => drawRect(x + 2, 0, 5, 21) + drawRect(x - 7, 0, 14, 15)),
  ),
  { path: drawRect(0, 0, LENGTH, DECK_HALF_WIDTH + 4), color: STEEL_COLOR },
  ...createSuspension(-DECK_HALF_WIDTH),
];
