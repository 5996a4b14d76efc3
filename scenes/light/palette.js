import { inverseLerp, lerp } from "../geometry/numbers.js";
import { desaturateColor, mixColors, multiplyColors } from "./color.js";
import { LIGHT_KEYFRAMES } from "./keyframes.js";
import { chooseTextColor, ensureContrast } from "./textContrast.js";

const OVERCAST_RAMP = ["#0a2438", "#1f5666", "#74a0a0", "#e4eef6"];
const OVERCAST_NIGHT_COLOR = "#28345c";
const OVERCAST_TINT = 0.36;

// Text is placed only over the first two sky colours.
const TEXT_STOP_COUNT = 2;

function interpolateValue(start, end, fraction) {
  if (Array.isArray(start))
    return start.map((color, index) => mixColors(color, end[index], fraction));
  return typeof start === "number" ? lerp(start, end, fraction) : mixColors(start, end, fraction);
}

function interpolateKeyframes(elevation) {
  const start = LIGHT_KEYFRAMES.findLast((keyframe) => keyframe.elevation <= elevation);
  const end = LIGHT_KEYFRAMES.find((keyframe) => keyframe.elevation > elevation);
  if (!start || !end) return start ?? end;
  const fraction = inverseLerp(start.elevation, end.elevation, elevation);
  return Object.fromEntries(
    Object.keys(start).map((key) => [key, interpolateValue(start[key], end[key], fraction)]),
  );
}

function getOvercastFilter({ precipitation, hasThunder }) {
  if (hasThunder) return "#9ca0cc";
  return ["rain", "sleet"].includes(precipitation) ? "#b4cee8" : "#e0e8fa";
}

/** Every colour input of a painting, from the sun's `elevation` and the weather `conditions`. */
export function createPalette({ elevation, lampsOn, conditions }) {
  const light = interpolateKeyframes(elevation);
  const overcast = inverseLerp(0.5, 1, conditions.cover);
  const daylight = inverseLerp(-8, 8, elevation);
  const snowCover = { snow: 1, sleet: 0.4 }[conditions.precipitation] ?? 0;
  const paleness = conditions.hasFog || snowCover === 1 ? 0.05 + 0.3 * daylight : 0;
  const landDullness = overcast * daylight * (1 - snowCover);

  function applyWeather(color) {
    const dayColor = multiplyColors(desaturateColor(color, 0.72), getOvercastFilter(conditions));
    const greyColor = mixColors(mixColors(color, OVERCAST_NIGHT_COLOR, 0.55), dayColor, daylight);
    const paleColor = conditions.hasFog ? "#f2ece8" : "#dce4ff";
    return mixColors(mixColors(color, greyColor, overcast), paleColor, paleness);
  }

  const sky = light.sky.map(applyWeather);
  const textColor = chooseTextColor(sky.slice(0, TEXT_STOP_COUNT));
  return {
    sky: sky.map((color, index) =>
      index < TEXT_STOP_COUNT ? ensureContrast(color, textColor) : color,
    ),
    water: light.water.map((color) => mixColors(color, applyWeather(color), 0.7)),
    ramp: interpolateValue(light.ramp, OVERCAST_RAMP, landDullness),
    tint: lerp(light.tint, OVERCAST_TINT, landDullness),
    filter: light.filter,
    gamma: light.gamma,
    haze: applyWeather(light.haze),
    hazeDensity: 1 + 0.3 * overcast + (conditions.hasFog ? 1.2 : 0),
    cloud: mixColors(
      light.cloud,
      mixColors(sky[0], "#f0f4ff", lerp(0.18, 0.65, daylight)),
      overcast,
    ),
    starOpacity: inverseLerp(-2, -11, elevation) * (1 - overcast),
    conditions,
    lampsOn,
    overcast,
    snowCover,
    textColor,
  };
}
