import {
  drawArch,
  drawEach,
  drawEllipse,
  drawPolygon,
  drawRect,
  offsetPoints,
  parsePoints,
} from "../geometry/index.js";
import { createGlow, createGroundShadow, createShade, createWindows } from "./parts.js";

const STOREY_HEIGHT = 10;

/** A gabled house seen from one corner, 36 units wide. */
export function createCottage({ wallColor, roofColor = "#cf5c3e", storeyCount = 1 }) {
  const eavesY = -4 - storeyCount * STOREY_HEIGHT;
  const drawAtEaves = (text) => drawPolygon(offsetPoints(parsePoints(text), 0, eavesY));
  const drawWindows = (lefts, top) => drawEach(lefts, (left) => drawRect(left, top, 3.4, 4.8));
  const upperWindows = storeyCount > 1 ? drawWindows([-14.4, -7, 3.4, 11], eavesY + 3.4) : "";
  return [
    createGroundShadow(21),
    {
      path:
        drawRect(-18, eavesY, 36, -eavesY) +
        drawAtEaves("-18,0.4 -9,-11 0,0.4") +
        drawAtEaves("7,-16 11,-16 11,-8 7,-8"),
      color: wallColor,
    },
    createShade(
      drawRect(0, eavesY, 18, -eavesY) + drawAtEaves("-18,0 -9,-11 0,0 0,2.6 -9,-8 -18,2.6"),
    ),
    {
      path:
        drawAtEaves(
          "-20.4,0.6 -9.6,-12.6 7,-12.6 7,-10.6 11,-10.6 11,-12.6 12.4,-12.6 20.6,1 -0.4,1 -9,-9.8 -18.4,1.6",
        ) + drawAtEaves("6.4,-17.4 11.6,-17.4 11.6,-15.8 6.4,-15.8"),
      color: roofColor,
      material: "roof",
    },
    { path: drawArch(-12.4, 0, 4.8, 9.6), color: "#34586c" },
    createWindows(
      drawWindows([-7, 3.4, 11], -9.4) + upperWindows + drawEllipse(-9, eavesY - 2.6, 1.5),
    ),
  ];
}

/** The pool of light around a building's windows. */
export const WINDOW_GLOW = [{ ...createGlow(0, -6, 46, 30), opacity: 0.7 }];
