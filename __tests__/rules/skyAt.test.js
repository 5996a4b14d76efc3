import * as Astronomy from "astronomy-engine";
import * as fc from "fast-check";
import { skyAt } from "../../rules";
import { getNeutralSky } from "../../rules/sky/neutralSky";

const MINUTE_MS = 60_000;

const inputArbitrary = fc.record({
  at: fc.noBias(
    fc.date({ min: new Date("2020-01-01"), max: new Date("2045-01-01"), noInvalidDate: true }),
  ),
  lat: fc.integer({ min: -650, max: 650 }).map((tenths) => tenths / 10),
  lon: fc.integer({ min: -1800, max: 1800 }).map((tenths) => tenths / 10),
});

function getEphemerisPosition(body, { at, lat, lon }) {
  const observer = new Astronomy.Observer(lat, lon, 0);
  const { ra, dec } = Astronomy.Equator(body, at, observer, true, true);
  const { altitude, azimuth } = Astronomy.Horizon(at, observer, ra, dec, "normal");
  return { elevation: altitude, azimuth };
}

function getSeparation(first, second) {
  const vectors = [first, second].map(({ elevation, azimuth }) =>
    Astronomy.VectorFromSphere(new Astronomy.Spherical(elevation, azimuth, 1), 0),
  );
  return Astronomy.AngleBetween(...vectors);
}

test.each([
  ["sun", "Sun"],
  ["moon", "Moon"],
])("the %s is within 1° of an independent ephemeris", (key, body) => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      expect(getSeparation(skyAt(input)[key], getEphemerisPosition(body, input))).toBeLessThan(1);
    }),
  );
});

test("the moon's lit fraction is within 0.005 of the ephemeris", () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const expected = Astronomy.Illumination("Moon", input.at).phase_fraction;
      expect(skyAt(input).moon.fraction).toBeCloseTo(expected, 2);
    }),
  );
});

test.each([
  { event: "on at dusk", direction: -1, expected: [false, true] },
  { event: "off at dawn", direction: 1, expected: [true, false] },
])("lamps turn $event within 2 minutes of the ephemeris", ({ direction, expected }) => {
  fc.assert(
    fc.property(inputArbitrary, ({ at, lat, lon }) => {
      const observer = new Astronomy.Observer(lat, lon, 0);
      const crossing = Astronomy.SearchAltitude("Sun", observer, direction, at, 1, -6);
      fc.pre(crossing !== null);
      const lampStates = [-2, 2].map(
        (minutes) =>
          skyAt({ at: new Date(crossing.date.getTime() + minutes * MINUTE_MS), lat, lon }).lampsOn,
      );
      expect(lampStates).toEqual(expected);
    }),
  );
});

test.each([
  ["2027-06-21T22:45Z", 3, false],
  ["2027-12-21T10:42Z", -3, false],
  ["2027-12-21T14:00Z", -9, true],
])("in Tromsø at %s the sun is near %d° and lampsOn is %s", (time, elevation, lampsOn) => {
  const sky = skyAt({ at: new Date(time), lat: 69.65, lon: 18.96 });
  expect(Math.abs(sky.sun.elevation - elevation)).toBeLessThan(1);
  expect(sky.lampsOn).toBe(lampsOn);
});

test.each([
  {
    city: "Sydney",
    time: "2027-01-13T10:00Z",
    lat: -33.87,
    lon: 151.21,
    fraction: 0.26,
    side: "left",
  },
  {
    city: "London",
    time: "2027-01-13T18:00Z",
    lat: 51.51,
    lon: -0.13,
    fraction: 0.29,
    side: "right",
  },
])("a waxing crescent over $city is lit on the $side", ({ time, lat, lon, fraction, side }) => {
  const { moon } = skyAt({ at: new Date(time), lat, lon });
  expect(moon.fraction).toBeCloseTo(fraction, 2);
  expect(moon.limbAngle < 180 ? "right" : "left").toBe(side);
});

test.each([
  ["03:00", true],
  ["07:00", false],
  ["19:00", false],
  ["21:00", true],
])("at %s local time the neutral sky has lampsOn %s", (time, expected) => {
  expect(getNeutralSky(new Date(`2027-01-13T${time}`)).lampsOn).toBe(expected);
});

test("the neutral sky has the true moon phase", () => {
  expect(getNeutralSky(new Date("2027-01-13T18:00Z")).moon.fraction).toBeCloseTo(0.29, 2);
});
