import { CLASSIC_PRESET, GENTLE_PRESET } from "../../constants/presets";
import { changeAnswer, dictateAnswer } from "../../store/draft/answerThunks";
import {
  draftChanged,
  draftMissionChanged,
  draftMissionMoved,
  selectAnswer,
  selectDraft,
} from "../../store/draft/draftSlice";
import {
  applyPreset,
  joinDraftMissions,
  removeDraftMission,
  splitDraftMission,
} from "../../store/draft/missionThunks";
import { beginChallenge } from "../../store/journey/challengeThunks";
import { selectToast } from "../../store/toast/toastSlice";
import { createTestRuntime } from "../../test/testRuntime";

let app;

beforeEach(async () => {
  app = await createTestRuntime({ journey: null });
});

const getDraft = () => app.select(selectDraft);
const listTexts = () => getDraft().missions.map(({ spokenText }) => spokenText);
const typeAnswer = (editedText, questionNo = 1) =>
  app.dispatch(changeAnswer(questionNo, { editedText }));
const changeMission = (index, changes) =>
  app.dispatch(draftMissionChanged({ id: getDraft().missions[index].id, changes }));
const createLines = (length) =>
  Array.from({ length }, (_, index) => `task ${index + 1}`).join("\n");

describe("as the first answer changes", () => {
  test("typing one character at a time gives the same missions as a paste", () => {
    const text = "I want to water the plants, drink 2,5 litres and read ten pages";
    for (let length = 1; length <= text.length; length += 1) typeAnswer(text.slice(0, length));
    expect(getDraft().missions).toMatchObject([
      { spokenText: "water the plants", kind: "other", target: null },
      { spokenText: "drink 2,5 litres", kind: "water", target: 2500 },
      { spokenText: "read ten pages", kind: "reading", target: 10 },
    ]);
  });

  test("a chosen kind survives a correction of the same mission", () => {
    typeAnswer("do tia chi");
    changeMission(0, { kind: "mindful" });
    typeAnswer("do tia chi outside");
    expect(getDraft().missions[0].kind).toBe("mindful");
  });

  test("a chosen order is kept", () => {
    typeAnswer("run, read");
    app.dispatch(draftMissionMoved({ fromIndex: 1, toIndex: 0 }));
    typeAnswer("run, read, floss");
    expect(listTexts()).toEqual(["read", "run", "floss"]);
  });

  test("a removed mission stays removed", () => {
    typeAnswer("run, read");
    app.dispatch(removeDraftMission(getDraft().missions[0].id));
    typeAnswer("run, read, floss");
    expect(listTexts()).toEqual(["read", "floss"]);
  });

  test("a removed mission returns if it is said again", () => {
    typeAnswer("run, read");
    app.dispatch(removeDraftMission(getDraft().missions[0].id));
    typeAnswer("run, read, run");
    expect(listTexts()).toEqual(["read", "run"]);
  });

  test("a reworded mission survives clearing the answer", () => {
    typeAnswer("run, read");
    changeMission(0, { spokenText: "run by the river" });
    typeAnswer("");
    expect(listTexts()).toEqual(["run by the river"]);
  });

  test("a join is kept", () => {
    typeAnswer("call Gran and tell a story");
    app.dispatch(joinDraftMissions(...getDraft().missions));
    typeAnswer("call Gran and tell a story\nfloss");
    expect(listTexts()).toEqual(["call Gran and tell a story", "floss"]);
  });

  test("a split is kept", () => {
    typeAnswer("eat fruit and veg");
    app.dispatch(splitDraftMission(getDraft().missions[0]));
    typeAnswer("eat fruit and veg\nfloss");
    expect(listTexts()).toEqual(["eat fruit", "veg", "floss"]);
  });
});

test("a join leaves out a removed mission that stood between", () => {
  typeAnswer("run, floss, read");
  app.dispatch(removeDraftMission(getDraft().missions[1].id));
  app.dispatch(joinDraftMissions(...getDraft().missions));
  expect(listTexts()).toEqual(["run read"]);
});

