import * as fc from "fast-check";
import { traceJourney } from "../../rules";
import { isStepState, POLICIES } from "../../rules/challenge/traceJourney";
import { addDays } from "../../rules/dates";
import calendarCases from "../../test/fixtures/calendar.json";

const START_DATE = "2027-01-04";

const factArbitrary = fc.oneof(
  { arbitrary: fc.constant("done"), weight: 30 },
  fc.constantFrom("opened", "absent", "waiting"),
);

const inputArbitrary = fc
  .record({
    policy: fc.constantFrom(...POLICIES),
    graceAllowance: fc.integer({ min: 1, max: 5 }),
    facts: fc.array(factArbitrary, { minLength: 1, maxLength: 160, size: "max" }),
  })
  .map(({ policy, graceAllowance, facts }) => {
    const listDatesWith = (expectedFact) =>
      facts.flatMap((fact, offset) => (fact === expectedFact ? [addDays(START_DATE, offset)] : []));
    return {
      startDate: START_DATE,
      policy,
      graceAllowance,
      doneDates: listDatesWith("done"),
      openedDates: listDatesWith("opened"),
      waitingDates: listDatesWith("waiting"),
      today: addDays(START_DATE, facts.length - 1),
    };
  });

function assertForAllInputs(assertion) {
  fc.assert(fc.property(inputArbitrary, (input) => void assertion(input, traceJourney(input))));
}

test.each(calendarCases)("$name", ({ input, expect: expected }) => {
  const { days, ...figures } = traceJourney(input);
  expect({ ...figures, dayCount: days.length, lastDays: days.slice(-5) }).toEqual(expected);
});

test("dates are unique and ascending", () => {
  assertForAllInputs((input, { days }) => {
    const dates = days.map(({ date }) => date);
    expect(dates).toEqual([...new Set(dates)].sort());
  });
});

test("graceUsed never exceeds graceAllowance", () => {
  assertForAllInputs((input, { graceUsed }) => {
    expect(graceUsed).toBeLessThanOrEqual(input.policy === "grace" ? input.graceAllowance : 0);
  });
});

test("restartCount equals the number of missed days", () => {
  assertForAllInputs((input, { days, restartCount }) => {
    expect(days.filter(({ state }) => state === "missed")).toHaveLength(restartCount);
  });
});

test("a challenge is completed exactly when its last run has 75 steps", () => {
  assertForAllInputs((input, { days, restartCount, status }) => {
    const steps = days.filter(({ run, state }) => run === restartCount && isStepState(state));
    expect(status === "completed").toBe(steps.length === 75);
  });
});

test("a waiting date is never a miss", () => {
  assertForAllInputs((input, { days }) => {
    const waitingDays = days.filter(({ date }) => input.waitingDates.includes(date));
    expect(waitingDays.filter(({ state }) => state !== "waiting")).toEqual([]);
  });
});

test("facts after today are ignored", () => {
  assertForAllInputs((input, trace) => {
    const doneDates = [...input.doneDates, addDays(input.today, 1)];
    expect(traceJourney({ ...input, doneDates })).toEqual(trace);
  });
});

test("advancing today changes no earlier day", () => {
  assertForAllInputs((input, { days }) => {
    const laterTrace = traceJourney({ ...input, today: addDays(input.today, 3) });
    expect(laterTrace.days.slice(0, days.length - 1)).toEqual(days.slice(0, -1));
  });
});
