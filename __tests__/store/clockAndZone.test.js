import { markDates } from "../../store/journey/dateMarkThunks";
import {
  selectTickedMissionIds,
  selectTickRefusal,
  selectUnshownMisses,
} from "../../store/journey/selectors";
import { createTestRuntime } from "../../test/testRuntime";

test("the day turns at midnight with nothing ticked", async () => {
  const app = await createTestRuntime();
  await app.tickMissions();

  await app.resumeAt("2027-01-13T00:01");

  expect(app.getTrace()).toMatchObject({ dayIndex: 10, graceUsed: 0 });
  expect(app.select(selectTickedMissionIds, "2027-01-13")).toEqual([]);
});

test("a tap just after midnight counts for the date on screen", async () => {
  const app = await createTestRuntime();
  app.services.clock.setTime("2027-01-13T00:00:01");

  await app.tickMissions({ date: "2027-01-12" });
  await app.resumeAt("2027-01-13T00:00:02");

  expect(app.getTrace().days.at(-2)).toMatchObject({ date: "2027-01-12", state: "done" });
});

test.each([
  ["2027-01-12T17:30", "America/Los_Angeles"],
  ["2027-01-12T08:00", "Pacific/Auckland"],
])("a tick at %s in %s belongs to the local date", async (localDateTime, timeZone) => {
  const app = await createTestRuntime();
  await app.resumeAt(localDateTime, timeZone);

  await app.tickMissions({ count: 1 });

  expect(app.select(selectTickedMissionIds, "2027-01-12")).toHaveLength(1);
});

test("flying west reopens the day and returns the forgiven day", async () => {
  const app = await createTestRuntime();
  await app.tickMissions({ count: 3 });
  await app.resumeAt("2027-01-13T00:30", "America/New_York");
  expect(app.getTrace().graceUsed).toBe(1);

  await app.resumeAt("2027-01-12T21:30", "America/Los_Angeles");

  expect(app.getTrace()).toMatchObject({ dayIndex: 9, graceUsed: 0 });
  expect(app.select(selectTickedMissionIds, "2027-01-12")).toHaveLength(3);
});

test("repeating a date across the date line keeps the ticks of both dates", async () => {
  const app = await createTestRuntime();
  await app.tickMissions();
  await app.resumeAt("2027-01-13T09:00", "Pacific/Auckland");
  await app.tickMissions({ count: 1 });

  await app.resumeAt("2027-01-12T20:00", "Pacific/Honolulu");

  expect(app.getTrace().days.at(-1)).toMatchObject({ dayIndex: 9, state: "done" });
  expect(app.select(selectTickedMissionIds, "2027-01-13")).toHaveLength(1);
});

test("a date skipped across the date line waits", async () => {
  const app = await createTestRuntime();
  await app.tickMissions();
  await app.resumeAt("2027-01-12T22:30", "America/Los_Angeles");

  await app.resumeAt("2027-01-14T08:30", "Australia/Sydney");

  expect(app.getTrace()).toMatchObject({ dayIndex: 10, graceUsed: 0, endDate: "2027-03-20" });
});

test("a 23-hour day counts as one day", async () => {
  const app = await createTestRuntime({ now: "2027-03-28T20:00", journey: { dayIndex: 4 } });
  await app.tickMissions();

  await app.resumeAt("2027-03-29T00:30");

  expect(app.getTrace()).toMatchObject({ dayIndex: 5, endDate: "2027-06-07" });
});

test.each(["2025-01-12T09:00", "2029-01-12T09:00"])(
  "a clock set to %s and corrected changes nothing",
  async (wrongDateTime) => {
    const app = await createTestRuntime();
    await app.tickMissions({ count: 2 });
    const expectedTrace = app.getTrace();

    await app.resumeAt(wrongDateTime);
    await app.resumeAt("2027-01-12T10:00");

    expect(app.getTrace()).toEqual(expectedTrace);
    expect(app.select(selectTickedMissionIds, "2027-01-12")).toHaveLength(2);
  },
);

test("ticking is refused while the clock is more than two days before the start", async () => {
  const app = await createTestRuntime();

  await app.resumeAt("2027-01-01T09:00");

  expect(app.select(selectTickRefusal, "2027-01-04")).toBe("clock");
});

test("a dialog dismissed under a wrong clock does not hide a later miss", async () => {
  const app = await createTestRuntime();
  await app.resumeAt("2029-01-12T09:00");
  await app.dispatch(markDates("missShown", ["2029-01-12"]));

  await app.resumeAt("2027-01-13T09:00");

  expect(app.select(selectUnshownMisses)).toMatchObject([{ date: "2027-01-12" }]);
});
