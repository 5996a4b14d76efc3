import { formatPoint } from "./paths.js";

const parsedPaths = new Map();

function parsePath(path) {
  if (/[^MLQCZ\d\s.-]/.test(path)) {
    throw new RangeError(`path must use only the commands M, L, Q, C and Z: ${path}`);
  }
  return (path.match(/[A-Z][^A-Z]*/g) ?? []).map((segment) => ({
    command: segment[0],
    values: (segment.match(/-?[\d.]+/g) ?? []).map(Number),
  }));
}

/** Scales `path`, adds `slope` units of y for each unit of x, and moves its origin to (x, y). */
export function transformPath(path, { x, y, scaleX, scaleY, slope = 0 }) {
  if (!parsedPaths.has(path)) parsedPaths.set(path, parsePath(path));
  let result = "";
  for (const { command, values } of parsedPaths.get(path)) {
    result += command;
    for (let index = 0; index < values.length; index += 2) {
      const offsetX = values[index] * scaleX;
      result += `${formatPoint(x + offsetX, y + values[index + 1] * scaleY + offsetX * slope)} `;
    }
  }
  return result;
}
