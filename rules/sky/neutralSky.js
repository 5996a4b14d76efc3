import * as SunCalc from "suncalc";
import { LAMPS_ON_ELEVATION } from "./skyAt.js";

// These give a sunrise near 06:15, a sunset near 19:45 and a highest elevation of 50 degrees.
const SOLAR_NOON_HOUR = 13;
const MEAN_ELEVATION = 8;
const ELEVATION_AMPLITUDE = 42;

function getPosition(hourAngle) {
  return {
    elevation: MEAN_ELEVATION + ELEVATION_AMPLITUDE * Math.cos((hourAngle * Math.PI) / 180),
    azimuth: (hourAngle + 540) % 360,
  };
}

/**
 * The result of `skyAt` for an unknown location. The sun follows the local time of the Date `at`,
 * and the moon stands opposite it with its true phase.
 */
export function getNeutralSky(at) {
  const hourAngle = (at.getHours() + at.getMinutes() / 60 - SOLAR_NOON_HOUR) * 15;
  const sun = getPosition(hourAngle);
  const { fraction, waxing } = SunCalc.getMoonIllumination(at);
  return {
    sun,
    moon: { ...getPosition(hourAngle + 180), fraction, limbAngle: waxing ? 90 : 270 },
    lampsOn: sun.elevation <= LAMPS_ON_ELEVATION,
  };
}