describe("unusual input", () => {
  test.each(["", " \n\t", "\u200b"])("the blank answer %j gives no mission", (text) => {
    typeAnswer(text);
    expect(listTexts()).toEqual([]);
  });

  test.each(["🏃‍♀️", "לקרוא עשרה עמודים", "🎸".repeat(500)])("text %# is kept whole", (text) => {
    typeAnswer(text);
    expect(listTexts()).toEqual([text]);
  });

  test.each([
    ["duplicate", "floss\nFLOSS", "FLOSS"],
    ["tooLong", "x".repeat(501), "x".repeat(501)],
    ["tooMany", createLines(31), "task 31"],
  ])("a segment is rejected as %s", (errorCode, answerText, text) => {
    typeAnswer(answerText);
    expect(getDraft().rejections).toEqual([{ errorCode, text }]);
  });

  test("removing a mission from a full list lets the next one in", () => {
    typeAnswer(createLines(31));
    app.dispatch(removeDraftMission(getDraft().missions[0].id));
    expect(listTexts().at(-1)).toBe("task 31");
  });

  test.each([
    [20_000, true],
    [20_001, false],
  ])("an answer of %i characters is accepted: %s", (length, isAccepted) => {
    expect(typeAnswer("".padEnd(length, "walk "))).toBe(isAccepted);
  });
});

describe("presets", () => {
  test("adding a preset keeps the user's missions and replaces an earlier preset's", () => {
    typeAnswer("floss");
    app.dispatch(applyPreset(CLASSIC_PRESET, { keepsCustomMissions: true }));
    app.dispatch(applyPreset(GENTLE_PRESET, { keepsCustomMissions: true }));
    expect(getDraft().missions).toMatchObject([{ spokenText: "floss" }, ...GENTLE_PRESET.missions]);
  });

  test("a preset does not duplicate a mission that the user has", () => {
    typeAnswer("read 10 pages");
    app.dispatch(applyPreset(CLASSIC_PRESET, { keepsCustomMissions: true }));
    expect(listTexts()).toHaveLength(5);
  });

  test("a preset that would exceed 30 missions is refused with a message", () => {
    typeAnswer(createLines(28));
    app.dispatch(applyPreset(CLASSIC_PRESET, { keepsCustomMissions: true }));
    expect(listTexts()).toHaveLength(28);
    expect(app.select(selectToast).message).toMatch(/up to 30 missions/);
  });

  test("a preset keeps photo days that the user has stated", () => {
    typeAnswer("Fridays", 2);
    app.dispatch(applyPreset(CLASSIC_PRESET, { keepsCustomMissions: false }));
    expect(getDraft().photoSchedule.weekdays).toEqual([5]);
  });
});

describe("the second and third answers", () => {
  test("the third answer preselects the allowance", () => {
    typeAnswer("give me two grace days", 3);
    expect(getDraft()).toMatchObject({ policy: "grace", graceAllowance: 2 });
  });

  test("an answer that becomes unclear restores the earlier value", () => {
    app.dispatch(draftChanged({ photoSchedule: GENTLE_PRESET.photoSchedule }));
    typeAnswer("no", 2);
    typeAnswer("not sure", 2);
    expect(getDraft().photoSchedule).toEqual(GENTLE_PRESET.photoSchedule);
  });

  test("a manual correction survives an edit that says the same", () => {
    typeAnswer("freeze", 3);
    app.dispatch(draftChanged({ policy: "reset" }));
    typeAnswer("freeze please", 3);
    expect(getDraft().policy).toBe("reset");
  });
});

test("a second recording starts on a new line", () => {
  typeAnswer("floss");
  app.dispatch(dictateAnswer(1, { previousText: "", nextText: "Spanish" }));
  expect(listTexts()).toEqual(["floss", "Spanish"]);
});

test("a late recognition result does not overwrite an edit", () => {
  app.dispatch(dictateAnswer(1, { previousText: "", nextText: "red ten" }));
  typeAnswer("read ten pages");
  app.dispatch(dictateAnswer(1, { previousText: "red ten", nextText: "Red ten." }));
  expect(app.select(selectAnswer, 1).editedText).toBe("read ten pages");
});

test("the whole draft survives a restart", async () => {
  typeAnswer("run, run, read and");
  typeAnswer("Sundays", 2);
  typeAnswer("two grace days", 3);
  const restartedApp = await app.restartApp();
  expect(restartedApp.select(selectDraft)).toEqual(getDraft());
});

test("beginning stores each answer's transcript and edited text", async () => {
  app.dispatch(dictateAnswer(1, { previousText: "", nextText: "red ten pages" }));
  typeAnswer("read ten pages");

  await app.dispatch(beginChallenge(getDraft()));

  expect(await app.services.connection.getAllAsync("SELECT * FROM guideAnswers")).toMatchObject([
    { questionNo: 1, transcript: "red ten pages", editedText: "read ten pages" },
  ]);
});
