// Colours are "#rrggbb" strings.
import { clamp, lerp } from "../geometry/numbers.js";

function parseColor(color) {
  const value = parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

function formatColor(channels) {
  const [red, green, blue] = channels.map((channel) => Math.round(clamp(channel, 0, 255)));
  return `#${((red << 16) | (green << 8) | blue).toString(16).padStart(6, "0")}`;
}

export function mixColors(start, end, fraction) {
  const endChannels = parseColor(end);
  return formatColor(
    parseColor(start).map((value, index) => lerp(value, endChannels[index], fraction)),
  );
}

export function multiplyColors(color, filter) {
  const filterChannels = parseColor(filter);
  return formatColor(
    parseColor(color).map((value, index) => (value * filterChannels[index]) / 255),
  );
}

/** The colour at `position`, from 0 to 1, along evenly spaced `colors`. */
export function sampleRamp(colors, position) {
  const scaledPosition = clamp(position, 0, 0.999) * (colors.length - 1);
  const index = Math.floor(scaledPosition);
  return mixColors(colors[index], colors[index + 1], scaledPosition - index);
}

/** Perceived brightness from 0 to 1. */
export function getLuma(color) {
  const [red, green, blue] = parseColor(color);
  return (0.3 * red + 0.59 * green + 0.11 * blue) / 255;
}

export function desaturateColor(color, amount) {
  return mixColors(color, mixColors("#000000", "#ffffff", getLuma(color)), amount);
}

function getRelativeLuminance(color) {
  const [red, green, blue] = parseColor(color).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio, from 1 to 21. */
export function getContrastRatio(first, second) {
  const luminances = [first, second].map((color) => getRelativeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}
