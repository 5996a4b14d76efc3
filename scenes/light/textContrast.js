import { getContrastRatio, mixColors } from "./color.js";

export const LIGHT_TEXT_COLOR = "#ffffff";
const DARK_TEXT_COLOR = "#0a1230";

// WCAG asks for 4.5. The margin covers glows and precipitation that pass under the text.
const TARGET_CONTRAST = 5.6;

// A mid-tone sky keeps more of its colour when it is darkened than when it is lightened.
const LIGHT_TEXT_BIAS = 1.4;

/** The text colour that suits all of `backgrounds` best. */
export function chooseTextColor(backgrounds) {
  const [lightContrast, darkContrast] = [LIGHT_TEXT_COLOR, DARK_TEXT_COLOR].map((textColor) =>
    Math.min(...backgrounds.map((background) => getContrastRatio(textColor, background))),
  );
  return lightContrast * LIGHT_TEXT_BIAS >= darkContrast ? LIGHT_TEXT_COLOR : DARK_TEXT_COLOR;
}

/** Darkens or lightens `background` just enough for `textColor` to be read on it. */
export function ensureContrast(background, textColor) {
  const limitColor = textColor === LIGHT_TEXT_COLOR ? DARK_TEXT_COLOR : LIGHT_TEXT_COLOR;
  let result = background;
  while (getContrastRatio(result, textColor) < TARGET_CONTRAST) {
    result = mixColors(result, limitColor, 0.04);
  }
  return result;
}
