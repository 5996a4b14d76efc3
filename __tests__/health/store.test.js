import { healthSwitched } from "../../store/health/healthSlice";
import { decideSuggestion, enableHealth, refreshHealth } from "../../store/health/healthThunks";
import {
  selectHealthAccess,
  selectHealthSummary,
  selectMissionSuggestion,
} from "../../store/health/selectors";
import { updateMission } from "../../store/journey/challengeThunks";
import {
  selectAmounts,
  selectMissions,
  selectTickedMissionIds,
  selectToday,
} from "../../store/journey/selectors";
import { PERSISTED_STATE_KEY } from "../../store/persistence";
import { createDrink, createSession } from "../../test/healthSamples";
import { createTestRuntime } from "../../test/testRuntime";

const TODAY = "2027-01-12";
const WORKOUT = createSession("07:00", "07:45");

function createHealth(samples, access = "readable") {
  return {
    getAccess: jest.fn(async () => access),
    requestAccess: async () => {},
    readSamples: jest.fn(async (type) => samples.filter((sample) => sample.type === type)),
  };
}

/** The seven sample missions include two workouts, of 45 and 30 minutes. */
async function launchWithHealth(health, journey = { missionCount: 7 }) {
  const app = await createTestRuntime({ journey, services: { health } });
  await app.dispatch(enableHealth());
  return app;
}

function listChips(app) {
  const date = app.select(selectToday);
  return app
    .select(selectMissions)
    .map((mission) => ({
      mission,
      date,
      suggestion: app.select(selectMissionSuggestion, mission.id, date),
    }))
    .filter(({ suggestion }) => suggestion !== null);
}

async function restartAndRefresh(app) {
  const restartedApp = await app.restartApp();
  await restartedApp.dispatch(refreshHealth());
  return restartedApp;
}

test("nothing is read while health is off", async () => {
  const health = createHealth([WORKOUT]);
  const app = await createTestRuntime({ services: { health } });
  await app.dispatch(refreshHealth());
  expect(health.getAccess).not.toHaveBeenCalled();
});

test("a sample counts for nothing until it is confirmed", async () => {
  const app = await launchWithHealth(createHealth([WORKOUT]));
  expect(listChips(app)).toMatchObject([{ suggestion: { value: 45 } }]);
  expect(app.select(selectAmounts)).toEqual([]);
});

test("a workout recorded by watch and phone ticks one of two missions", async () => {
  const app = await launchWithHealth(createHealth([WORKOUT, createSession("07:00", "07:45")]));
  const [chip] = listChips(app);

  await app.dispatch(decideSuggestion(chip));
  const restartedApp = await restartAndRefresh(app);

  expect(restartedApp.select(selectTickedMissionIds, TODAY)).toEqual([chip.mission.id]);
  expect(listChips(restartedApp)).toEqual([]);
});

test("an undecided sample is still offered after a restart", async () => {
  const app = await launchWithHealth(createHealth([WORKOUT]));
  expect(listChips(await restartAndRefresh(app))).toHaveLength(1);
});

test("a declined sample is not offered after a restart", async () => {
  const app = await launchWithHealth(createHealth([WORKOUT]));
  await app.dispatch(decideSuggestion({ ...listChips(app)[0], mission: null }));
  expect(listChips(await restartAndRefresh(app))).toEqual([]);
});

test("an amount below the target does not tick", async () => {
  const app = await launchWithHealth(createHealth([createDrink("08:00", 750)]));

  await app.dispatch(decideSuggestion(listChips(app)[0]));

  expect(app.select(selectAmounts)).toMatchObject([{ value: 750, unit: "ml", source: "health" }]);
  expect(app.select(selectTickedMissionIds, TODAY)).toEqual([]);
});

