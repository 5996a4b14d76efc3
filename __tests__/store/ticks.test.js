import { SAVE_ERROR_MESSAGE } from "../../constants/messages";
import { endChallenge } from "../../store/journey/challengeThunks";
import { selectMissions, selectTickedMissionIds, selectTrail } from "../../store/journey/selectors";
import { setTicks } from "../../store/journey/tickThunks";
import { selectToast } from "../../store/toast/toastSlice";
import { createTestRuntime } from "../../test/testRuntime";

const TODAY = "2027-01-12";

test("a tick is visible before its transaction commits", async () => {
  const app = await createTestRuntime();

  const saving = app.tickMissions({ count: 1 });

  expect(app.select(selectTickedMissionIds, TODAY)).toHaveLength(1);
  await saving;
});

test("a rolled-back tick is reverted with a message", async () => {
  const app = await createTestRuntime();
  app.services.connection.writeError = new Error("database or disk is full");

  await app.tickMissions({ count: 1 });

  expect(app.select(selectTickedMissionIds, TODAY)).toEqual([]);
  expect(app.select(selectToast).message).toBe(SAVE_ERROR_MESSAGE);
});

test("53 concurrent toggles are all stored in order", async () => {
  const app = await createTestRuntime();
  const missionIds = app.select(selectMissions).map(({ id }) => id);

  const results = Array.from({ length: 53 }, (_, index) => {
    const missionId = missionIds[index % missionIds.length];
    const isTicked = !app.select(selectTickedMissionIds, TODAY).includes(missionId);
    return app.dispatch(setTicks({ missionIds: [missionId], date: TODAY, isTicked }));
  });
  await Promise.all(results);

  const restartedApp = await app.restartApp();
  expect(restartedApp.select(selectTickedMissionIds, TODAY)).toEqual(missionIds.slice(0, 3));
});

test("unticking a done day reopens it", async () => {
  const app = await createTestRuntime();
  await app.tickMissions();
  const [{ id }] = app.select(selectMissions);

  await app.dispatch(setTicks({ missionIds: [id], date: TODAY, isTicked: false }));

  expect(app.getTrace().days.at(-1).state).toBe("pending");
});

test("finishing yesterday lifts a reset", async () => {
  const app = await createTestRuntime({ journey: { policy: "reset" } });
  await app.tickMissions({ count: 4 });
  await app.resumeAt("2027-01-13T07:30");
  expect(app.getTrace().restartCount).toBe(1);

  await app.tickMissions({ date: TODAY });

  expect(app.getTrace()).toMatchObject({ dayIndex: 10, restartCount: 0 });
});

test.each([
  ["2027-01-10", "tooOld"],
  ["2027-01-13", "future"],
])("a tick for %s is refused as %s", async (date, reason) => {
  const app = await createTestRuntime();
  expect(await app.tickMissions({ date })).toEqual({ status: "refused", reason });
});

test("an ended challenge refuses ticks", async () => {
  const app = await createTestRuntime();
  await app.dispatch(endChallenge());
  expect(await app.tickMissions()).toEqual({ status: "refused", reason: "finished" });
});

test("a tick that leaves the day open keeps the trail's reference", async () => {
  const app = await createTestRuntime();
  const expectedTrail = app.select(selectTrail);

  await app.tickMissions({ count: 1 });

  expect(app.select(selectTrail)).toBe(expectedTrail);
});
