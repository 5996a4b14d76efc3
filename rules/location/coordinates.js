// A forecast is reused within about 50 km of the position that it was fetched for.
const NEARBY_DEGREES = 0.5;

/** Rounds to two decimals, about one kilometre. No finer position is stored or sent. */
export function roundCoordinates({ lat, lon }) {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

export function isNearby(first, second) {
  return (
    Math.abs(first.lat - second.lat) < NEARBY_DEGREES &&
    Math.abs(first.lon - second.lon) < NEARBY_DEGREES
  );
}
