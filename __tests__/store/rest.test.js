import { endRest, planRest } from "../../store/journey/restThunks";
import { selectDateMarks, selectFinishDate } from "../../store/journey/selectors";
import { createTestRuntime } from "../../test/testRuntime";

test.each([
  ["11:59", 9, "2027-01-12"],
  ["12:00", 9, "2027-01-13"],
  ["22:00", 1, "2027-01-12"],
])(
  "a rest requested for today at %s on Day %i starts on %s",
  async (time, dayIndex, expectedDate) => {
    const app = await createTestRuntime({ now: `2027-01-12T${time}`, journey: { dayIndex } });
    await app.dispatch(planRest({ dayCount: 1, startsToday: true }));
    expect(app.select(selectDateMarks).rest).toEqual([expectedDate]);
  },
);

test.each([true, false])("the finish date moves at once (startsToday: %s)", async (startsToday) => {
  const app = await createTestRuntime();
  await app.dispatch(planRest({ dayCount: 3, startsToday }));
  expect(app.select(selectFinishDate)).toBe("2027-03-22");
});

test("rest days cause no restart and keep the day number", async () => {
  const app = await createTestRuntime({ journey: { policy: "reset" } });
  await app.dispatch(planRest({ dayCount: 3, startsToday: true }));

  await app.resumeAt("2027-01-15T09:00");

  expect(app.getTrace()).toMatchObject({ dayIndex: 9, restartCount: 0, endDate: "2027-03-22" });
});

test("ending a rest keeps today's mark and removes the later ones", async () => {
  const app = await createTestRuntime();
  await app.dispatch(planRest({ dayCount: 5, startsToday: true }));
  await app.resumeAt("2027-01-13T21:00");

  await app.dispatch(endRest());

  expect((await app.restartApp()).select(selectDateMarks).rest).toEqual([
    "2027-01-12",
    "2027-01-13",
  ]);
});
