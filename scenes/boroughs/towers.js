import {
  drawArch,
  drawDome,
  drawEach,
  drawEllipse,
  drawPolygons,
  drawRect,
} from "../geometry/index.js";
import {
  createGlow,
  createGroundShadow,
  createSideShade,
  createWindows,
} from "../sprites/index.js";

export const CLOCK_TOWER = [
  createGroundShadow(12),
  createGlow(0, -38, 30),
  { path: drawRect(-8, -47, 16, 47) + drawRect(-10, -6, 20, 6), color: "#c8644a" },
  { path: drawRect(-9.4, -29, 18.8, 2) + drawRect(-9.4, -48, 18.8, 2), color: "#fbe8cc" },
  createSideShade(drawRect(4, -47, 4, 47)),
  { path: "M-11 -48Q-3 -53 0 -65Q3 -53 11 -48Z", color: "#38707c", material: "roof" },
  { path: drawArch(0, 0, 7, 13) + drawArch(0, -17, 3, 8), color: "#33465e" },
  createWindows(drawEllipse(0, -38, 5.6), "#fff8e6"),
  { path: "M0 -41.8L0 -38L2.6 -36.6", color: "#33304a", strokeWidth: 1 },
];

export const BELL_TOWER = [
  createGroundShadow(24),
  createGlow(0, -82, 72),
  { path: drawEllipse(0, -82, 34), material: "beacon" },
  {
    path:
      drawPolygons("-12,-8 -10.6,-70 10.6,-70 12,-8") +
      drawRect(-17, -11, 34, 11) +
      drawRect(-9.4, -94, 18.8, 24),
    color: "#fae2b8",
  },
  {
    path:
      drawRect(-14, -73, 28, 4) +
      drawRect(-13, -40, 26, 2.4) +
      drawRect(-18, -12.6, 36, 2.4) +
      drawRect(-12, -95, 24, 2.6),
    color: "#d8946c",
  },
  createSideShade(drawPolygons("5,-94 9.4,-94 12,-11 17,-11 17,0 6,0")),
  {
    path: "M-11 -95C-12 -105 -3 -106 -1.4 -113L0 -125L1.4 -113C3 -106 12 -105 11 -95Z",
    color: "#2f8c88",
    material: "foliage",
  },
  {
    path: drawArch(0, 0, 8, 10) + drawArch(0, -20, 4, 13) + drawEllipse(0, -55, 7.8),
    color: "#2c6470",
  },
  createWindows(drawEllipse(0, -55, 6.2), "#fff8e6"),
  {
    path: drawEach([-4, 4], (x) => drawArch(x, -75, 5.4, 15)),
    color: "#ffcc58",
    material: "emissive",
  },
  { path: "M0 -59.4L0 -55L3 -53.4", color: "#33304a", strokeWidth: 1 },
];

export const OBSERVATORY = [
  createGroundShadow(20),
  { path: "M3 -26L15 -38", color: "#3c4468", strokeWidth: 3.4 },
  { path: drawRect(-15, -16, 30, 16), color: "#fbecd0" },
  {
    path: drawDome(0, -17, 14.4, 15) + drawRect(-16.4, -18, 32.8, 2.6),
    color: "#48a09c",
    material: "roof",
  },
  createSideShade("M4 -31.4Q14 -28 14.4 -17L15 0L8 0L8 -17Q8 -26 4 -31.4Z"),
  createWindows(
    drawEach([-9, 0, 9], (x) => drawArch(x, -3, 4, 9)) +
      drawPolygons("0,-31.6 3.4,-31.2 6,-19 2,-19"),
  ),
];
