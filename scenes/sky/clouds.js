import {
  createList,
  createRandom,
  drawLens,
  drawRepeated,
  transformPath,
} from "../geometry/index.js";
import { mixColors } from "../light/color.js";
import { ensureContrast } from "../light/textContrast.js";
import { createGradient } from "../painting/gradients.js";
import { getBodyPoint } from "./bodies.js";

/** How far clouds drift to either side, in pixels. */
export const CLOUD_DRIFT = 14;

// Up to this cover, a cloud that would hide the sun, the moon or text is left out.
const FAIR_COVER = 0.4;

const CLOUD_HALF_WIDTH = 92;
const CLOUD_HEIGHT = 48;
const CLOUD_FORMS = [
  {
    body: "M-68 0C-68 -9 -58 -14 -50 -11C-50 -24 -36 -30 -27 -24C-28 -46 2 -54 11 -35C20 -41 35 -34 35 -22C44 -25 54 -19 54 -10C62 -12 69 -7 70 0Z",
    light:
      "M-68 0C-68 -9 -58 -14 -50 -11C-50 -24 -36 -30 -27 -24C-28 -46 2 -54 11 -35C18 -39 27 -37 31 -31C22 -33 15 -28 14 -21C6 -26 -5 -22 -6 -13C-13 -17 -23 -14 -25 -7C-33 -11 -42 -7 -44 -2Z",
  },
  {
    body: "M-76 0C-72 -8 -62 -10 -55 -7C-52 -18 -38 -21 -30 -15C-26 -31 -4 -33 3 -21C12 -30 30 -26 32 -14C42 -19 54 -14 56 -7C64 -9 72 -6 76 0Z",
    light:
      "M-76 0C-72 -8 -62 -10 -55 -7C-52 -18 -38 -21 -30 -15C-26 -31 -4 -33 3 -21C10 -28 22 -27 28 -21C18 -22 11 -17 9 -11C0 -16 -11 -13 -14 -6C-24 -11 -36 -7 -39 -2Z",
  },
];
const CLOUD_BASE = drawLens(0, 0, CLOUD_HALF_WIDTH, 2) + drawLens(-30, 7, 44, 1.1);

// In order of appearance as cover grows. `x` and `y` are shares of the sky's width and height.
const CLOUD_SLOTS = [
  { x: 0.96, y: 0.8, scale: 1.15 },
  { x: 0.04, y: 0.88, scale: 1 },
  { x: 0.9, y: 0.36, scale: 0.5 },
  { x: 0.44, y: 0.66, scale: 0.45 },
  { x: 0.62, y: 0.24, scale: 0.7 },
  { x: 0.3, y: 0.9, scale: 1 },
  { x: 0.1, y: 0.44, scale: 0.95 },
  { x: 1, y: 0.2, scale: 1.3 },
  { x: 0.66, y: 0.58, scale: 1.2 },
  { x: 0.16, y: 0.16, scale: 1.5 },
];

function getCloudColors(palette, slotIndex) {
  const { precipitation, hasThunder } = palette.conditions;
  const darkness = (precipitation && precipitation !== "snow" ? 0.25 : 0) + (hasThunder ? 0.2 : 0);
  const stormColor = mixColors(palette.sky[0], "#28304c", 0.35);
  const lightColor = mixColors(palette.cloud, stormColor, darkness * (1 + (slotIndex % 2) * 0.6));
  return [
    lightColor,
    mixColors(lightColor, palette.sky[0], 0.26),
    mixColors(lightColor, palette.sky[2], 0.55),
  ];
}

function paintFogBanks({ cloud }, { width, horizonY, unit, textBox }) {
  const random = createRandom(13);
  const top = (textBox?.bottom ?? 0) + 12;
  return createList(3, () => ({
    path: drawRepeated(4, () =>
      drawLens(
        random(0, width),
        random(top, horizonY),
        random(100, 200) * unit,
        random(4, 10) * unit,
      ),
    ),
    paint: cloud,
    opacity: 0.3,
  }));
}

export function paintClouds({ sun, moon, palette, shadeDirection }, view) {
  const { width, horizonY, unit, textBox } = view;
  const { cover, hasFog } = palette.conditions;
  if (hasFog) return paintFogBanks(palette, view);
  const bodyPoints = [sun, moon]
    .filter(({ elevation }) => elevation > -1)
    .map((body) => getBodyPoint(body, view));
  const cloudCount = cover === 0 ? 0 : Math.round(1 + cover * (CLOUD_SLOTS.length - 1));
  return CLOUD_SLOTS.slice(0, cloudCount).flatMap((slot, index) => {
    const [x, y, scale] = [slot.x * width, slot.y * horizonY, slot.scale * unit];
    const top = y - CLOUD_HEIGHT * scale;
    const halfWidth = CLOUD_HALF_WIDTH * scale + CLOUD_DRIFT;
    const isUnderText = textBox && x - halfWidth < textBox.right && top < textBox.bottom;
    const isOverBody = bodyPoints.some(
      ([bodyX, bodyY]) =>
        Math.abs(bodyX - x) < halfWidth * 0.6 && bodyY > top && bodyY < y + 16 * unit,
    );
    if (cover <= FAIR_COVER && (isUnderText || isOverBody)) return [];
    const [lightColor, shadeColor, baseColor] = getCloudColors(palette, index).map((color) =>
      isUnderText ? ensureContrast(color, palette.textColor) : color,
    );
    const { body, light } = CLOUD_FORMS[index % CLOUD_FORMS.length];
    const placement = { x, y, scaleX: scale * shadeDirection, scaleY: scale };
    return [
      {
        path: transformPath(body + CLOUD_BASE, placement),
        paint: createGradient(top, y, [shadeColor, baseColor]),
      },
      {
        path: transformPath(light, placement),
        paint: createGradient(top, y, [lightColor, lightColor, baseColor]),
      },
    ];
  });
}
