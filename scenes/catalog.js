// Names only. This module loads at start-up, so it must not import any geometry.
import boroughs from "./boroughs/metadata.js";
import coast from "./coast/metadata.js";
import summit from "./summit/metadata.js";

const METADATA = { summit, boroughs, coast };

export const SCENE_IDS = Object.keys(METADATA);

/** Returns `sceneId` if this release has that scene, else "summit". */
export function resolveSceneId(sceneId) {
  return SCENE_IDS.includes(sceneId) ? sceneId : "summit";
}

export function getSceneName(sceneId) {
  return METADATA[resolveSceneId(sceneId)].name;
}

export function getSceneDescription(sceneId) {
  return METADATA[resolveSceneId(sceneId)].description;
}

/**
 * Each landmark is { name, dayIndex, labelPoint }, in trail order from Day 1 to Day 75.
 * `labelPoint` is the centre of its label on the map, in the coordinates of its step's layer.
 */
export function getLandmarks(sceneId) {
  return METADATA[resolveSceneId(sceneId)].landmarks;
}

/** The last landmark at or before `dayIndex`. */
export function getLandmarkAt(sceneId, dayIndex) {
  return getLandmarks(sceneId).findLast((landmark) => landmark.dayIndex <= dayIndex);
}

/** The first landmark after `dayIndex`, or null on Day 75. */
export function getNextLandmark(sceneId, dayIndex) {
  return getLandmarks(sceneId).find((landmark) => landmark.dayIndex > dayIndex) ?? null;
}
