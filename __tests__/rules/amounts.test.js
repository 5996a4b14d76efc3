import * as fc from "fast-check";
import {
  formatProgress,
  isTargetReached,
  listIncrements,
  MAX_AMOUNT,
  parseAmount,
} from "../../rules/challenge/amounts";

test.each([
  ["read ten pages", 10, "pages", 6, "6 of 10 pages"],
  ["drink 3 litres", 3000, "ml", 250, "250 ml of 3 litres"],
  ["drink 2,5L", 2500, "ml", 1500, "1.5 of 2.5 litres"],
  ["drink 64oz", 1892, "ml", 473.12, "16 of 64 oz"],
  ["a gallon of water", 3785, "ml", 946.25, "0.25 of 1 gallon"],
  ["run 3 miles", 4.828, "km", 1.609344, "1 of 3 miles"],
  ["gym for an hour", 60, "min", 15, "15 min of 1 hour"],
  ["10k steps", 10000, "steps", 0, "0 of 10,000 steps"],
  ["one glass of milk", 1, "glasses", 0, "0 of 1 glass"],
])("progress for %j is in the spoken unit", (spokenText, target, unit, total, expected) => {
  expect(formatProgress(total, { spokenText, target, unit })).toBe(expected);
});

test.each([
  ["3,5", 3.5],
  [" 2.5 ", 2.5],
  ["10,000", 10000],
  ["10\u00a0000", 10000],
  ["0,250", 0.25],
  ["1½", 1.5],
  ["１２", 12],
])("parseAmount reads %j", (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each(["", "0", "-3", "ten", "1e3", "1/0", "7.500", "1,2,3", "99999999"])(
  "parseAmount rejects %j",
  (text) => {
    expect(parseAmount(text)).toBeNull();
  },
);

test("parseAmount returns null or a value in range for any string", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,/ -½e") }), (text) => {
      const value = parseAmount(text);
      expect(value === null || (value > 0 && value <= MAX_AMOUNT)).toBe(true);
    }),
  );
});

test("exact parts reach a target that was rounded up", () => {
  const mission = { spokenText: "80 oz", target: 2366, unit: "ml" };
  expect(isTargetReached(10 * listIncrements(mission)[0], mission)).toBe(true);
});

test("one step short does not reach the target", () => {
  expect(isTargetReached(9999, { target: 10000, unit: "steps" })).toBe(false);
});
