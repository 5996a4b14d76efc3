import * as fc from "fast-check";
import { POLICIES } from "../../rules/challenge/traceJourney";
import { addDays, listDates } from "../../rules/dates";
import { listWidgetViews } from "../../rules/widgets/views";
import { createEmptyDateMarks } from "../../storage/challengeQueries";
import { applyTickEvent } from "../../store/externalTicks/externalTickThunks";
import { markDates } from "../../store/journey/dateMarkThunks";
import { selectMissions, selectTickedMissionIds } from "../../store/journey/selectors";
import { createTestRuntime } from "../../test/testRuntime";
import { selectWidgetViews } from "../../widgets/selectWidgetViews";

const TODAY = "2027-01-12";
const TOMORROW = "2027-01-13";

function getView(app, date) {
  return app.select(selectWidgetViews, date, 1)[0];
}

/** The trial's last day is TODAY. */
function createExpiringRuntime() {
  return createTestRuntime({
    journey: { dayIndex: 7, trialStartDate: "2027-01-06" },
    services: { billing: {} },
  });
}

test.each(POLICIES)("%s: no miss is announced before the app opens", async (policy) => {
  const app = await createTestRuntime({ journey: { policy } });
  expect(getView(app, "2027-01-15")).toMatchObject({ dayIndex: 12, yesterdayState: "unknown" });
});

test.each([
  ["grace", 10, "forgiven"],
  ["freeze", 9, "frozen"],
  ["reset", 1, "missed"],
])("%s: the result shows once the app has opened", async (policy, dayIndex, yesterdayState) => {
  const app = await createTestRuntime({ journey: { policy } });
  await app.resumeAt("2027-01-13T08:00");
  expect(getView(app, TOMORROW)).toMatchObject({ dayIndex, yesterdayState });
});

test("a planned rest holds the day number", async () => {
  const app = await createTestRuntime();
  await app.dispatch(markDates("rest", [TOMORROW]));
  expect(app.select(selectWidgetViews, TODAY, 3)).toMatchObject([
    { dayIndex: 9, isRest: false },
    { dayIndex: 10, isRest: true },
    { dayIndex: 10, isRest: false },
  ]);
});

test("a done Day 75 is finished", async () => {
  const app = await createTestRuntime({ journey: { dayIndex: 75 } });
  await app.tickMissions();
  expect(app.select(selectWidgetViews, TODAY, 30)).toEqual([{ date: TODAY, status: "finished" }]);
});

test("the finish is not announced while Day 75 is open", async () => {
  const app = await createTestRuntime({ journey: { dayIndex: 75, policy: "reset" } });
  expect(app.select(selectWidgetViews, TODAY, 30).map(({ status }) => status)).toEqual([
    "active",
    "unconfirmed",
  ]);
});

test("the day after the trial is locked in advance", async () => {
  const app = await createExpiringRuntime();
  expect(app.select(selectWidgetViews, TODAY, 2).map(({ status }) => status)).toEqual([
    "active",
    "locked",
  ]);
});

test.each([
  [TODAY, 1],
  [TOMORROW, 0],
])(
  "collected after the trial, an event made on %s leaves %i ticks",
  async (date, expectedCount) => {
    const app = await createExpiringRuntime();
    await app.resumeAt("2027-01-15T08:00");
    const [{ id: missionId }] = app.select(selectMissions);
    const event = { id: "event", missionId, date, madeOn: date, at: `${date}T12:00:00Z` };

    await app.dispatch(applyTickEvent({ ...event, isTicked: true, source: "shortcut" }));

    expect(app.select(selectTickedMissionIds, date)).toHaveLength(expectedCount);
  },
);

test("an unreadable event queue does not stop the launch", async () => {
  const widgetHost = { readEvents: () => Promise.reject(new Error("App Group is unavailable")) };
  const app = await createTestRuntime({ services: { widgetHost } });
  expect(app.getTrace().dayIndex).toBe(9);
});

test("views cover consecutive dates from today for any history", () => {
  const startDate = "2027-01-04";
  const dateArbitrary = fc.nat(100).map((offset) => addDays(startDate, offset));
  const datesArbitrary = fc.uniqueArray(dateArbitrary, { maxLength: 90, size: "max" });
  const history = fc.record({
    policy: fc.constantFrom(...POLICIES),
    doneDates: datesArbitrary,
    opened: datesArbitrary,
    rest: fc.uniqueArray(dateArbitrary),
    today: dateArbitrary,
    firstLockedDate: dateArbitrary,
  });

  fc.assert(
    fc.property(history, ({ policy, doneDates, opened, rest, today, firstLockedDate }) => {
      const journey = {
        challenge: { startDate, policy, graceAllowance: 2, endedOn: null },
        missions: [{ id: "walk", activeFrom: startDate, activeUntil: null }],
        ticksByDate: Object.fromEntries(doneDates.map((date) => [date, ["walk"]])),
        dateMarks: { ...createEmptyDateMarks(), opened, rest },
      };
      const isLocked = (date) => date >= firstLockedDate;
      const dates = listWidgetViews({ journey, today, dayCount: 30, isLocked }).map(
        ({ date }) => date,
      );
      expect(dates).toEqual(listDates(today, dates.at(-1)));
    }),
  );
});
