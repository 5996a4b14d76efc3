import * as fc from "fast-check";
import { getSuggestedAmount, listSuggestions } from "../../rules/health/suggestions";
import { createDrink, createSession } from "../../test/healthSamples";

function listValues(samples, decidedSamples = []) {
  return listSuggestions({ samples, decidedSamples, date: "2027-01-12" }).map(({ value }) => value);
}

describe("sessions", () => {
  test.each([
    ["identical", ["07:00", "07:45"], [45]],
    ["contained", ["07:10", "07:30"], [45]],
    ["overlapping", ["07:30", "08:15"], [75]],
    ["consecutive", ["07:45", "08:15"], [45, 30]],
  ])("07:00 to 07:45 with a second, %s session", (_, times, expectedValues) => {
    expect(listValues([createSession("07:00", "07:45"), createSession(...times)])).toEqual(
      expectedValues,
    );
  });

  test("pauses are not counted", () => {
    expect(listValues([createSession("07:00", "08:00", { value: 42 })])).toEqual([42]);
  });

  test("a second recording that arrives after the decision is not offered", () => {
    expect(
      listValues([createSession("06:58", "07:49")], [createSession("07:00", "07:45")]),
    ).toEqual([]);
  });

  test("a mostly new session is offered without its decided minutes", () => {
    expect(
      listValues([createSession("07:30", "08:30")], [createSession("07:00", "07:45")]),
    ).toEqual([45]);
  });

  test("a mindful session does not merge with a workout", () => {
    const samples = [
      createSession("07:00", "07:45"),
      createSession("07:35", "07:45", { type: "mindful" }),
    ];
    expect(listValues(samples)).toEqual([45, 10]);
  });

  test("a session over midnight belongs to the date on which it ends", () => {
    expect(listValues([createSession("2027-01-11T23:30", "00:15")])).toEqual([45]);
  });

  test("yesterday's session is not offered", () => {
    expect(listValues([createSession("2027-01-11T23:00", "2027-01-11T23:45")])).toEqual([]);
  });

  test("a session of a few seconds is not offered", () => {
    expect(listValues([createSession("07:00:00", "07:00:20")])).toEqual([]);
  });

  test("the suggestions add up to the minutes that any session covers", () => {
    const formatTime = (minute) => new Date(minute * 60_000).toISOString().slice(11, 16);
    const interval = fc.tuple(fc.nat(600), fc.integer({ min: 1, max: 120 }));
    fc.assert(
      fc.property(fc.array(interval), (intervals) => {
        const sessions = intervals.map(([start, length]) =>
          createSession(formatTime(start), formatTime(start + length)),
        );
        const coveredMinutes = intervals.flatMap(([start, length]) =>
          Array.from({ length }, (_, offset) => start + offset),
        );
        expect(listValues(sessions).reduce((sum, value) => sum + value, 0)).toBe(
          new Set(coveredMinutes).size,
        );
      }),
    );
  });
});

describe("water", () => {
  test("many sips are one suggestion", () => {
    expect(listValues(["08:00", "09:00", "10:00"].map((time) => createDrink(time, 120)))).toEqual([
      360,
    ]);
  });

  test("a drink that a second app copied counts once", () => {
    expect(
      listValues([createDrink("08:00", 250, "bottle"), createDrink("08:00", 250, "diary")]),
    ).toEqual([250]);
  });

  test("two equal drinks from one app both count", () => {
    expect(listValues([createDrink("08:00", 250), createDrink("08:00", 250)])).toEqual([500]);
  });

  test("only drinks since the last decision are offered", () => {
    const decidedDrink = createDrink("08:00", 250);
    const samples = [createDrink("08:00", 250, "diary"), decidedDrink, createDrink("11:00", 330)];
    expect(listValues(samples, [decidedDrink])).toEqual([330]);
  });
});

test.each([
  ["workout", 42, 45, "min", 42],
  ["workout", 42, 5, "km", null],
  ["workout", 42, null, null, null],
  ["water", 500, 3000, "ml", 500],
  ["water", 500, 8, "glasses", 2],
])(
  "%s of %d against a target of %s %s is an amount of %s",
  (type, value, target, unit, expected) => {
    expect(getSuggestedAmount({ type, value }, { target, unit })).toBe(expected);
  },
);
