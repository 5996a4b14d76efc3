import { computeStatistics } from "../../rules/challenge/statistics";
import { addMission, moveMission, removeMission } from "../../store/journey/missionThunks";
import {
  selectMissions,
  selectMissionsOnDate,
  selectTicksByDate,
} from "../../store/journey/selectors";
import { createTestRuntime } from "../../test/testRuntime";

const NEW_MISSION = {
  spokenText: "'); DROP TABLE missions; -- 🎹 مرحبا",
  kind: "other",
  target: null,
  unit: null,
};

const listStates = (app) => app.getTrace().days.map(({ state }) => state);

test("a mission's text is stored exactly", async () => {
  const app = await createTestRuntime();
  await app.dispatch(addMission(NEW_MISSION));
  expect((await app.restartApp()).select(selectMissions).at(-1)).toMatchObject(NEW_MISSION);
});

test("an added mission counts from today and leaves past days done", async () => {
  const app = await createTestRuntime();
  const expectedStates = listStates(app);

  await app.dispatch(addMission(NEW_MISSION));

  expect(app.select(selectMissionsOnDate, "2027-01-12")).toHaveLength(6);
  expect(listStates(app)).toEqual(expectedStates);
});

test("a mission added on a done day counts from tomorrow", async () => {
  const app = await createTestRuntime();
  await app.tickMissions();

  await app.dispatch(addMission(NEW_MISSION));

  expect(listStates(app).at(-1)).toBe("done");
  expect(app.select(selectMissionsOnDate, "2027-01-13")).toHaveLength(6);
});

test("removing the mission that was left unticked yesterday keeps that day forgiven", async () => {
  const app = await createTestRuntime();
  await app.tickMissions({ count: 4 });
  await app.resumeAt("2027-01-13T09:00");

  await app.dispatch(removeMission(app.select(selectMissions)[4].id));

  expect(listStates(app).at(-2)).toBe("forgiven");
});

test("the last mission cannot be removed", async () => {
  const app = await createTestRuntime({ journey: { missionCount: 1 } });
  expect(await app.dispatch(removeMission(app.select(selectMissions)[0].id))).toBe(false);
});

test("a new order survives a restart", async () => {
  const app = await createTestRuntime({ journey: { missionCount: 3 } });
  await app.dispatch(moveMission(2, 0));
  const kinds = (await app.restartApp()).select(selectMissions).map(({ kind }) => kind);
  expect(kinds).toEqual(["reading", "workout", "water"]);
});

test("statistics span runs, and today's open missions lower no rate", async () => {
  const app = await createTestRuntime({
    journey: { policy: "reset", unfinishedDayIndexes: [6], missionCount: 1 },
  });

  const statistics = computeStatistics({
    days: app.getTrace().days,
    missions: app.select(selectMissions),
    ticksByDate: app.select(selectTicksByDate),
  });

  expect(statistics).toMatchObject({
    walkedDayCount: 7,
    longestRunLength: 5,
    missionRates: [{ tickCount: 7, dayCount: 8 }],
  });
});
