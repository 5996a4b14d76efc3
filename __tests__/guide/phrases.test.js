import fs from "node:fs";
import { inferMission, inferPolicy, photoDaysFrom, splitMissions } from "../../rules";
import { inferPhotoSchedule } from "../../rules/guide/inferPhotoSchedule";
import * as joins from "../../rules/guide/tables/joins";

const MONDAY = "2027-01-04";
const THURSDAY = "2027-01-07";
const LAST_LABELLED_DAY = 15;
const TARGET_TOLERANCE = 0.01;

// The fixture texts are invented and model-labelled.
function readFixture(name) {
  const lines = fs.readFileSync(`test/fixtures/guide/${name}.jsonl`, "utf8").trim().split("\n");
  return lines.map((line) => JSON.parse(line));
}

describe("inferMission", () => {
  const rows = readFixture("missions");

  test.each(rows)("$text has kind $kind", ({ text, kind }) => {
    expect(inferMission(text).kind).toBe(kind);
  });

  test.each(rows.filter(({ target }) => target === null))("$text has no target", ({ text }) => {
    expect(inferMission(text)).toMatchObject({ target: null, unit: null });
  });

  test.each(rows.filter(({ target }) => target > 0))("$text is $target $unit", (expected) => {
    const { target, unit } = inferMission(expected.text);
    expect(unit).toBe(expected.unit);
    expect(Math.abs(target / expected.target - 1)).toBeLessThan(TARGET_TOLERANCE);
  });
});

describe("splitMissions", () => {
  test.each(readFixture("answers"))("$text", ({ text, missions }) => {
    expect(splitMissions(text)).toEqual(missions);
  });

  test.each(Object.values(joins).flat())("the join example $example stays whole", ({ example }) => {
    const text = example.replace("|", "");
    expect(splitMissions(text)).toEqual([text]);
  });
});

describe("photoDaysFrom", () => {
  test.each(readFixture("photoDays"))("$text", ({ text, days }) => {
    const labelledDays = photoDaysFrom(text, MONDAY)?.filter((day) => day <= LAST_LABELLED_DAY);
    expect(labelledDays ?? null).toEqual(days);
  });

  test.each([
    ["first and last day", [1, 75]],
    ["start, halfway and end", [1, 38, 75]],
    ["days one twenty five fifty and seventy five", [1, 25, 50, 75]],
    ["monthly", [1, 31, 61]],
    ["fortnightly and on the last day", [1, 15, 29, 43, 57, 71, 75]],
  ])("%s gives %j over the whole challenge", (text, expectedDays) => {
    expect(photoDaysFrom(text, MONDAY)).toEqual(expectedDays);
  });

  test("weekdays are counted from the start date", () => {
    expect(photoDaysFrom("Sundays", THURSDAY).slice(0, 2)).toEqual([4, 11]);
  });

  test("weekdays are stored as weekdays", () => {
    expect(inferPhotoSchedule("Sundays", THURSDAY)).toEqual({ weekdays: [0], dayIndexes: [] });
  });
});

describe("inferPolicy", () => {
  test.each(readFixture("policies"))("$text", ({ text, policy, allowance }) => {
    expect(inferPolicy(text)).toEqual({ policy, allowance });
  });
});
