import * as fc from "fast-check";
import { inferMission, inferPolicy, photoDaysFrom, splitMissions } from "../../rules";
import { MISSION_KINDS } from "../../rules/challenge/missions";
import { POLICIES } from "../../rules/challenge/traceJourney";
import { listDayIndexes } from "../../rules/guide/dayIndexes";
import { syncMissions } from "../../rules/guide/syncMissions";

const WORDS = `read walk drink no and then um a an half hundred ten 0 2,5 10,000 1/2 ½ 6:30 k m hour
  litres pages steps water every day except Sunday to grace reset I want constructor 🏃 قراءة
  , . ; : ( ) - 1. " +`.split(/\s+/);

const speechArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...WORDS), fc.constantFrom(" ", " ", " ", "", "\n")), {
    size: "medium",
  })
  .map((pairs) => pairs.flat().join(""));
const textArbitrary = fc.oneof(speechArbitrary, fc.string(), fc.string({ unit: "binary" }));

function assertForAnyText(checkText) {
  fc.assert(fc.property(textArbitrary, checkText), { numRuns: 1500 });
}

test("missions are non-overlapping substrings of the answer, in order", () => {
  assertForAnyText((text) => {
    let offset = 0;
    for (const mission of splitMissions(text)) {
      const index = text.indexOf(mission, offset);
      expect(index).not.toBe(-1);
      offset = index + mission.length;
    }
  });
});

test("no mission is blank or has surrounding whitespace", () => {
  assertForAnyText((text) => {
    expect(splitMissions(text).filter((mission) => /^$|^\s|\s$/.test(mission))).toEqual([]);
  });
});

test("splitting drops no letter of another script", () => {
  const listLetters = (text) => text.match(/[\u0621-\u063a\u4e00-\u9fa5]/g);
  fc.assert(
    fc.property(speechArbitrary, (multilineText) => {
      const text = multilineText.replaceAll("\n", " ");
      expect(listLetters(splitMissions(text).join(""))).toEqual(listLetters(text));
    }),
  );
});

test("every segment becomes a mission or a rejection", () => {
  assertForAnyText((text) => {
    const { missions, rejections } = syncMissions({ missions: [], links: [] }, text, () => "id");
    expect(missions.length + rejections.length).toBe(splitMissions(text).length);
  });
});

test("any text has a known kind", () => {
  assertForAnyText((text) => {
    expect(MISSION_KINDS).toContain(inferMission(text).kind);
  });
});

test("a target is positive exactly when it has a unit", () => {
  assertForAnyText((text) => {
    const { target, unit } = inferMission(text);
    expect(target > 0).toBe(unit !== null);
  });
});

test("photo days are distinct, ascending and within the challenge", () => {
  assertForAnyText((text) => {
    const days = photoDaysFrom(text, "2027-01-04") ?? [];
    expect(days).toEqual(listDayIndexes().filter((day) => days.includes(day)));
  });
});

test("only grace has an allowance, from 1 to 5", () => {
  assertForAnyText((text) => {
    const { policy, allowance } = inferPolicy(text);
    expect([...POLICIES, null]).toContain(policy);
    expect(policy === "grace" ? [null, 1, 2, 3, 4, 5] : [null]).toContain(allowance);
  });
});
