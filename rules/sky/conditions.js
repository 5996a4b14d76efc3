// Cloud cover ranges, from 0 to 1, that agree with each kind of forecast symbol.
const DRY_COVER_RANGES = new Map([
  ["clearsky", [0, 0.1]],
  ["fair", [0.2, 0.4]],
  ["partlycloudy", [0.4, 0.6]],
  ["cloudy", [0.9, 1]],
  ["fog", [0.8, 0.8]],
]);
const SHOWER_COVER_RANGE = [0.6, 0.7];
const STEADY_COVER_RANGE = [1, 1];
const UNKNOWN_COVER_RANGE = [0, 1];

// "lights" is the forecast source's own spelling in two of its thunder codes.
const PRECIPITATION_PATTERN = /^(?:(light)s?|(heavy))?(rain|sleet|snow)(showers)?(andthunder)?$/;

function getCover(cloudPct, [minimum, maximum]) {
  const cover = Number.isFinite(cloudPct) ? Math.round(cloudPct / 10) / 10 : 0;
  return Math.min(maximum, Math.max(minimum, cover));
}

/**
 * Turns a forecast `{ symbolCode, cloudPct }` into what is drawn. `cover` runs from 0 to 1 in
 * tenths. An unknown `symbolCode` gives cloud cover alone, and a null `weather` a clear sky.
 */
export function getConditions(weather) {
  const [kind] = (weather?.symbolCode ?? "").split("_");
  const [, light, heavy, precipitation, showers, thunder] = PRECIPITATION_PATTERN.exec(kind) ?? [];
  const wetRange = showers ? SHOWER_COVER_RANGE : STEADY_COVER_RANGE;
  const dryRange = DRY_COVER_RANGES.get(kind) ?? UNKNOWN_COVER_RANGE;
  return {
    cover: getCover(weather?.cloudPct, precipitation ? wetRange : dryRange),
    precipitation: precipitation ?? null,
    intensity: precipitation ? (light ?? heavy ?? "moderate") : null,
    hasFog: kind === "fog",
    hasThunder: Boolean(thunder),
  };
}
