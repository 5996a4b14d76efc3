import { getConditions } from "../../rules/sky/conditions.js";
import { getNeutralSky } from "../../rules/sky/neutralSky.js";
import { skyAt } from "../../rules/sky/skyAt.js";
import { clamp } from "../geometry/numbers.js";
import { createCache } from "../painting/cache.js";
import { createPalette } from "./palette.js";

const HIDDEN_MOON = { elevation: -30, azimuth: 0, fraction: 0, limbAngle: 0 };
const PRESET_WEATHER = { symbolCode: "fair", cloudPct: 20 };
const LIGHTING_PRESETS = {
  dawn: { sun: { elevation: 0, azimuth: 125 }, moon: HIDDEN_MOON, lampsOn: false },
  day: { sun: { elevation: 34, azimuth: 140 }, moon: HIDDEN_MOON, lampsOn: false },
  golden: { sun: { elevation: 7, azimuth: 135 }, moon: HIDDEN_MOON, lampsOn: false },
  dusk: {
    sun: { elevation: -6, azimuth: 110 },
    moon: { elevation: 24, azimuth: 140, fraction: 0.22, limbAngle: 235 },
    lampsOn: true,
  },
  night: {
    sun: { elevation: -30, azimuth: 20 },
    moon: { elevation: 36, azimuth: 142, fraction: 1, limbAngle: 90 },
    lampsOn: true,
  },
};

const getCachedPalette = createCache(16);

/** Rounds `elevation` to the smallest step that changes the colours visibly. */
function quantizeElevation(elevation) {
  const step = elevation > 18 ? 8 : 0.5;
  return Math.round(clamp(elevation, -18, 48) / step) * step;
}

/** Adds `position`: -1 is the left edge and 1 the right edge, for a viewer facing the equator. */
function addPosition(body, latitude) {
  const facingAzimuth = latitude < 0 ? 0 : 180;
  return { ...body, position: Math.sin(((body.azimuth - facingAzimuth) * Math.PI) / 180) };
}

function createSkyState({ sun, moon, lampsOn }, weather, latitude = 0) {
  const light = {
    elevation: quantizeElevation(sun.elevation),
    lampsOn,
    conditions: getConditions(weather),
  };
  const positionedSun = addPosition(sun, latitude);
  return {
    sun: positionedSun,
    moon: addPosition(moon, latitude),
    shadeDirection: positionedSun.position > 0 ? -1 : 1,
    palette: getCachedPalette(JSON.stringify(light), () => createPalette(light)),
  };
}

/**
 * Returns { sun, moon, shadeDirection, palette } for a `sky` prop. `shadeDirection` is 1 when
 * shade falls to the right. `palette` keeps its identity until the light changes visibly.
 */
export function getLiveSkyState({ at, location, weather }) {
  const date = new Date(at);
  const bodies = location ? skyAt({ ...location, at: date }) : getNeutralSky(date);
  return createSkyState(bodies, weather, location?.lat);
}

/** The sky state for `lighting`: "dawn", "day", "golden", "dusk" or "night". */
export function getPresetSkyState(lighting, weather = PRESET_WEATHER) {
  return createSkyState(LIGHTING_PRESETS[lighting], weather);
}
