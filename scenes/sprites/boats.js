import {
  drawArch,
  drawEllipse,
  drawLens,
  drawPolygons,
  drawRect,
  drawRepeated,
} from "../geometry/index.js";
import { createGlow, createWindows } from "./parts.js";

function createWake(halfLength) {
  const path = drawLens(0, 1, halfLength, 0.9) + drawLens(2, 4.4, halfLength / 2, 0.6);
  return { path, color: "#ffffff", opacity: 0.5 };
}

export const SAILBOAT = [
  createWake(17),
  { path: "M-10 -3L12 -3.8Q10 1 6 1L-8 1Z" + drawRect(0, -28, 0.8, 25), color: "#2d3f62" },
  { path: "M-0.4 -27L-0.4 -4.8L-11 -4.8Q-8 -17 -0.4 -27Z", color: "#fffaf0" },
  { path: "M1.4 -24Q9 -15 11 -5.2L1.4 -4.8Z", color: "#f2905c" },
];

export const CANOE = [
  createWake(20),
  { path: drawArch(-1, -3, 5.4, 8), color: "#f6c456" },
  { path: drawEllipse(-0.8, -13, 2.2), color: "#6a4434" },
  { path: "M-16 -6Q0 -1.6 16 -6Q14 1 8 1L-8 1Q-14 1 -16 -6Z", color: "#de5c3c" },
  { path: "M3 -10L-6 3", color: "#54404a", strokeWidth: 0.9 },
];

export const FISHING_BOAT = [
  createWake(26),
  createGlow(-4, -12, 20),
  { path: "M8 -8L8 -30M8 -28L20 -11M8 -28L-10 -19", color: "#f4e8d4", strokeWidth: 0.7 },
  { path: drawPolygons("-11,-6 -11,-17 2,-17 3,-6"), color: "#fff8ea" },
  {
    path: "M-18 -7Q4 -5 21 -11Q20 -2 14 2L-15 2Z" + drawRect(-12.6, -19.4, 16.6, 2.6),
    color: "#dc583c",
  },
  { path: "M-17 -4.6Q4 -2.8 19.6 -8", color: "#fff8ea", strokeWidth: 1 },
  createWindows(drawRect(-8.6, -14.6, 3.6, 4) + drawRect(-3.4, -14.6, 3.6, 4)),
];

export const NARROWBOAT = [
  createWake(48),
  { path: drawPolygons("-30,-6 -28,-17 26,-17 29,-6"), color: "#2c7c6c" },
  { path: "M-40 -7L44 -8Q42 0 35 1L-36 1Z" + drawRect(14, -25, 3, 7), color: "#2a2c48" },
  {
    path: drawRect(-31, -19.4, 60, 3) + drawRect(-40, -8, 83, 2),
    color: "#dc6444",
    material: "roof",
  },
  createWindows(
    drawRepeated(5, (index) => drawEllipse(index * 10.4 - 21, -12, 2.4)),
    "#fbe8bc",
  ),
  {
    path: drawRepeated(5, (index) => drawEllipse(index * 5 - 22, -21, 2.4, 2)),
    color: "#f8b4c0",
    material: "flower",
  },
];
