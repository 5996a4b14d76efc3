import { drawEach, drawLens, drawRepeated } from "../geometry/index.js";
import { createGradient } from "../painting/gradients.js";

/** Fills `path` with water that mirrors the horizon at `top` and the zenith at `bottom`. */
export function paintWater(canvas, path, { top, bottom }) {
  const gradient = createGradient(top, bottom, ["#ffffff", "#808080", "#101010"]);
  canvas.addShape(path, { gradient, material: "water" });
}

export function paintRipples(canvas, { left = -80, right = 470, top, bottom, count, clipPath }) {
  const { random } = canvas;
  const drawRipples = (rippleCount, halfLength, halfWidth) =>
    drawRepeated(rippleCount, () =>
      drawLens(random(left, right), random(top, bottom), random(0.25, 1) * halfLength, halfWidth),
    );
  canvas.addShape(drawRipples(count / 3, 50, 1.5), {
    color: "#000000",
    material: "water",
    opacity: 0.22,
    clipPath,
  });
  canvas.addShape(drawRipples(count, 13, 0.55), { color: "#ffffff", opacity: 0.42, clipPath });
}

/** A column of ripples under each [x, y, halfWidth] of `sources`. */
export function drawReflections(random, sources, rippleCount = 7) {
  return drawEach(sources, ([x, y, halfWidth]) =>
    drawRepeated(rippleCount, (index) => {
      const strength = 1 - (0.7 * index) / rippleCount;
      return drawLens(
        x + random(-3, 3),
        y + index * 4.6,
        halfWidth * strength * random(0.7, 1.1),
        1.6 * strength,
      );
    }),
  );
}
