import * as fc from "fast-check";
import { validateMissionText } from "../../rules/challenge/missions";
import { matchMissionName } from "../../rules/widgets/spokenNames";
import { SAMPLE_MISSIONS } from "../../test/generateJourneyRows.mjs";

const MISSIONS = [
  ...SAMPLE_MISSIONS,
  { spokenText: "Run 5k", kind: "workout" },
  { spokenText: "Étudier le français (30 min)", kind: "other" },
  { spokenText: "Floss", kind: "other" },
];

function matchTexts(name) {
  return matchMissionName(name, MISSIONS).map(({ spokenText }) => spokenText);
}

test.each([
  ["water", "Drink three litres of water"],
  ["  My WATER. ", "Drink three litres of water"],
  ["ｗａｔｅｒ", "Drink three litres of water"],
  ["watter", "Drink three litres of water"],
  ["hydration", "Drink three litres of water"],
  ["reading", "Read ten pages"],
  ["read 10 pages", "Read ten pages"],
  ["my book", "Read ten pages"],
  ["meditation", "Meditate for ten minutes"],
  ["picture", "Take a progress photo"],
  ["I walked", "Walk outside for half an hour"],
  ["running", "Run 5k"],
  ["work-out", "Work out for 45 minutes"],
  ["practice piano", "Practise the piano"],
  ["journalling", "Write in my journal"],
  ["calling", "Call someone I love"],
  ["flossing", "Floss"],
  ["francais", "Étudier le français (30 min)"],
])("%j names %j", (name, expectedText) => {
  expect(matchTexts(name)).toEqual([expectedText]);
});

test("a word that fits several missions lists them all", () => {
  expect(matchTexts("exercise")).toEqual([
    "Work out for 45 minutes",
    "Walk outside for half an hour",
    "Run 5k",
  ]);
});

test.each(["", "the", "tennis", "ten push-ups", "20 minutes of chess", ".*", "🙂"])(
  "%j names no mission",
  (name) => {
    expect(matchTexts(name)).toEqual([]);
  },
);

test("any mission is named by its own text", () => {
  const otherTexts = MISSIONS.map(({ spokenText }) => spokenText);
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: "grapheme" })), (spokenText) => {
      fc.pre(validateMissionText(spokenText, otherTexts) === null);
      const mission = { spokenText, kind: "other" };
      expect(matchMissionName(spokenText, [...MISSIONS, mission])).toEqual([mission]);
    }),
  );
});

test("no mission text acts as a pattern", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), (spokenText) => {
      expect(matchMissionName("xylophone", [{ spokenText, kind: "other" }])).toEqual([]);
    }),
  );
});
