import boroughs from "./boroughs/index.js";
import { resolveSceneId, SCENE_IDS } from "./catalog.js";
import coast from "./coast/index.js";
import { createScene } from "./layout/createScene.js";
import { createCache } from "./painting/cache.js";
import summit from "./summit/index.js";

const DEFINITIONS = { summit, boroughs, coast };
const getCachedScene = createCache(SCENE_IDS.length);

/** The layers and steps of a scene. Nothing is computed for a scene until it is requested. */
export function getScene(sceneId) {
  const id = resolveSceneId(sceneId);
  return getCachedScene(id, () => createScene({ id, ...DEFINITIONS[id] }));
}
