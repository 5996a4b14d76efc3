import { logAmount, undoAmount } from "../../store/journey/amountThunks";
import { updateMission } from "../../store/journey/challengeThunks";
import {
  selectAmounts,
  selectMissions,
  selectTickedMissionIds,
} from "../../store/journey/selectors";
import { createTestRuntime } from "../../test/testRuntime";

const date = "2027-01-12";
let app;
let missionId;

const logMinutes = (value) => app.dispatch(logAmount({ missionId, date, value }));
const isTicked = () => app.select(selectTickedMissionIds, date).includes(missionId);

beforeEach(async () => {
  app = await createTestRuntime();
  // The first sample mission has a target of 45 minutes.
  missionId = app.select(selectMissions)[0].id;
});

test("an amount below the target does not tick", async () => {
  await logMinutes(44);
  expect(isTicked()).toBe(false);
});

test("concurrent amounts that sum to the target tick the mission", async () => {
  await Promise.all([logMinutes(15), logMinutes(15), logMinutes(15)]);
  expect(isTicked()).toBe(true);
});

test("undoing the amount that ticked the mission unticks it", async () => {
  await logMinutes(45);
  await app.dispatch(undoAmount(app.select(selectAmounts)[0]));
  expect(isTicked()).toBe(false);
});

test("undoing an amount keeps a tick that the user made", async () => {
  await app.tickMissions({ count: 1 });
  await app.resumeAt("2027-01-12T10:00");
  await logMinutes(45);

  await app.dispatch(undoAmount(app.select(selectAmounts)[0]));

  expect(isTicked()).toBe(true);
});

test("raising the target keeps the tick", async () => {
  await logMinutes(45);
  await app.dispatch(updateMission(missionId, { target: 90 }));
  expect(isTicked()).toBe(true);
});

test("a rolled-back amount is reverted with its tick", async () => {
  app.services.connection.writeError = new Error("database or disk is full");

  await logMinutes(45);

  expect(app.select(selectAmounts)).toEqual([]);
  expect(isTicked()).toBe(false);
});
