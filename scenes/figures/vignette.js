import { drawArea, drawLine, getYAtX, parseCurve, parsePoints } from "../geometry/index.js";
import { shadeShapes } from "../light/materials.js";
import { getPresetSkyState } from "../light/skyState.js";
import Canvas from "../painting/Canvas.js";
import { paintClouds } from "../sky/clouds.js";
import { createSkyView, paintSky } from "../sky/paintSky.js";
import { getPrecipitationSheets, paintPrecipitation } from "../sky/precipitation.js";
import { LAMP, PINES, ROCK } from "../sprites/index.js";
import {
  createDistantPeak,
  paintFlowers,
  paintGround,
  paintMist,
  paintMountains,
} from "../terrain/index.js";
import { MARKERS } from "./markers.js";
import { paintWalker } from "./walker.js";

export const VIGNETTE_SIZE = { width: 440, height: 120 };

const VIGNETTES = {
  grace: {
    lighting: "day",
    states: ["done", "done", "forgiven", "done", "today", "future"],
    pose: "striding",
  },
  freeze: {
    lighting: "day",
    weather: { symbolCode: "lightsnowshowers" },
    states: ["done", "done", "frozen", "today", "future", "future"],
    pose: "standing",
  },
  reset: {
    lighting: "dawn",
    states: ["missed", "today", "future", "future", "future", "future"],
    pose: "striding",
  },
  waiting: {
    lighting: "dusk",
    states: ["done", "done", "today", "waiting", "future", "future"],
    pose: "resting",
  },
};

function paintLandscape(canvas, trail) {
  const peaks = parsePoints("40,40 190,42 300,22 420,44").map(createDistantPeak);
  const silhouette = paintMountains(canvas, {
    peaks,
    snowlineY: 42,
    colors: ["#a8a0d0", "#a8a0d0"],
    depth: 0.45,
    facetCount: 2,
  });
  paintMist(canvas, { top: 50, bottom: 86, opacity: 0.7, clipPath: silhouette });
  canvas.addShape(drawArea(parseCurve("0,64 70,68 170,80 270,78 360,66 440,70"), 120), {
    color: "#4c9078",
    material: "ground",
    depth: 0.25,
  });
  paintGround(canvas, {
    crest: parseCurve("0,82 110,80 230,85 340,79 440,82"),
    colors: ["#c8d86c", "#58a05c"],
  });
  canvas.addShape(drawLine(trail), { color: "#f6e4ba", material: "trail", strokeWidth: 17 });
  paintFlowers(canvas, { centers: "60,116 230,117 330,113 160,87", color: "#fffbea", size: 1.6 });
  canvas.addSprites(
    PINES,
    parsePoints("28,88,0.9 48,90,1.15 70,88,0.75 86,87,0.55 356,84,0.7 374,86,1 398,86,0.8"),
  );
  canvas.addSprite(ROCK, "300,117,0.7 310,118,0.4");
  canvas.addSprite(LAMP, "338,88,1.2");
}

/** The shaded shapes of the small picture for a miss policy, or for "waiting". */
export function paintVignette(policy) {
  const { lighting, weather, states, pose } = VIGNETTES[policy];
  const skyState = getPresetSkyState(lighting, weather);
  const { palette, shadeDirection } = skyState;
  const view = createSkyView({ ...VIGNETTE_SIZE, horizonY: 64 });
  const layer = { height: VIGNETTE_SIZE.height, depth: 0, seed: 3, trail: [] };
  const canvas = new Canvas({ layer, foreshortening: 1, shadeDirection });
  const trail = parseCurve("-10,105 110,103 230,101 340,98 450,99");
  const getPlacement = (index, scale) => [
    115 + index * 42,
    getYAtX(trail, 115 + index * 42),
    scale,
  ];

  paintLandscape(canvas, trail);
  canvas.addSprites(
    states.map((state) => MARKERS[state]),
    states.map((_, index) => getPlacement(index, 1.4)),
  );
  canvas.addSprites([paintWalker(pose)], [getPlacement(states.indexOf("today"), 1.55)]);
  return [
    ...paintSky(skyState, view),
    ...paintClouds(skyState, view),
    ...shadeShapes(canvas.shapes, palette),
    ...getPrecipitationSheets(palette.conditions).flatMap((sheet) =>
      paintPrecipitation({ ...sheet, ...VIGNETTE_SIZE }),
    ),
  ];
}
