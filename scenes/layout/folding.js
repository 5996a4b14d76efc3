import { createList, lerp, parsePoints } from "../geometry/index.js";

const OPENNESS_STEP_COUNT = 40;

/**
 * Stacks the scene's layers upwards from y = 0. Those beyond `nearIndex` are folded: at `openness`
 * 0 they lie almost flat, and at 1 they are fully open. The last layer also shrinks, about the
 * point where the trail enters it, so the trail joins up at every `openness`.
 */
export function stackLayers(scene, { nearIndex = 0, nearForeshortening, openness }) {
  function getFold(index) {
    if (index <= nearIndex) return { foreshortening: nearForeshortening, scale: 1, x: 0 };
    if (index < scene.layers.length - 1) {
      const minForeshortening = 0.17 / (index - nearIndex) ** 0.6;
      return { foreshortening: lerp(minForeshortening, 1, openness), scale: 1, x: 0 };
    }
    const [entryX] = parsePoints(scene.layers[index - 1].waypoints).at(-1);
    const scale = lerp(0.34, 1, openness);
    return { foreshortening: lerp(0.8, 1, openness), scale, x: entryX * (1 - scale) };
  }

  let y = 0;
  return scene.layers.map((layer, index) => {
    const fold = getFold(index);
    y -= layer.height * fold.foreshortening * fold.scale;
    return { layer, ...fold, y };
  });
}

/** Tries `createCandidate` from 1 down to 0. Returns the first that fits, or else the last. */
export function findBestFit(createCandidate, isFitting) {
  const fractions = createList(OPENNESS_STEP_COUNT, (index) => 1 - index / OPENNESS_STEP_COUNT);
  return createCandidate(fractions.find((fraction) => isFitting(createCandidate(fraction))) ?? 0);
}
