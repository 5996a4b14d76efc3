import { readChallenges } from "../../storage/challengeQueries";
import { selectDraft } from "../../store/draft/draftSlice";
import { beginChallenge, endChallenge } from "../../store/journey/challengeThunks";
import { selectChallenge, selectMissions } from "../../store/journey/selectors";
import { addPhoto, addRows, dumpJourney, exportBytes, importBytes } from "../../test/backupHelpers";
import { SAMPLE_MISSIONS } from "../../test/generateJourneyRows.mjs";
import { createTestRuntime } from "../../test/testRuntime";

async function createDayOneRuntime() {
  const app = await createTestRuntime({ journey: null });
  const draft = { ...app.select(selectDraft), title: "Device", missions: SAMPLE_MISSIONS };
  await app.dispatch(beginChallenge(draft));
  return app;
}

describe("the dates since the snapshot", () => {
  async function importAt(now, journey = {}) {
    const source = await createTestRuntime({ journey });
    const target = await createTestRuntime({ now, journey: null });
    await importBytes(target, await exportBytes(source));
    return target;
  }

  test("wait, both ends included", async () => {
    const trace = (await importAt("2027-01-15T09:00")).getTrace();
    const waitingDates = trace.days
      .filter(({ state }) => state === "waiting")
      .map(({ date }) => date);
    expect(waitingDates).toEqual(["2027-01-12", "2027-01-13", "2027-01-14", "2027-01-15"]);
    expect(trace).toMatchObject({ dayIndex: 9, graceUsed: 0, restartCount: 0 });
  });

  test("do not stop today from being completed", async () => {
    const app = await importAt("2027-01-15T09:00");
    await app.tickMissions();
    expect(app.getTrace().days.at(-1)).toMatchObject({ dayIndex: 9, state: "done" });
  });

  test("are not marked on the snapshot's own date", async () => {
    const app = await importAt("2027-01-12T20:00");
    expect(app.getTrace().days.at(-1).state).toBe("pending");
  });

  test("are not marked for a completed challenge", async () => {
    const app = await importAt("2027-02-01T09:00", { dayIndex: 77 });
    expect(app.store.getState().journey.dateMarks.restored).toEqual([]);
  });
});

describe.each([
  { preferredSide: "snapshot", expectedTitles: ["Snapshot", "Device"], expectedDayIndex: 40 },
  { preferredSide: "device", expectedTitles: ["Device", "Snapshot"], expectedDayIndex: 3 },
])("preferring the $preferredSide", ({ preferredSide, expectedTitles, expectedDayIndex }) => {
  const createSource = () => createTestRuntime({ journey: { dayIndex: 40, title: "Snapshot" } });

  test("keeps its challenge open and ends the other one", async () => {
    const target = await createDayOneRuntime();
    await importBytes(target, await exportBytes(await createSource()), preferredSide);
    expect(await target.services.database.read(readChallenges)).toMatchObject([
      { title: expectedTitles[0], endedOn: null },
      { title: expectedTitles[1], endedOn: "2027-01-12" },
    ]);
  });

  test("uses its days for a challenge that both sides have", async () => {
    const target = await createTestRuntime({ journey: { dayIndex: 3 } });
    await importBytes(target, await exportBytes(await createSource()), preferredSide);
    expect(target.getTrace()).toMatchObject({ status: "active", dayIndex: expectedDayIndex });
  });

  test("keeps the photos and notes that only one side has", async () => {
    const [source, target] = [await createSource(), await createTestRuntime()];
    await addPhoto(source, "a");
    await addPhoto(target, "b");
    await addRows(source, "notes", [{ date: "2027-01-10", text: "From the snapshot" }]);
    await addRows(target, "notes", [{ date: "2027-01-11", text: "From the device" }]);

    await importBytes(target, await exportBytes(source), preferredSide);

    expect(await dumpJourney(target)).toMatchObject({
      media: [{ id: "a" }, { id: "b" }],
      files: [{ path: "media/a.jpg" }, { path: "media/b.jpg" }],
      notes: [{ text: "From the snapshot" }, { text: "From the device" }],
    });
  });

  test("changes nothing, health amounts included, for the device's own export", async () => {
    const app = await createTestRuntime();
    const missionId = app.select(selectMissions)[0].id;
    await addPhoto(app, "a");
    await addRows(app, "amounts", [
      {
        id: "h",
        date: "2027-01-12",
        missionId,
        value: 42,
        source: "health",
        at: "2027-01-12T07:00:00Z",
      },
    ]);
    const dumpBefore = await dumpJourney(app);
    await importBytes(app, await exportBytes(app), preferredSide);
    expect(await dumpJourney(app)).toEqual(dumpBefore);
  });
});

test("a snapshot without an open challenge leaves the device's challenge open", async () => {
  const source = await createTestRuntime();
  await source.dispatch(endChallenge());
  const target = await createDayOneRuntime();
  await importBytes(target, await exportBytes(source));
  expect(target.select(selectChallenge)).toMatchObject({ title: "Device", endedOn: null });
});

test.each([
  ["2026-12-01", "2027-01-10"],
  ["2027-01-10", "2026-12-01"],
])("the earlier trial start of %s and %s is kept", async (sourceDate, targetDate) => {
  const source = await createTestRuntime({ journey: { trialStartDate: sourceDate } });
  const target = await createTestRuntime({ journey: { trialStartDate: targetDate } });
  await importBytes(target, await exportBytes(source));
  expect(target.store.getState().journey.trialStartDate).toBe("2026-12-01");
});
