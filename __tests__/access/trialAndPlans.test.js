import { CLASSIC_PRESET } from "../../constants/presets";
import { loadSampleJourney } from "../../dev/sampleJourneys";
import { POLICIES } from "../../rules/challenge/traceJourney";
import { purchaseProduct, refreshEntitlement } from "../../store/access/accessThunks";
import { selectDraft } from "../../store/draft/draftSlice";
import { logAmount } from "../../store/journey/amountThunks";
import { beginChallenge } from "../../store/journey/challengeThunks";
import { selectMissions, selectTickRefusal } from "../../store/journey/selectors";
import { setTicks } from "../../store/journey/tickThunks";
import { createTestBilling } from "../../test/testBilling";
import { createTestRuntime, createTestServices, launchTestRuntime } from "../../test/testRuntime";

const PASS = "cairnlight.pass";
const WEEKLY = "cairnlight.weekly";

/** The morning of Day 7, 10 January: the last day of the trial. */
async function createTrialRuntime(journey) {
  const services = await createTestServices("2027-01-10T09:00");
  const app = await launchTestRuntime({ ...services, billing: createTestBilling(services.clock) });
  await app.dispatch(loadSampleJourney({ dayIndex: 7, trialStartDate: "2027-01-04", ...journey }));
  return app;
}

function beginNextChallenge(app) {
  return app.dispatch(
    beginChallenge({ ...app.select(selectDraft), missions: CLASSIC_PRESET.missions }),
  );
}

test.each(["tap", "widget", "shortcut", "health"])(
  "a %s tick on Day 8 is locked",
  async (source) => {
    const app = await createTrialRuntime();
    await app.resumeAt("2027-01-11T09:00");
    const missionIds = [app.select(selectMissions)[0].id];

    const result = await app.dispatch(
      setTicks({ missionIds, date: "2027-01-11", isTicked: true, source }),
    );

    expect(result).toEqual({ status: "refused", reason: "locked" });
  },
);

test("an amount on Day 8 is locked", async () => {
  const app = await createTrialRuntime();
  await app.resumeAt("2027-01-11T09:00");
  const missionId = app.select(selectMissions)[0].id;

  const result = await app.dispatch(logAmount({ missionId, date: "2027-01-11", value: 5 }));

  expect(result).toEqual({ status: "refused", reason: "locked" });
});

test("Day 7 can be finished on Day 8", async () => {
  const app = await createTrialRuntime();
  await app.resumeAt("2027-01-11T09:00");
  expect(await app.tickMissions({ date: "2027-01-10" })).toEqual({ status: "saved" });
});

test.each(POLICIES)("under %s, ten locked days and a purchase resume on Day 8", async (policy) => {
  const app = await createTrialRuntime({ policy });
  await app.tickMissions();
  app.services.clock.setTime("2027-01-21T09:00");
  const restartedApp = await app.restartApp();

  await restartedApp.dispatch(purchaseProduct(PASS));

  expect(restartedApp.getTrace()).toMatchObject({ dayIndex: 8, graceUsed: 0, restartCount: 0 });
  expect(await restartedApp.tickMissions()).toEqual({ status: "saved" });
});

test("buying at 23:00 does not make that date a miss", async () => {
  const app = await createTrialRuntime({ policy: "reset" });
  await app.tickMissions();
  await app.resumeAt("2027-01-11T23:00");
  await app.dispatch(purchaseProduct(WEEKLY));

  await app.resumeAt("2027-01-12T08:00");

  expect(app.getTrace()).toMatchObject({ dayIndex: 8, restartCount: 0 });
});

test("a reset on Day 6 does not lengthen the trial", async () => {
  const app = await createTrialRuntime({ policy: "reset", unfinishedDayIndexes: [6] });
  await app.resumeAt("2027-01-11T09:00");
  expect(app.select(selectTickRefusal, "2027-01-11")).toBe("locked");
});

test("a new challenge does not renew the trial", async () => {
  const app = await createTrialRuntime();
  await app.resumeAt("2027-01-11T09:00");

  await beginNextChallenge(app);

  expect(app.getTrace().days).toMatchObject([{ dayIndex: 1, state: "waiting" }]);
});

test("a pass covers its challenge through a reset", async () => {
  const app = await createTrialRuntime({ policy: "reset" });
  await app.dispatch(purchaseProduct(PASS));

  await app.resumeAt("2027-06-01T09:00");

  expect(app.getTrace().restartCount).toBe(1);
  expect(await app.tickMissions()).toEqual({ status: "saved" });
});

test("the next challenge needs its own pass", async () => {
  const app = await createTrialRuntime();
  await app.dispatch(purchaseProduct(PASS));
  await app.resumeAt("2027-01-12T09:00");
  await beginNextChallenge(app);
  expect(app.select(selectTickRefusal, "2027-01-12")).toBe("locked");

  await app.dispatch(purchaseProduct(PASS));

  expect(app.select(selectTickRefusal, "2027-01-12")).toBeNull();
});

test("a subscription that lapsed while the app was closed makes the later dates wait", async () => {
  const app = await createTrialRuntime({ policy: "reset" });
  await app.dispatch(purchaseProduct(WEEKLY));
  await app.tickMissions();
  app.services.clock.setTime("2027-01-11T15:00");
  await app.services.billing.expirePurchases();

  await app.resumeAt("2027-01-20T09:00");
  await app.dispatch(refreshEntitlement());

  expect(app.getTrace()).toMatchObject({ dayIndex: 8, restartCount: 0 });
});

test("the last known entitlement holds while Billing is unreachable", async () => {
  const app = await createTrialRuntime();
  await app.dispatch(purchaseProduct(WEEKLY));
  app.services.billing.setMode("offline");
  app.services.clock.setTime("2027-01-19T09:00");

  const restartedApp = await app.restartApp();
  await restartedApp.dispatch(refreshEntitlement());

  expect(await restartedApp.tickMissions()).toEqual({ status: "saved" });
});

test("a late getEntitlement response does not undo a purchase", async () => {
  const app = await createTrialRuntime();
  const staleEntitlement = await app.services.billing.getEntitlement();
  let resolveRequest;
  app.services.billing.getEntitlement = () => new Promise((resolve) => (resolveRequest = resolve));
  const refreshing = app.dispatch(refreshEntitlement());
  await app.dispatch(purchaseProduct(PASS));

  resolveRequest(staleEntitlement);
  await refreshing;

  expect(app.select(selectTickRefusal, "2027-01-11", "2027-01-11")).toBeNull();
});

test("locked dates stored under a wrong clock do not wait once a plan covers them", async () => {
  const app = await createTrialRuntime();
  await app.resumeAt("2027-03-01T09:00");
  await app.resumeAt("2027-01-10T10:00");
  await app.dispatch(purchaseProduct(PASS));
  await app.tickMissions();

  await app.resumeAt("2027-01-11T09:00");

  expect(app.getTrace().days.at(-1).state).toBe("pending");
});

test("without Billing, a miss on Day 10 counts", async () => {
  const app = await createTestRuntime({
    now: "2027-01-13T09:00",
    journey: { dayIndex: 10, trialStartDate: "2027-01-04" },
  });
  await app.resumeAt("2027-01-14T09:00");
  expect(app.getTrace().graceUsed).toBe(1);
});
