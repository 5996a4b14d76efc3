import {
  drawArea,
  drawBand,
  drawLens,
  drawRect,
  drawRepeated,
  getBounds,
  getYAtX,
} from "../geometry/index.js";
import { mixColors } from "../light/color.js";
import { createFade, createGradient } from "../painting/gradients.js";

// Ground continues this far under the nearer layer, so that folding opens no gap.
export const UNDERLAP = 160;

function drawBrushMarks({ random, height }, crest, count, halfLength, halfWidth) {
  const { left, right } = getBounds(crest);
  return drawRepeated(count, () => {
    const x = random(Math.max(left, -80), Math.min(right, 470));
    const angle = Math.atan((getYAtX(crest, x + 25) - getYAtX(crest, x - 25)) / 70);
    const y = random(getYAtX(crest, x), height + 10);
    return drawLens(x, y, random(0.4, 1) * halfLength, random(0.5, 1) * halfWidth, angle);
  });
}

/** Fills the land under `crest`, or inside `outline`, with brush marks and a lit rim. */
export function paintGround(canvas, { crest, colors, outline }) {
  const [lightColor, darkColor] = colors;
  const path = outline ?? drawArea(crest, canvas.height + UNDERLAP);
  const drawTexture = () =>
    drawBrushMarks(canvas, crest, 14, 64, 4) + drawBrushMarks(canvas, crest, 50, 8, 0.8);
  const rim = drawBand(
    crest,
    crest.map(([x, y]) => [x, y + 4.5 + 3 * Math.sin(x / 23)]),
  );
  const gradient = createGradient(getBounds(crest).top, canvas.height, colors);
  const textureStyle = { material: "ground", clipPath: path };

  canvas.addShape(path, { gradient, material: "ground" });
  canvas.addShape(drawTexture() + rim, {
    ...textureStyle,
    color: mixColors(lightColor, "#fff6b8", 0.5),
    opacity: 0.32,
  });
  canvas.addShape(drawTexture(), {
    ...textureStyle,
    color: mixColors(darkColor, "#17505a", 0.45),
    opacity: 0.17,
  });
}

/** Haze that thickens from `top` to `bottom` and separates one distance from the next. */
export function paintMist(canvas, { top, bottom, opacity, clipPath }) {
  canvas.addShape(drawRect(-600, top, 1500, bottom - top + UNDERLAP), {
    gradient: createFade(top, bottom, [0, opacity]),
    material: "mist",
    clipPath,
  });
}

/** A bank of fog along the layer's near edge. It shows only in foggy weather. */
export function paintFog(canvas) {
  const { height, random } = canvas;
  const top = height * 0.2;
  const wisps = drawRepeated(7, () =>
    drawLens(random(-60, 450), random(top, height), random(70, 140), random(3, 7)),
  );
  canvas.addShape(drawRect(-600, top, 1500, height + UNDERLAP), {
    gradient: createFade(top, height, [0, 0.3 + canvas.depth * 2]),
    material: "fog",
  });
  canvas.addShape(wisps, { material: "fog", opacity: 0.28 });
}
