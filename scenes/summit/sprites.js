import {
  drawEach,
  drawEllipse,
  drawLens,
  drawPolygons,
  drawRect,
  drawRepeated,
  drawSegment,
} from "../geometry/index.js";
import { createGlow, createGroundShadow, createWindows } from "../sprites/index.js";

export const SIGNPOST = [
  createGroundShadow(6),
  { path: drawRect(-1.2, -27, 2.4, 27), color: "#6c4834" },
  { path: drawPolygons("-8,-24 10,-26 15,-22.6 10.6,-18.6 -7.4,-17.4"), color: "#b07848" },
  { path: "M-4 -21L8 -22.2", color: "#fbeed0", strokeWidth: 1.1 },
];

export const TENT = [
  createGroundShadow(22),
  createGlow(6, -8, 44, 34),
  { path: "M6 -25L27 1M-14 -22L-31 -1", color: "#f4e4c4", strokeWidth: 0.5 },
  { path: "M6 -25Q-4 -22 -14 -22Q-18 -10 -26 -2L-8 1Z", color: "#d45c38", material: "foliage" },
  createWindows("M6 -25Q12 -10 21 0L-8 1Q2 -11 6 -25Z", "#f9a850"),
  { path: "M6 -18Q8 -7 12 0.3L1 0.7Q5 -8 6 -18Z", color: "#7c3428" },
  { path: "M6 -18Q8 -7 12 0.3L1 0.7Q5 -8 6 -18Z", color: "#fff6d4", material: "lamplight" },
];

export const CAMPFIRE = [
  createGlow(0, -4, 30, 22),
  { path: "M0 -11C-5 -17 5 -21 0 -28C8 -22 -1 -17 0 -11Z", color: "#ffffff", opacity: 0.5 },
  { path: "M-5 0.6L5 -1.6M-5 -1.6L5 0.6", color: "#5c3c30", strokeWidth: 1.8 },
  {
    path: "M0 -12C1 -8 6 -5 2.6 -1.4L-2.6 -1.4C-6 -5 -1 -7 0 -12Z",
    color: "#ff9838",
    material: "emissive",
  },
  { path: drawLens(0, -4, 3, 1.6, -1.5), color: "#ffe890", material: "emissive" },
];

export const STANDING_STONE = [
  createGroundShadow(7),
  { path: drawPolygons("-4.6,0 -4,-13 -1,-19 3.4,-16 5,0"), color: "#74769a", followsSun: true },
  { path: drawPolygons("-4.6,0 -4,-13 -1,-19 1,-14 -0.4,0"), color: "#d8d0cc", followsSun: true },
];

export const JETTY = [
  {
    path: drawRepeated(4, (index) => drawSegment(6 + index * 10, -5, 6 + index * 10, 5)),
    color: "#5c4038",
    strokeWidth: 1.6,
  },
  { path: drawPolygons("0,-4 37,-4 40,1 0,1"), color: "#d8a870", material: "roof" },
];

export const LUPIN = [
  {
    path:
      drawRect(-0.4, -14, 0.8, 14) +
      drawEach([-2.7, -2.1, -1, -0.4], (angle) =>
        drawLens(Math.cos(angle) * 5, Math.sin(angle) * 5 - 3, 5, 1.1, angle),
      ),
    color: "#2c7858",
    material: "flower",
  },
  {
    path: drawRepeated(7, (index) => drawEllipse(0, -13 - index * 2.9, 3.8 - index * 0.45, 1.7)),
    color: "#8470d8",
    material: "flower",
  },
  {
    path: drawRepeated(7, (index) =>
      drawEllipse(index * 0.2 - 1.5, -13.6 - index * 2.9, 1.9 - index * 0.17, 1.1),
    ),
    color: "#dcb4f0",
    material: "flower",
  },
];

export const FERN = [
  {
    path: drawEach([-0.85, -0.3, 0.25, 0.8], (lean) =>
      drawRepeated(7, (index) => {
        const distance = 5 + index * 4;
        const angle = lean * (0.6 + index * 0.09) - Math.PI / 2;
        const [x, y] = [Math.cos(angle) * distance, Math.sin(angle) * distance];
        const length = 4.2 - index * 0.42;
        return drawEach([angle - 0.9, angle + 0.9], (leafAngle) =>
          drawLens(
            x + Math.cos(leafAngle) * length,
            y + Math.sin(leafAngle) * length,
            length * 1.1,
            length * 0.34,
            leafAngle,
          ),
        );
      }),
    ),
    color: "#1f6050",
    material: "foliage",
  },
];

const CAIRN_STONES =
  "M-17 -4C-18 -12 -6 -13 2 -12.6C12 -12.6 18 -10 17 -4C16 2 -16 2 -17 -4Z" +
  "M-11 -16C-11 -22 0 -23.6 6 -23C14 -22.6 15 -14 9 -12.6C2 -11 -11 -10.6 -11 -16Z" +
  "M-9 -27C-8 -32 7 -32 8 -26.4C8 -21 -10 -21.4 -9 -27Z";
const CAIRN_HIGHLIGHTS =
  "M-17 -5C-17 -10 -13 -11.6 -9 -12.2Q0 -8 11 -11.6Q16 -10 17 -6Q0 0 -17 -5Z" +
  "M-11 -16C-11 -19.6 -8 -21 -6 -21.8Q1 -19.6 7 -23Q12.6 -22 13.2 -18Q2 -13.4 -11 -16Z" +
  "M-9 -27C-8 -32 7 -32 8 -26.4Q0 -23.6 -9 -27Z";

export const CAIRN = [
  createGlow(0, -37, 76),
  { path: drawEllipse(0, -37, 30), material: "beacon" },
  { path: CAIRN_STONES, color: "#505684" },
  { path: CAIRN_HIGHLIGHTS, color: "#b4b4d4" },
  { path: CAIRN_HIGHLIGHTS, color: "#eeb080", material: "lamplight" },
  { path: drawEllipse(0, -37, 6.2), color: "#ffc247", material: "emissive" },
  { path: drawEllipse(0, -37.2, 4.2), color: "#fff6d4", material: "emissive" },
];
