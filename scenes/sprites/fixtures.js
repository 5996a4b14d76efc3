import {
  drawEllipse,
  drawPolygon,
  drawPolygons,
  drawRect,
  drawRepeated,
  drawSegment,
} from "../geometry/index.js";
import { createGlow, createGroundShadow } from "./parts.js";

const LANTERN_GLASS = drawPolygons("-2.9,-24 2.9,-24 2,-18.4 -2,-18.4");

export const LAMP = [
  { ...createGlow(0, 3, 34, 13), opacity: 0.7 },
  createGlow(0, -21, 26),
  { path: LANTERN_GLASS, color: "#fdf0cc" },
  { path: LANTERN_GLASS, color: "#fff4cc", material: "lamplight" },
  {
    path:
      drawPolygons("-1.5,0 -0.7,-4 -0.6,-18 0.6,-18 0.7,-4 1.5,0", "-4.2,-23.6 0,-27.6 4.2,-23.6") +
      drawRect(-2.4, -18.8, 4.8, 1.2),
    color: "#3b3848",
  },
];

export const ROCK = [
  createGroundShadow(10),
  {
    path: drawPolygons("-10,0 -7.5,-6.5 -1,-10 6.5,-7 11,0 1,1.4"),
    color: "#77789a",
    followsSun: true,
  },
  {
    path: drawPolygons("-10,0 -7.5,-6.5 -1,-10 5,-7.4 0,-5 -2.5,0.4"),
    color: "#d4c8c0",
    material: "ground",
    followsSun: true,
  },
];

export const BENCH = [
  { path: "M-6 0L-6 -8M6 0L6 -8", color: "#3b3848", strokeWidth: 1 },
  {
    path:
      drawRect(-8, -8.4, 16, 1.6) + drawRect(-8, -6.2, 16, 1.4) + drawRect(-8.6, -3.8, 17.2, 1.6),
    color: "#a8603c",
    material: "roof",
  },
];

/** A two-rail fence that runs right from its origin. */
export function createFence(postCount, color = "#8a6448") {
  const length = (postCount - 1) * 11;
  const posts = drawRepeated(postCount, (index) => drawSegment(index * 11, 0, index * 11, -10));
  return [
    {
      path: drawSegment(0, -7.6, length, -7.6) + drawSegment(0, -3.8, length, -3.8),
      color,
      strokeWidth: 1,
    },
    { path: posts, color, strokeWidth: 1.7 },
  ];
}

/** A sagging string of flags that runs right from its origin, between poles of `height`. */
export function createBunting(length, height) {
  const colors = ["#ee6f50", "#ffd666", "#4cb0b8"];
  const getY = (x) => -height + 24 * (x / length) * (1 - x / length);
  const drawFlag = (x) =>
    drawPolygon([
      [x, getY(x)],
      [x + 4.4, getY(x + 4.4)],
      [x + 2.2, getY(x) + 6],
    ]);
  const line = `M0 0L0 ${-height}Q${length / 2} ${12 - height} ${length} ${-height}L${length} 0`;
  return [
    { path: line, color: "#54485c", strokeWidth: 0.7 },
    ...colors.map((color, colorIndex) => ({
      path: drawRepeated(Math.floor(length / 18), (index) =>
        drawFlag(1.5 + index * 18 + colorIndex * 6),
      ),
      color,
    })),
  ];
}

export const BALLOON = [
  { path: "M-3 -8L-2 -3M3 -8L2 -3", color: "#54404a", strokeWidth: 0.5 },
  { path: drawRect(-2.4, -3.4, 4.8, 3.6), color: "#8a5a3c" },
  { path: "M-3 -8C-20 -22 -12 -36 0 -36C12 -36 20 -22 3 -8Z", color: "#ec6c4c" },
  { path: "M-1.8 -8C-11 -22 -7 -36 0 -36C7 -36 11 -22 1.8 -8Z", color: "#fff2d8" },
  { path: drawEllipse(0, -22, 2.6, 14), color: "#f6b444" },
].map((part) => ({ ...part, material: "fairWeather" }));
