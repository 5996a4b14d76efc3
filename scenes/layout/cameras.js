import { clamp, inverseLerp, lerp } from "../geometry/index.js";
import { findBestFit, stackLayers } from "./folding.js";
import {
  createFrame,
  isOverTerrain,
  projectBeacon,
  projectPoint,
  projectStack,
  WORLD_WIDTH,
} from "./frame.js";

// Pixels on Today: under the walker's feet, over the beacon, and from the heading down to the
// horizon and to the beacon on Day 75.
const WALKER_MARGINS = [36, 54];
const BEACON_MARGIN = 52;
const SKY_MARGIN = 44;
const ARRIVAL_MARGIN = 76;
const MIN_SKY_SHARE = 0.42;
const TODAY_FIGURE_SCALE = 1.25;

// Pixels on the map: from the heading down to the beacon, and under the start of the trail.
const MAP_BEACON_MARGIN = 36;
const MAP_BOTTOM_MARGIN = 14;
const MAP_FIGURE_SCALE = 1.1;

// World units.
const BEACON_CLEARANCE = 36;
const MAX_STILL_WIDTH = 540;
const WHOLE_TRAIL_HEIGHT = 660;
const PANORAMA_HEIGHT = 230;

/**
 * The crop for Today. It holds the steps of `dayIndex` and of the next day, so closing a day moves
 * only the walker. The land ahead is folded until it leaves sky around the heading's `textBox`.
 */
export function getTodayFrame(scene, { dayIndex, width, height, topInset, textBox }) {
  const steps = scene.steps.slice(dayIndex - 1, dayIndex + 1);
  const { layerIndex: nearIndex, x: walkerX, y: walkerY } = steps[0];
  const isOnLastLayer = nearIndex === scene.layers.length - 1;
  const climb = isOnLastLayer ? inverseLerp(scene.layers[nearIndex].height * 0.7, 0, walkerY) : 0;
  const zoom = (width / WORLD_WIDTH) * lerp(1, 1.25, climb);
  const viewWidth = width / zoom;
  const arrivalY = textBox.bottom + ARRIVAL_MARGIN + scene.beacon.height * zoom;

  function createView(fraction) {
    const nearFraction = Math.min(1, fraction * (isOnLastLayer ? 1 : 3));
    const nearForeshortening = lerp(0.5, isOnLastLayer ? 0.9 : 0.72, nearFraction);
    const lowestY = height - lerp(...WALKER_MARGINS, nearFraction);
    const feetY = lerp(lowestY, Math.min(lowestY, arrivalY), climb ** 2);
    const stack = stackLayers(scene, {
      nearIndex,
      nearForeshortening,
      openness: 0.6 * fraction ** 1.5,
    });
    const stepYs = steps.map((step) => projectPoint(stack[step.layerIndex], [step.x, step.y])[1]);
    const [beaconX] = projectBeacon(scene, stack);
    const left = clamp(
      Math.min(beaconX - viewWidth * 0.72, walkerX - 60),
      0,
      WORLD_WIDTH - viewWidth,
    );
    return projectStack(scene, stack, {
      width,
      height,
      zoom,
      left,
      top: Math.max(...stepYs) - feetY / zoom,
    });
  }

  const isFitting = (view) =>
    view.beacon[1] >= topInset + BEACON_MARGIN &&
    view.horizonY >= Math.max(textBox.bottom + SKY_MARGIN, height * MIN_SKY_SHARE) &&
    !isOverTerrain(view, textBox);

  const lastNearDayIndex = scene.steps.findLastIndex((step) => step.layerIndex === nearIndex) + 1;
  return createFrame(findBestFit(createView, isFitting), {
    lastMarkedDayIndex: Math.max(lastNearDayIndex, dayIndex + 1),
    figureScale: TODAY_FIGURE_SCALE,
  });
}

/** The whole trail, folded just enough for its beacon to clear the heading. */
export function getMapFrame(scene, { width, height, headingHeight }) {
  const zoom = width / WORLD_WIDTH;
  const landHeight = (height - MAP_BOTTOM_MARGIN - headingHeight - MAP_BEACON_MARGIN) / zoom;
  const view = { width, height, zoom, left: 0, top: (MAP_BOTTOM_MARGIN - height) / zoom };
  return createFrame(projectStack(scene, foldToHeight(scene, landHeight), view), {
    figureScale: MAP_FIGURE_SCALE,
  });
}

/** Stacks all layers so that the beacon is at most `landHeight` world units above the start. */
function foldToHeight(scene, landHeight) {
  return findBestFit(
    (fraction) =>
      stackLayers(scene, {
        nearForeshortening: lerp(0.34, 1, fraction),
        openness: lerp(0.1, 1, fraction),
      }),
    (stack) => -projectBeacon(scene, stack)[1] <= landHeight,
  );
}

/** A picture of any shape. If even the folded scene is too tall, its foreground is cropped. */
export function getStillFrame(scene, { width, height, hasTrail, topInset = 0 }) {
  const minHeight = hasTrail ? WHOLE_TRAIL_HEIGHT : PANORAMA_HEIGHT;
  const viewWidth = clamp((minHeight * width) / height, WORLD_WIDTH, MAX_STILL_WIDTH);
  const zoom = width / viewWidth;
  const viewHeight = height / zoom;
  const skyHeight = Math.max(viewHeight * 0.15, topInset / zoom + BEACON_CLEARANCE);
  const stack = foldToHeight(scene, viewHeight - skyHeight);
  const top = Math.min(-viewHeight, projectBeacon(scene, stack)[1] - skyHeight);
  return createFrame(
    projectStack(scene, stack, { width, height, zoom, left: (WORLD_WIDTH - viewWidth) / 2, top }),
  );
}
