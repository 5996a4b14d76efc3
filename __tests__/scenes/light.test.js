import { getConditions } from "../../rules/sky/conditions";
import { createList } from "../../scenes/geometry";
import { getContrastRatio, getLuma } from "../../scenes/light/color";
import { applyLight } from "../../scenes/light/materials";
import { createPalette } from "../../scenes/light/palette";
import { getLiveSkyState } from "../../scenes/light/skyState";
import { paintMoon } from "../../scenes/sky/bodies";
import { createSkyView } from "../../scenes/sky/paintSky";
import { SYMBOL_KINDS } from "../../test/symbolKinds";

const LONDON = { lat: 51.51, lon: -0.13 };
const SYDNEY = { lat: -33.87, lon: 151.21 };
const ELEVATIONS = createList(141, (index) => index / 2 - 20);
const SKY_VIEW = createSkyView({ width: 390, height: 372, horizonY: 200 });

function getPalette(elevation, symbolCode) {
  return createPalette({ elevation, lampsOn: false, conditions: getConditions({ symbolCode }) });
}

function getSkyState(time, location) {
  return getLiveSkyState({ at: Date.parse(time), location, weather: null });
}

test.each([
  ["#000000", 21],
  ["#767676", 4.54],
])("%s on white has a contrast of %d", (color, expected) => {
  expect(getContrastRatio(color, "#ffffff")).toBeCloseTo(expected, 2);
});

test("the heading has a contrast of 4.5 at every elevation and in every weather", () => {
  const contrasts = SYMBOL_KINDS.flatMap((symbolCode) =>
    ELEVATIONS.flatMap((elevation) => {
      const { sky, textColor } = getPalette(elevation, symbolCode);
      return sky.slice(0, 2).map((color) => getContrastRatio(color, textColor));
    }),
  );
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});

test("half a degree of elevation changes the land's brightness by less than 4%", () => {
  const lumas = ELEVATIONS.map((elevation) =>
    getLuma(applyLight("#9cc864", getPalette(elevation))),
  );
  const changes = lumas.slice(1).map((luma, index) => Math.abs(luma - lumas[index]));
  expect(Math.max(...changes)).toBeLessThan(0.04);
});

test("the palette keeps its identity while the light does not change", () => {
  expect(getSkyState("2027-06-21T11:00Z", LONDON).palette).toBe(
    getSkyState("2027-06-21T11:30Z", LONDON).palette,
  );
});

test.each([
  { side: "left", time: "2027-03-21T08:00Z", location: LONDON },
  { side: "right", time: "2027-03-20T22:00Z", location: SYDNEY },
])("the morning sun at latitude $location.lat is on the $side", ({ side, time, location }) => {
  expect(getSkyState(time, location).sun.position < 0 ? "left" : "right").toBe(side);
});

test.each([
  { side: "left", time: "2027-01-13T10:00Z", location: SYDNEY },
  { side: "right", time: "2027-01-13T18:00Z", location: LONDON },
])(
  "the crescent at latitude $location.lat is drawn lit on the $side",
  ({ side, time, location }) => {
    const [{ transform }] = paintMoon(getSkyState(time, location), SKY_VIEW);
    const rotation = Number(/rotate\((.+)\)/.exec(transform)[1]);
    expect(Math.cos((rotation * Math.PI) / 180) > 0 ? "right" : "left").toBe(side);
  },
);

test("a moon below the horizon is not drawn", () => {
  expect(paintMoon(getSkyState("2027-01-13T03:00Z", LONDON), SKY_VIEW)).toEqual([]);
});
