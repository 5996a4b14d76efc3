import { startReminderFollower } from "../../notifications/reminderFollower";
import { planReminders } from "../../notifications/reminderPlan";
import { endChallenge } from "../../store/journey/challengeThunks";
import { planRest } from "../../store/journey/restThunks";
import { selectMissions } from "../../store/journey/selectors";
import { setTicks } from "../../store/journey/tickThunks";
import { remindersChanged } from "../../store/settings/settingsSlice";
import { createTestRuntime } from "../../test/testRuntime";

async function createRuntimeWithReminder(options) {
  const app = await createTestRuntime({ now: "2027-01-12T18:00", ...options });
  app.dispatch(remindersChanged({ isReminderOn: true, reminderTime: "20:00" }));
  return app;
}

const getPlan = (app) => app.select(planReminders, app.services.clock.now());
const listTimes = (app) => getPlan(app).map(({ localDateTime }) => localDateTime);

test("nothing is planned until reminders are chosen", async () => {
  expect(getPlan(await createTestRuntime())).toEqual([]);
});

test("a done day is silent and tomorrow's reminder stays", async () => {
  const app = await createRuntimeWithReminder();
  await app.tickMissions();
  expect(listTimes(app)[0]).toBe("2027-01-13T20:00");
});

test("unticking a mission restores tonight's reminder", async () => {
  const app = await createRuntimeWithReminder();
  await app.tickMissions();
  const missionIds = [app.select(selectMissions)[0].id];

  await app.dispatch(setTicks({ missionIds, date: "2027-01-12", isTicked: false }));

  expect(listTimes(app)[0]).toBe("2027-01-12T20:00");
});

test("the nudge names what is left", async () => {
  const app = await createTestRuntime();
  app.dispatch(remindersChanged({ isNudgeOn: true }));
  await app.tickMissions({ count: 3 });
  expect(getPlan(app)[0]).toMatchObject({
    title: "2 missions left today",
    body: "Eat the way I planned · Take a progress photo",
  });
});

test("the plan covers four weeks within the iOS limit of 64", async () => {
  const app = await createRuntimeWithReminder();
  app.dispatch(remindersChanged({ isNudgeOn: true, nudgeTime: "21:00" }));
  expect(listTimes(app)).toHaveLength(56);
  expect(listTimes(app).at(-1)).toBe("2027-02-08T21:00");
});

test("a time that has passed today is not planned", async () => {
  const app = await createRuntimeWithReminder({ now: "2027-01-12T20:01" });
  expect(listTimes(app)[0]).toBe("2027-01-13T20:00");
});

test("rest days are silent", async () => {
  const app = await createRuntimeWithReminder();
  await app.dispatch(planRest({ dayCount: 2, startsToday: false }));
  expect(listTimes(app).slice(0, 2)).toEqual(["2027-01-12T20:00", "2027-01-15T20:00"]);
});

test("dates after the trial are silent without a plan", async () => {
  const app = await createRuntimeWithReminder({ services: { billing: {} } });
  expect(listTimes(app).at(-1)).toBe("2027-01-18T20:00");
});

test("an ended challenge is silent", async () => {
  const app = await createRuntimeWithReminder();
  await app.dispatch(endChallenge());
  expect(getPlan(app)).toEqual([]);
});

test("the follower passes the current plan to the notifier after a tick", async () => {
  const notifier = { replaceSchedule: jest.fn().mockResolvedValue() };
  const app = await createRuntimeWithReminder({ services: { notifier } });
  startReminderFollower(app);

  await app.tickMissions();

  expect(notifier.replaceSchedule).toHaveBeenLastCalledWith(getPlan(app));
});
