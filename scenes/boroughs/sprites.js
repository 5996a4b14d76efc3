import {
  createList,
  drawArch,
  drawDome,
  drawDots,
  drawEach,
  drawEllipse,
  drawPolygons,
  drawRect,
  drawRepeated,
  drawSegment,
} from "../geometry/index.js";
import { createGlow, createGroundShadow, createWindows } from "../sprites/index.js";

const WHEEL_HUB_Y = -46;
const CABIN_POINTS = createList(12, (index) => [
  Math.cos((index * Math.PI) / 6) * 34,
  WHEEL_HUB_Y + Math.sin((index * Math.PI) / 6) * 34,
]);
const WHEEL_FRAME =
  drawEllipse(0, WHEEL_HUB_Y, 34) +
  drawEllipse(0, WHEEL_HUB_Y, 25) +
  drawEach(CABIN_POINTS, ([x, y]) => drawSegment(0, WHEEL_HUB_Y, x, y));
const drawCabins = (parity) =>
  drawEach(
    CABIN_POINTS.filter((_, index) => index % 2 === parity),
    ([x, y]) => drawArch(x, y + 7, 7.4, 8),
  );

export const FERRIS_WHEEL = [
  createGroundShadow(22),
  { ...createGlow(0, WHEEL_HUB_Y, 62), opacity: 0.7 },
  { ...createWindows(WHEEL_FRAME, "#fffaf0"), strokeWidth: 1.1 },
  { path: "M-16 0L0 -46L16 0M-10 -16L10 -16", color: "#f4ecec", strokeWidth: 2.2 },
  { path: drawCabins(0) + drawEllipse(0, WHEEL_HUB_Y, 3.6), color: "#e8644c", material: "figure" },
  { path: drawCabins(1), color: "#f8c04c", material: "figure" },
];

const GLASS = `${drawArch(0, 0, 30, 40)}M-36 0L-36 -9Q-35 -20 -15 -20L15 -20Q35 -20 36 -9L36 0Z`;

export const PALM_HOUSE = [
  createGroundShadow(36),
  createGlow(0, -16, 60, 46),
  createWindows(GLASS, "#7cccc8"),
  {
    path: "M0 0L0 -22M0 -22Q-6 -29 -10 -21M0 -22Q6 -29 10 -21M0 -22Q-3 -32 -6 -31M0 -22Q3 -32 6 -31M-24 0Q-24 -10 -30 -10M-24 0Q-24 -12 -19 -12M24 0Q24 -10 30 -10M24 0Q24 -12 19 -12",
    color: "#2c8468",
    strokeWidth: 2,
    opacity: 0.7,
  },
  {
    path: `${GLASS}M0 -46L0 -40Q-8 -34 -7.6 0M0 -40Q8 -34 7.6 0M-14 -29L14 -29M-36 -9L36 -9M-22 -19L-22 0M22 -19L22 0M-29 -17L-29 0M29 -17L29 0`,
    color: "#ffffff",
    strokeWidth: 0.9,
  },
  { path: drawRect(-38, -2, 76, 3) + drawDome(0, -39.4, 4), color: "#fff4e0" },
];

export const FOUNTAIN = [
  { path: drawEllipse(0, -1, 16, 5.4), color: "#f4e8d8" },
  { path: drawEllipse(0, -2, 13, 3.4), color: "#a0a0a0", material: "water" },
  { path: `${drawRect(-1.2, -11, 2.4, 9)}M-6 -12L6 -12Q0 -6 -6 -12Z`, color: "#f4e8d8" },
  {
    path: "M0 -12C-1 -25 -9 -20 -10 -4M0 -12C1 -25 9 -20 10 -4",
    color: "#e0f8ff",
    strokeWidth: 1,
    opacity: 0.9,
  },
];

export const MARKET_STALLS = ["#d8543c", "#2f8c88", "#e8a030"].map((color) => [
  createGroundShadow(12),
  createWindows(drawRect(-9.6, -14, 19.2, 8), "#6c5460"),
  { path: drawRect(-10.6, -6, 21.2, 6), color: "#a86c48" },
  {
    path: drawDots(createList(6, (index) => [index * 3.2 - 8, -7])),
    color: "#f8a040",
    strokeWidth: 2.8,
  },
  { path: drawPolygons("-13,-13 -9,-21 9,-21 13,-13"), color: "#fff4e0" },
  {
    path: drawPolygons(
      "-13,-13 -9,-21 -5.4,-21 -7.8,-13",
      "-2.6,-13 -1.8,-21 1.8,-21 2.6,-13",
      "7.8,-13 5.4,-21 9,-21 13,-13",
    ),
    color,
  },
]);

export const PEDESTRIANS = ["#3c7c9c", "#c8546c", "#e8a838"].map((color) => [
  createGroundShadow(3),
  { path: "M-0.8 -5L-1.4 0M0.8 -5L1.4 0", color: "#2b3558", strokeWidth: 1.2 },
  { path: drawArch(0, -4, 4.8, 7), color },
  { path: drawEllipse(0, -12.6, 1.8), color: "#a87454" },
]);

/** An arcaded retaining wall that runs right from its origin. */
export function createArcade(archCount) {
  const width = archCount * 10 + 2;
  return [
    { path: drawRect(0, -12, width, 12), color: "#e8c49c" },
    {
      path: drawRepeated(archCount, (index) => drawArch(6 + index * 10, 0, 6, 9)),
      color: "#8c7088",
    },
    { path: drawRect(-1, -13.4, width + 2, 2), color: "#fff0d4", material: "roof" },
  ];
}