test("a mission with a distance target is ticked without an amount", async () => {
  const missions = [{ spokenText: "Run 5k", kind: "workout", target: 5, unit: "km" }];
  const app = await launchWithHealth(createHealth([WORKOUT]), { missions });

  await app.dispatch(decideSuggestion(listChips(app)[0]));

  expect(app.select(selectTickedMissionIds, TODAY)).toHaveLength(1);
  expect(app.select(selectAmounts)).toEqual([]);
});

test("a rolled-back confirmation keeps the chip", async () => {
  const app = await launchWithHealth(createHealth([WORKOUT]));
  app.services.connection.writeError = new Error("database or disk is full");
  await app.dispatch(decideSuggestion(listChips(app)[0]));
  expect(listChips(app)).toHaveLength(1);
});

test("a refresh that overlaps a confirmation does not bring the chip back", async () => {
  const app = await launchWithHealth(createHealth([WORKOUT]));
  await Promise.all([
    app.dispatch(refreshHealth()),
    app.dispatch(decideSuggestion(listChips(app)[0])),
  ]);
  expect(listChips(app)).toEqual([]);
});

test("a confirmed chip does not move to the second mission while it is being saved", async () => {
  const app = await launchWithHealth(createHealth([WORKOUT]));
  const saving = app.dispatch(decideSuggestion(listChips(app)[0]));
  expect(listChips(app)).toEqual([]);
  await saving;
});

test("a double tap on confirm adds one amount", async () => {
  const app = await launchWithHealth(createHealth([createDrink("08:00", 750)]));
  const [chip] = listChips(app);
  await Promise.all([app.dispatch(decideSuggestion(chip)), app.dispatch(decideSuggestion(chip))]);
  expect(app.select(selectAmounts)).toHaveLength(1);
});

test("chips show one at a time", async () => {
  const app = await launchWithHealth(createHealth([createDrink("08:00", 250), WORKOUT]));
  expect(listChips(app)).toMatchObject([{ suggestion: { type: "workout" } }]);
  await app.dispatch(decideSuggestion({ ...listChips(app)[0], mission: null }));
  expect(listChips(app)).toMatchObject([{ suggestion: { type: "water" } }]);
});

test("an unlinked mission gets no chip", async () => {
  const app = await launchWithHealth(createHealth([createDrink("08:00", 250)]));
  await app.dispatch(updateMission(listChips(app)[0].mission.id, { healthLinked: false }));
  expect(listChips(app)).toEqual([]);
});

test("yesterday's chip is gone after midnight", async () => {
  const app = await launchWithHealth(createHealth([WORKOUT]));
  await app.resumeAt("2027-01-13T00:00");
  expect(listChips(app)).toEqual([]);
});

test("switching health off during a read leaves no samples in memory", async () => {
  const app = await launchWithHealth(createHealth([WORKOUT]));
  const refreshing = app.dispatch(refreshHealth());
  app.dispatch(healthSwitched(false));
  await refreshing;
  expect(app.store.getState().health.samples).toEqual([]);
});

test("without access nothing is queried and Settings says so", async () => {
  const health = createHealth([WORKOUT], "notGranted");
  const app = await launchWithHealth(health);
  expect(health.readSamples).not.toHaveBeenCalled();
  expect(app.select(selectHealthSummary)).toBe("Needs access");
});

test("one unreadable type does not hide the others", async () => {
  const health = createHealth([createDrink("08:00", 250)]);
  health.readSamples.mockRejectedValueOnce(new Error("Record type is not supported"));
  expect(listChips(await launchWithHealth(health))).toHaveLength(1);
});

test("a store that rejects every read is reported", async () => {
  const health = createHealth([]);
  health.readSamples.mockRejectedValue(new Error("Rate limit exceeded"));
  const app = await launchWithHealth(health);
  expect(app.select(selectHealthAccess)).toBe("error");
});

test("samples are not in the persisted settings", async () => {
  const app = await launchWithHealth(createHealth([WORKOUT]));
  await app.store.persistor.flush();
  expect(await app.services.keyValueStorage.getItem(PERSISTED_STATE_KEY)).not.toContain(
    WORKOUT.ref,
  );
});
