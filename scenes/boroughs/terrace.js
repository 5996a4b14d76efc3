import {
  createList,
  drawArch,
  drawDome,
  drawEach,
  drawEllipse,
  drawPolygons,
  drawRect,
  drawRepeated,
  transformPath,
} from "../geometry/index.js";
import { createShade, createWindows } from "../sprites/index.js";

export const HOUSE_WIDTH = 32;
const STOREY_HEIGHT = 13;
const WINDOW_CENTERS = [7, 16, 25];

// Each gable is drawn above eaves at y = 0.
const GABLES = [
  {
    wall: drawRepeated(3, (index) =>
      drawRect(4 + index * 4, -4.6 - index * 4.6, 24 - index * 8, 5),
    ),
    roof: drawRect(11, -15.4, 10, 1.8),
  },
  { wall: "", roof: drawPolygons("-1,0 4,-11 28,-11 33,0") + drawRect(6, -16, 4, 6) },
  {
    wall: `M1 0.4Q9 -2 9 -11L23 -11Q23 -2 31 0.4Z${drawDome(16, -10.6, 7, 6)}`,
    roof: drawRect(7.6, -11.6, 16.8, 1.6),
  },
  {
    wall: drawPolygons("0,0.4 16,-14 32,0.4"),
    roof: drawPolygons("-1,1.6 -1,-2 16,-17.4 33,-2 33,1.6 16,-13.4"),
  },
];

function drawAwningStripes(firstIndex) {
  return drawRepeated(4 - firstIndex, (index) => {
    const left = 2 + (index * 2 + firstIndex) * 4;
    return drawRect(left, -15, 4, 4.6) + drawEllipse(left + 2, -10.4, 2);
  });
}

function createHouse({ random, wallColor, roofColor, gable, storeyCount, isShop }) {
  const height = 16 + storeyCount * STOREY_HEIGHT + random(0, 5);
  const moveToEaves = (path) => transformPath(path, { x: 0, y: -height, scaleX: 1, scaleY: 1 });
  const windows = createList(storeyCount, (storey) =>
    WINDOW_CENTERS.map((x) => ({
      x,
      y: 4.4 - height + storey * STOREY_HEIGHT,
      isLit: random() < 0.62,
    })),
  ).flat();
  const drawPane = ({ x, y }) => drawRect(x - 2.1, y, 4.2, 7.2);
  const frames = drawEach(windows, ({ x, y }) => drawRect(x - 2.9, y - 0.8, 5.8, 9.2));
  const groundWindow = drawRect(13.4, -10.6, 14.4, 7.2);
  return [
    { path: drawRect(0, -height, HOUSE_WIDTH, height) + moveToEaves(gable.wall), color: wallColor },
    createShade(
      drawRect(HOUSE_WIDTH - 2.4, -height, 2.4, height) + drawRect(0, -2, HOUSE_WIDTH, 2),
    ),
    { path: moveToEaves(gable.roof), color: roofColor, material: "roof" },
    {
      path: frames + drawRect(0, -14.4, HOUSE_WIDTH, 1.2) + drawEllipse(16, -height - 5, 2.6),
      color: "#fff4e0",
    },
    {
      path:
        drawEach(
          windows.filter(({ isLit }) => !isLit),
          drawPane,
        ) + drawArch(7, 0, 6, 11.4),
      color: "#33465e",
    },
    createWindows(
      drawEach(
        windows.filter(({ isLit }) => isLit),
        drawPane,
      ) +
        groundWindow +
        drawEllipse(16, -height - 5, 1.7),
      "#48688c",
    ),
    { path: isShop ? drawAwningStripes(0) : "", color: "#d8543c" },
    { path: isShop ? drawAwningStripes(1) : "", color: "#fff4e0" },
  ];
}

/** Adjoining houses along the baseline `y`, from `startX` to `endX`. `storeyCounts` repeats. */
export function paintTerrace(
  canvas,
  { wallColors, roofColor, storeyCounts, shopInterval, ...row },
) {
  const variants = createList(storeyCounts.length, (index) =>
    createHouse({
      random: canvas.random,
      roofColor,
      wallColor: wallColors[index % wallColors.length],
      gable: GABLES[index % GABLES.length],
      storeyCount: storeyCounts[index],
      isShop: index % shopInterval === 0,
    }),
  );
  canvas.addRow(variants, { ...row, spriteWidth: HOUSE_WIDTH });
}
