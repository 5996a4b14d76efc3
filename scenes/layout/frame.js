import { getDistance, getYAtX, parsePoints } from "../geometry/index.js";
import { getSpriteScale } from "../painting/Canvas.js";

export const WORLD_WIDTH = 390;

// How far, in world units, a layer's drawing may extend above its crest and below its height.
const TOP_OVERHANG = 64;
const BEACON_OVERHANG = 170;
const BOTTOM_OVERHANG = 44;

const MIN_WALKER_SCALE = 0.8;
const MAX_TAP_DISTANCE = 72;

/** Converts a point from a layer's coordinates to those of its `placement`. */
export function projectPoint(placement, [x, y]) {
  const { scale, foreshortening } = placement;
  return [placement.x + x * scale, placement.y + y * foreshortening * scale];
}

/** The position of the light at the end of the trail, which stands on the last layer. */
export function projectBeacon(scene, placements) {
  const placement = placements.at(-1);
  const [x, y] = projectPoint(placement, scene.beacon.base);
  return [x, y - scene.beacon.height * getSpriteScale(placement.foreshortening) * placement.scale];
}

/**
 * Converts `stack` to pixels. (`left`, `top`) is the world point at the view's origin, and `zoom`
 * is in pixels per world unit.
 */
export function projectStack(scene, stack, { width, height, zoom, left, top }) {
  const placements = stack.map((placement) => ({
    ...placement,
    x: (placement.x - left) * zoom,
    y: (placement.y - top) * zoom,
    scale: placement.scale * zoom,
  }));
  const farPlacement = placements.at(-1);
  return {
    scene,
    width,
    height,
    zoom,
    placements,
    horizonY: projectPoint(farPlacement, [0, scene.horizonY])[1],
    beacon: projectBeacon(scene, placements),
    skyline: parsePoints(scene.skyline).map((point) => projectPoint(farPlacement, point)),
  };
}

/** Adds the `steps` and the `visiblePlacements`, far to near, to a `view` from `projectStack`. */
export function createFrame(view, { lastMarkedDayIndex = Infinity, figureScale = 1 } = {}) {
  const { scene, placements, height, zoom } = view;

  function addExtent(placement, index) {
    const overhang = index >= placements.length - 1 ? BEACON_OVERHANG : TOP_OVERHANG;
    const [, baseY] = projectPoint(placement, [0, placement.layer.height]);
    return {
      ...placement,
      top: Math.max(0, Math.floor(placement.y - overhang * placement.scale)),
      bottom: Math.min(height, Math.ceil(baseY + BOTTOM_OVERHANG * zoom)),
    };
  }

  function projectStep(step, index) {
    const placement = placements[step.layerIndex];
    const [x, y] = projectPoint(placement, [step.x, step.y]);
    return {
      ...step,
      x,
      y,
      scale:
        step.scale *
        placement.scale *
        Math.min(1, getSpriteScale(placement.foreshortening) * figureScale),
      walkerScale: Math.max(step.scale, MIN_WALKER_SCALE) * zoom * figureScale,
      hasMarker: index < lastMarkedDayIndex,
    };
  }

  return {
    ...view,
    steps: scene.steps.map(projectStep),
    visiblePlacements: [...placements, { ...placements.at(-1), layer: scene.backdrop }]
      .map(addExtent)
      .filter((placement) => placement.bottom > placement.top)
      .reverse(),
  };
}

/** The day number of the step nearest to `point`, or null if none is within reach of a tap. */
export function findNearestDayIndex({ steps }, point) {
  const distances = steps.map(({ x, y }) => getDistance([x, y], point));
  const minDistance = Math.min(...distances);
  return minDistance <= MAX_TAP_DISTANCE ? distances.indexOf(minDistance) + 1 : null;
}

/** Whether land rises into the box from the frame's top left corner to (`right`, `bottom`). */
export function isOverTerrain({ skyline }, { right, bottom }) {
  return (
    getYAtX(skyline, right) < bottom || skyline.some(([x, y]) => x >= 0 && x <= right && y < bottom)
  );
}
