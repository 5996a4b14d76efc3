import { getConditions } from "../../rules/sky/conditions";
import { formatTemperature } from "../../rules/sky/temperature";
import { SYMBOL_KINDS } from "../../test/symbolKinds";

const CLEAR = { cover: 0, precipitation: null, intensity: null, hasFog: false, hasThunder: false };

test("each of the 41 kinds of symbol has its own conditions", () => {
  const looks = SYMBOL_KINDS.map((symbolCode) =>
    JSON.stringify(getConditions({ symbolCode, cloudPct: 50 })),
  );
  expect(new Set(looks).size).toBe(41);
});

test.each(["day", "night", "polartwilight"])("the suffix _%s changes nothing", (suffix) => {
  for (const kind of SYMBOL_KINDS) {
    expect(getConditions({ symbolCode: `${kind}_${suffix}` })).toEqual(
      getConditions({ symbolCode: kind }),
    );
  }
});

test.each([
  [
    "lightssleetshowersandthunder_day",
    { precipitation: "sleet", intensity: "light", hasThunder: true },
  ],
  ["lightsnow", { precipitation: "snow", intensity: "light", hasThunder: false }],
  ["heavyrain", { precipitation: "rain", intensity: "heavy", cover: 1 }],
  ["fog", { precipitation: null, hasFog: true }],
])("%s is read as %j", (symbolCode, expected) => {
  expect(getConditions({ symbolCode, cloudPct: 0 })).toMatchObject(expected);
});

test.each([
  [82, 0.8],
  [140, 1],
  [-5, 0],
  [null, 0],
])("an unknown symbol with cloudPct %s gives cover %d", (cloudPct, cover) => {
  expect(getConditions({ symbolCode: "sandstorm", cloudPct })).toEqual({ ...CLEAR, cover });
});

test("no forecast gives a clear sky", () => {
  expect(getConditions(null)).toEqual(CLEAR);
});

test.each([
  [14.4, "celsius", "14°"],
  [14, "fahrenheit", "57°"],
  [-0.3, "celsius", "0°"],
  [-40, "fahrenheit", "-40°"],
])("%d °C in %s reads %s", (tempC, unit, expected) => {
  expect(formatTemperature(tempC, unit)).toBe(expected);
});
