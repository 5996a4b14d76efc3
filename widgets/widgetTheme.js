import { darkColors, layout, lightColors, radii, spacing } from "../src/design";

const COLOR_TOKENS = [
  "page",
  "card",
  "control",
  "outline",
  "text",
  "textMuted",
  "sage",
  "sageSoft",
  "onSage",
  "amber",
  "amberText",
];

function pickColors(colors) {
  return Object.fromEntries(COLOR_TOKENS.map((token) => [token, colors[token]]));
}

/** The tokens that the widgets use. The iOS layout cannot import, so it receives them as props. */
export const WIDGET_THEME = {
  light: pickColors(lightColors),
  dark: pickColors(darkColors),
  spacing,
  cellRadius: radii.md,
  touchTarget: layout.touchTarget,
  checkSize: layout.iconSize,
  fontSizes: { banner: 32, title: 18, body: 15, label: 12, caption: 11 },
  // The app's mark, from top to bottom: the light and three stones.
  cairn: [
    { width: 10, height: 10, color: darkColors.amber },
    { width: 15, height: 7, color: darkColors.sage },
    { width: 23, height: 8, color: "#70907D" },
    { width: 31, height: 9, color: lightColors.sage },
  ],
};
