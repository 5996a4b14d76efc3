import * as SunCalc from "suncalc";

export const LAMPS_ON_ELEVATION = -6;

// suncalc adds this constant refraction, in degrees, to every altitude below the horizon.
const HORIZON_REFRACTION = 0.484;

/** Twilight is defined on geometric elevation, and refraction applies only to a visible body. */
function removeTwilightRefraction(altitude) {
  return altitude < 0 ? altitude - HORIZON_REFRACTION : altitude;
}

/**
 * The sun and moon at the Date `at`, seen from `lat`, `lon`. Angles are in degrees and azimuth runs
 * clockwise from north. `moon.limbAngle` is the direction of the lit side, clockwise from up.
 */
export function skyAt({ at, lat, lon }) {
  const sun = SunCalc.getPosition(at, lat, lon);
  const moon = SunCalc.getMoonPosition(at, lat, lon);
  const { fraction, angle } = SunCalc.getMoonIllumination(at);
  const sunElevation = removeTwilightRefraction(sun.altitude);
  return {
    sun: { elevation: sunElevation, azimuth: sun.azimuth },
    moon: {
      elevation: removeTwilightRefraction(moon.altitude),
      azimuth: moon.azimuth,
      fraction,
      limbAngle: (moon.parallacticAngle - angle + 360) % 360,
    },
    lampsOn: sunElevation <= LAMPS_ON_ELEVATION,
  };
}
