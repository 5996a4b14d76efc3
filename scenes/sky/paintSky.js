import {
  clamp,
  createList,
  createRandom,
  drawLens,
  drawRect,
  drawRepeated,
  lerp,
} from "../geometry/index.js";
import { WORLD_WIDTH } from "../layout/frame.js";
import { sampleRamp } from "../light/color.js";
import { createGradient } from "../painting/gradients.js";
import { getBodyPoint, paintMoon, paintSun } from "./bodies.js";
import { paintStars } from "./stars.js";

/**
 * The sky's extent in pixels. `unit` scales what is drawn in it. `textBox` is the { right, bottom }
 * of text in the top left corner, and `zenithY` the top of the area open to the sun and moon.
 */
export function createSkyView({ width, height, horizonY }, { textBox, zenithY = 0 } = {}) {
  const unit = Math.min(width / WORLD_WIDTH, clamp(horizonY / 210, 0.45, Infinity));
  return { width, height, horizonY, unit, textBox, zenithY };
}

function setOffsets(gradient, offsets) {
  return {
    ...gradient,
    stops: gradient.stops.map((stop, index) => ({ ...stop, offset: offsets[index] })),
  };
}

function paintAtmosphere(palette, { width, height, horizonY, unit, textBox }) {
  const random = createRandom(3);
  const textOffset = clamp((textBox?.bottom ?? 0) / horizonY, 0.4, 0.9);
  // The horizon's colours ease in below the text, so that no band shows where they begin.
  const fractions = createList(7, (index) => index / 6);
  const offsets = [0, ...fractions.map((fraction) => lerp(textOffset, 1, fraction))];
  const colors = [
    palette.sky[0],
    ...fractions.map((fraction) => sampleRamp(palette.sky.slice(1), fraction ** 1.3)),
  ];
  const streaks = drawRepeated(14, () =>
    drawLens(
      random(0, width),
      random(textOffset + 0.05, 1) * horizonY,
      random(50, 130) * unit,
      random(1.2, 4) * unit,
      -0.03,
    ),
  );
  return [
    {
      path: drawRect(0, 0, width, height),
      paint: setOffsets(createGradient(0, horizonY, colors), offsets),
    },
    { path: streaks, paint: palette.sky[3], opacity: 0.08 },
  ];
}

/** Open water from the horizon down, with glitter under the sun or the moon. */
export function paintSea({ sun, moon, palette }, view) {
  const { width, height, horizonY, unit } = view;
  const random = createRandom(9);
  const gradient = setOffsets(createGradient(horizonY, height, palette.water), [0, 0.22, 1]);
  const water = { path: drawRect(0, horizonY, width, height - horizonY), paint: gradient };
  const source = [sun, moon].find(({ elevation }) => elevation > -1);
  if (!source) return [water];
  const [x] = getBodyPoint(source, view);
  const glitter = drawRepeated(70, (index) =>
    drawLens(
      x + random(-1, 1) * (8 + index * 0.5) * unit,
      horizonY + (1 + index * 0.6 + index ** 2 * 0.025) * unit,
      random(3, 11) * unit,
      0.6 * unit,
    ),
  );
  const opacity = 0.7 * (1 - palette.overcast) * (source.fraction ?? 1);
  return [water, { path: glitter, paint: "#fff6dc", opacity }];
}

/** Everything beyond the clouds, as shaded shapes in pixels. */
export function paintSky(skyState, view) {
  return [
    ...paintAtmosphere(skyState.palette, view),
    ...paintStars(skyState.palette, view),
    ...paintMoon(skyState, view),
    ...paintSun(skyState, view),
  ];
}
