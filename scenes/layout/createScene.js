import {
  createList,
  getDistance,
  inverseLerp,
  lerp,
  lerpPoint,
  offsetPoints,
  parsePoints,
  smoothPoints,
} from "../geometry/index.js";

const SAMPLES_PER_SEGMENT = 8;
const OVERLAP_SAMPLE_COUNT = 10;
const NEAR_SCALE = 1.15;
const FAR_SCALE = 0.7;

/** Spaces `stepCount` steps along `samples`, closer together as the perspective scale falls. */
function spaceSteps(samples, { stepCount, stepRange }) {
  const distances = [0];
  samples.slice(1).forEach((sample, index) => {
    distances.push(distances[index] + getDistance(sample, samples[index]) / sample[2]);
  });
  const [start, end] = stepRange ?? [0.6 / stepCount, 1 - 0.4 / stepCount];
  return createList(stepCount, (stepIndex) => {
    const distance = lerp(start, end, stepIndex / (stepCount - 1)) * distances.at(-1);
    const index = Math.min(
      distances.findLastIndex((value) => value <= distance),
      samples.length - 2,
    );
    const [before, after] = [samples[index], samples[index + 1]];
    const [x, y] = lerpPoint(
      before,
      after,
      inverseLerp(distances[index], distances[index + 1], distance),
    );
    const direction = after[0] >= before[0] ? 1 : -1;
    const length = direction * getDistance(before, after);
    const normal = [(before[1] - after[1]) / length, (after[0] - before[0]) / length];
    return { x, y, scale: before[2], direction, normal };
  });
}

/**
 * Joins a scene's `layers`, listed near to far, with one spline through all their `waypoints`.
 * Each layer gains its `trail`, as [x, y, scale] samples, and the scene gains its `steps`.
 */
export function createScene({ id, layers, backdrop, ...properties }) {
  const tops = layers.map((_, index) =>
    layers.slice(index + 1).reduce((sum, { height }) => sum + height, 0),
  );
  const totalHeight = tops[0] + layers[0].height;
  const waypoints = layers.map((layer, index) =>
    offsetPoints(parsePoints(layer.waypoints), 0, tops[index]),
  );
  const spline = smoothPoints(waypoints.flat(), SAMPLES_PER_SEGMENT);
  const getEntryIndex = (layerIndex) =>
    (waypoints.slice(0, layerIndex).flat().length - 1) * SAMPLES_PER_SEGMENT;

  function getSamples(layerIndex, overlapCount) {
    return spline
      .slice(
        Math.max(0, getEntryIndex(layerIndex) - overlapCount),
        getEntryIndex(layerIndex + 1) + overlapCount + 1,
      )
      .map(([x, y]) => [x, y - tops[layerIndex], lerp(FAR_SCALE, NEAR_SCALE, y / totalHeight)]);
  }

  return {
    ...properties,
    id,
    backdrop: { ...backdrop, id: `${id}-backdrop`, trail: [] },
    layers: layers.map((layer, index) => ({
      ...layer,
      id: `${id}-${index}`,
      trail: getSamples(index, OVERLAP_SAMPLE_COUNT),
    })),
    steps: layers.flatMap((layer, layerIndex) =>
      spaceSteps(getSamples(layerIndex, 0), layer).map((step) => ({ ...step, layerIndex })),
    ),
  };
}
