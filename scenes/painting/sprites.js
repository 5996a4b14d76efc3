// A sprite is an array of parts, drawn in order around an origin at its base. A part is a shape
// { path, color, material?, opacity?, strokeWidth? }, lit from the left. With `followsSun` it is
// mirrored when the sun is on the right.
import { transformPath } from "../geometry/index.js";

// A radial gradient spans its shape's bounding box, so these shapes cannot be merged.
const RADIAL_MATERIALS = ["glow", "beacon"];

/**
 * Turns `instances`, each { sprite, x, y, scaleX, scaleY, slope? }, into shapes. Parts with the
 * same index and style merge into one path, so a row of trees costs as many shapes as one tree.
 */
export function mergeInstances(instances, shadeDirection = 1) {
  const shapesByPartIndex = [];
  instances.forEach(({ sprite, ...placement }, instanceIndex) => {
    const sunlitPlacement = { ...placement, scaleX: Math.abs(placement.scaleX) * shadeDirection };
    sprite.forEach((part, partIndex) => {
      const shapes = (shapesByPartIndex[partIndex] ??= new Map());
      const key = RADIAL_MATERIALS.includes(part.material)
        ? instanceIndex
        : `${part.color} ${part.material} ${part.opacity} ${part.strokeWidth}`;
      if (!shapes.has(key)) {
        const { color, material, opacity, strokeWidth } = part;
        const scaledWidth = strokeWidth && strokeWidth * placement.scaleY;
        shapes.set(key, { path: "", color, material, opacity, strokeWidth: scaledWidth });
      }
      shapes.get(key).path += transformPath(
        part.path,
        part.followsSun ? sunlitPlacement : placement,
      );
    });
  });
  return shapesByPartIndex.flatMap((shapes) => [...shapes.values()]);
}

/** An instance of `sprite` at [x, y, scale]. A negative scale mirrors it. */
export function createInstance(sprite, [x, y, scale = 1]) {
  return { sprite, x, y, scaleX: scale, scaleY: Math.abs(scale) };
}
