import { clamp, inverseLerp } from "../geometry/numbers.js";
import { getLuma, mixColors, multiplyColors, sampleRamp } from "./color.js";

const WINDOW_LIGHT_COLOR = "#ffd680";
const GLOW_GRADIENT = {
  type: "radial",
  stops: [
    { offset: 0, color: "#ffe6a0", opacity: 0.9 },
    { offset: 0.22, color: "#ffbe5c", opacity: 0.42 },
    { offset: 0.58, color: "#ff9d4a", opacity: 0.12 },
    { offset: 1, color: "#ff9040", opacity: 0 },
  ],
};

/** A daylight `color` under `palette`. `depth` runs from 0 (near) to 1 (all haze). */
export function applyLight(color, palette, depth = 0) {
  const brightness = inverseLerp(0.14, 0.98, getLuma(color)) ** palette.gamma;
  const rampColor = sampleRamp(palette.ramp, brightness);
  const litColor = mixColors(multiplyColors(color, palette.filter), rampColor, palette.tint);
  return mixColors(litColor, palette.haze, clamp(depth * palette.hazeDensity, 0, 0.92));
}

function createSnowShader(retention) {
  return (color, palette, depth) => {
    const snowColor = mixColors("#9cb2e2", "#ffffff", inverseLerp(0.2, 0.75, getLuma(color)));
    return applyLight(mixColors(color, snowColor, retention * palette.snowCover), palette, depth);
  };
}

const keepColor = (color) => color;
const showWithLamps = (palette) => Number(palette.lampsOn);

// How each kind of surface responds to light and weather.
const MATERIALS = {
  plain: {},
  ground: { getColor: createSnowShader(0.95) },
  foliage: { getColor: createSnowShader(0.25) },
  roof: {
    getColor: (color, palette, depth) =>
      applyLight(mixColors(color, "#f4f8ff", 0.92 * palette.snowCover), palette, depth),
  },
  trail: {
    getColor: (color, palette) =>
      applyLight(mixColors(color, "#a4acd4", 0.9 * palette.snowCover), palette),
  },
  shadow: { getOpacity: (palette) => 1 - palette.overcast / 2 },
  flower: { getOpacity: (palette) => 1 - palette.snowCover },
  fairWeather: { getOpacity: (palette) => Number(!palette.lampsOn && palette.overcast < 0.2) },
  // The colour of water is a grey level that selects from `palette.water`: white is the far end.
  water: { getColor: (color, palette) => sampleRamp(palette.water, 1 - getLuma(color)) },
  mist: { getColor: (color, palette) => mixColors(palette.haze, palette.sky[3], 0.4) },
  fog: {
    getColor: (color, palette) => mixColors(palette.haze, palette.cloud, 0.75),
    getOpacity: (palette) => Number(palette.conditions.hasFog),
  },
  window: {
    getColor: (color, palette, depth) =>
      palette.lampsOn ? WINDOW_LIGHT_COLOR : applyLight(color, palette, depth),
  },
  figure: { getColor: (color, palette) => mixColors(color, applyLight(color, palette), 0.18) },
  emissive: { getColor: keepColor },
  lamplight: { getColor: keepColor, getOpacity: showWithLamps },
  glow: { getColor: () => GLOW_GRADIENT, getOpacity: showWithLamps },
  beacon: { getColor: () => GLOW_GRADIENT },
};

function shadeShape(
  { material = "plain", color, gradient, depth, opacity = 1, ...geometry },
  palette,
) {
  const { getColor = applyLight, getOpacity } = MATERIALS[material];
  const shadeStop = (stop) => ({ ...stop, color: getColor(stop.color, palette, depth) });
  return {
    ...geometry,
    opacity: opacity * (getOpacity?.(palette) ?? 1),
    paint: gradient
      ? { ...gradient, stops: gradient.stops.map(shadeStop) }
      : getColor(color, palette, depth),
  };
}

/**
 * Colours daylight `shapes` for `palette` and drops the invisible ones. Each result is
 * { path, paint, opacity, strokeWidth?, clipPath?, transform? }; `paint` is a colour or a gradient.
 */
export function shadeShapes(shapes, palette) {
  return shapes
    .map((shape) => shadeShape(shape, palette))
    .filter(({ path, opacity }) => path !== "" && opacity > 0);
}
