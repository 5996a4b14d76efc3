import { drawEach, drawEllipse, inverseLerp, lerp, parsePoints } from "../geometry/index.js";
import { mixColors } from "../light/color.js";
import { createRadialFade } from "../painting/gradients.js";

const MOON_RADIUS = 15;
const MOON_CRATERS = parsePoints("-5,-5,3.8 4,-7,2.2 6,3,3.2 -3,7,2 -1,-1,2.2");
const HIGHEST_ELEVATION = 65;

/** The pixel position of the sun or moon. Low elevations are stretched to clear the terrain. */
function projectBody({ elevation, position }, { width, horizonY, zenithY, unit }) {
  const height =
    Math.sign(elevation) * inverseLerp(0, HIGHEST_ELEVATION, Math.abs(elevation)) ** 0.6;
  return [width * (0.5 + 0.42 * position), lerp(horizonY - 14 * unit, zenithY + 26 * unit, height)];
}

/** As `projectBody`, but moved out of `view.textBox` by the shorter way. */
export function getBodyPoint(body, view) {
  const [x, y] = projectBody(body, view);
  if (!view.textBox) return [x, y];
  const margin = 25 * view.unit;
  const [clearX, clearY] = [view.textBox.right + margin, view.textBox.bottom + margin];
  if (x >= clearX || y >= clearY) return [x, y];
  return clearX - x < clearY - y && clearX < view.width - margin ? [clearX, y] : [x, clearY];
}

export function paintSun({ sun, palette }, view) {
  if (sun.elevation < -8) return [];
  const [x, y] = getBodyPoint(sun, view);
  const height = inverseLerp(0, 25, sun.elevation);
  const radius = lerp(21, 16, height) * view.unit;
  const color = mixColors("#ffdc98", "#fffbe6", height);
  const opacity = palette.conditions.hasFog ? 0.55 : 1 - palette.overcast ** 2;
  const glow = {
    path: drawEllipse(x, y, 150 * view.unit),
    paint: createRadialFade(color, [0.8, 0.3, 0.12, 0.04, 0]),
    opacity: opacity * inverseLerp(-8, 0, sun.elevation) ** 2,
  };
  if (sun.elevation < -1) return [glow];
  return [
    glow,
    { path: drawEllipse(x, y, radius * 2.1), paint: color, opacity: 0.16 * opacity },
    { path: drawEllipse(x, y, radius * 1.45), paint: color, opacity: 0.26 * opacity },
    { path: drawEllipse(x, y, radius), paint: "#fffdf0", opacity },
  ];
}

/** The lit part of a moon at the origin, with its bright limb on the right. */
function drawMoonPhase(fraction) {
  const terminatorRadius = (Math.abs(1 - 2 * fraction) * MOON_RADIUS).toFixed(1);
  const limb = `M0 ${-MOON_RADIUS}A${MOON_RADIUS} ${MOON_RADIUS} 0 0 1 0 ${MOON_RADIUS}`;
  return `${limb}A${terminatorRadius} ${MOON_RADIUS} 0 0 ${Number(fraction > 0.5)} 0 ${-MOON_RADIUS}Z`;
}

export function paintMoon({ sun, moon, palette }, view) {
  if (moon.elevation < 0) return [];
  const [x, y] = getBodyPoint(moon, view);
  const darkness = inverseLerp(2, -8, sun.elevation);
  const visibility = 1 - palette.overcast ** 2;
  const litPath = drawMoonPhase(moon.fraction);
  const craters = drawEach(MOON_CRATERS, (crater) => drawEllipse(...crater));
  const transform = `translate(${x} ${y}) scale(${view.unit}) rotate(${moon.limbAngle - 90})`;
  return [
    {
      path: drawEllipse(0, 0, 84),
      paint: createRadialFade("#a8c4f8", [0.42, 0.16, 0.07, 0.02, 0]),
      opacity: darkness * lerp(0.2, 1, moon.fraction),
    },
    { path: drawEllipse(0, 0, MOON_RADIUS), paint: "#b8c4f0", opacity: 0.14 * darkness },
    { path: litPath, paint: "#fff8e2", opacity: lerp(0.6, 1, darkness) },
    { path: craters, paint: "#b8b8c8", opacity: 0.35, clipPath: litPath },
  ].map((shape) => ({ ...shape, opacity: shape.opacity * visibility, transform }));
}
