import { drawEllipse, drawLens } from "../geometry/index.js";

export function createShade(path, opacity = 0.22) {
  return { path, color: "#2c3a9c", material: "shadow", opacity };
}

/** The shaded side of a symmetrical sprite. */
export function createSideShade(path) {
  return { ...createShade(path), followsSun: true };
}

export function createGroundShadow(halfWidth) {
  return createSideShade(drawLens(halfWidth * 0.4, 0.4, halfWidth * 1.2, 1 + halfWidth * 0.08));
}

export function createGlow(x, y, radiusX, radiusY) {
  return { path: drawEllipse(x, y, radiusX, radiusY), material: "glow" };
}

export function createWindows(path, color = "#39506b") {
  return { path, color, material: "window" };
}
