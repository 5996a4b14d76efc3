import {
  drawArch,
  drawDome,
  drawEach,
  drawEllipse,
  drawPolygon,
  drawPolygons,
  drawRect,
  drawRepeated,
  parsePoints,
} from "../geometry/index.js";
import {
  createGlow,
  createGroundShadow,
  createShade,
  createSideShade,
  createWindows,
} from "../sprites/index.js";

function createBeam(length, opacity) {
  const path = drawEach([-length * 0.45, length], (x) =>
    drawPolygon([
      [0, -80],
      [x, -80 - x * 0.11],
      [x * 1.03, -80],
      [x, -80 + x * 0.11],
    ]),
  );
  return { path, color: "#fff0c0", material: "lamplight", opacity };
}

export const LIGHTHOUSE = [
  createGroundShadow(18),
  ...[60, 85, 110, 135].map((length) => createBeam(length, 0.1)),
  createGlow(0, -80, 62),
  { path: drawEllipse(0, -80, 30), material: "beacon" },
  { path: drawPolygons("-12,0 -7.4,-71 7.4,-71 12,0"), color: "#fffaf0", material: "figure" },
  {
    path:
      drawPolygons("-11,-15 -10.1,-29 10.1,-29 11,-15", "-9.2,-43 -8.3,-57 8.3,-57 9.2,-43") +
      drawDome(0, -87, 8.6, 8),
    color: "#de5a40",
    material: "figure",
  },
  createSideShade(drawPolygons("2.6,-71 7.4,-71 12,0 4.4,0")),
  { path: drawRect(-6, -87, 12, 13), color: "#ffd670", material: "emissive" },
  { path: drawEllipse(0, -80.6, 3.2, 4), color: "#fffbe4", material: "emissive" },
  {
    path:
      drawPolygons("-12,-74 12,-74 9,-70 -9,-70") +
      drawRect(-0.6, -101, 1.2, 7) +
      drawArch(0, 0, 5.6, 10) +
      drawArch(0, -33, 3, 6) +
      drawArch(0, -60, 3, 6),
    color: "#33405c",
  },
  {
    path: "M-11.4 -74L-11.4 -78L11.4 -78L11.4 -74M-6 -74L-6 -87L6 -87L6 -74",
    color: "#33405c",
    strokeWidth: 0.8,
  },
];

function drawSails(outline) {
  return drawRepeated(4, (index) => {
    const angle = (index * Math.PI) / 2 + 0.6;
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    return drawPolygon(
      parsePoints(outline).map(([x, y]) => [x * cos - y * sin, x * sin + y * cos - 36]),
    );
  });
}

export const WINDMILL = [
  createGroundShadow(15),
  createGlow(0, -14, 34),
  { path: drawPolygons("-12,0 -7.4,-34 7.4,-34 12,0"), color: "#fff6e4" },
  createSideShade(drawPolygons("3,-34 7.4,-34 12,0 5,0")),
  { path: drawDome(0, -33, 9.4, 11) + drawArch(0, 0, 6, 10), color: "#c9583e" },
  createWindows(drawArch(0, -15, 3.6, 6)),
  { path: drawSails("8,0 29,0 29,7.4 8,6"), color: "#fdeccc" },
  {
    path: drawSails("0,0 29,0 29,7.4 8,6 8,0") + drawSails("15,0 22,0 22,7 15,6.4"),
    color: "#7a5444",
    strokeWidth: 0.8,
  },
];

export const CHAPEL = [
  createGroundShadow(20),
  { path: drawRect(-8, -14, 27, 14) + drawRect(-18, -28, 11, 28), color: "#f0e4d4" },
  createShade(drawRect(-7, -14, 26, 14), 0.16),
  {
    path: drawPolygons("-7,-13 -7,-22 16,-22 21,-13", "-20,-27 -12.5,-42 -5,-27"),
    color: "#586088",
    material: "roof",
  },
  createWindows(
    drawEach([-1, 6, 13], (x) => drawArch(x, -3.6, 3.2, 7)) +
      drawArch(-12.5, -18, 3.6, 7) +
      drawArch(-12.5, 0, 5, 9),
  ),
];

export const BEACH_HUTS = ["#ee7458", "#3ca0b4", "#f6bc4c"].map((color) => [
  createGroundShadow(9),
  { path: drawPolygons("-8,0 -8,-14 0,-21 8,-14 8,0"), color },
  { path: drawEach([-6, 4.4], (x) => drawRect(x, -14, 1.6, 14)), color: "#fff6e4", opacity: 0.8 },
  { path: "M-9 -13.4L0 -21.4L9 -13.4", color: "#fff6e4", strokeWidth: 1.9 },
  createWindows(drawRect(-2.6, -11, 5.2, 11), "#34586c"),
]);

export const PARASOLS = ["#ec6c4c", "#2c94ac"].map((color) => [
  createGroundShadow(9),
  { path: drawPolygons("3,2 15,1 19,5 6,6"), color, material: "flower" },
  { path: "M0 0L0 -14", color: "#6a5048", strokeWidth: 0.9 },
  { path: drawDome(0, -12, 11, 6.6), color, material: "roof" },
  { path: drawDome(0, -12, 4, 6.6), color: "#fff8ea" },
]);
