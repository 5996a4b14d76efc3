import * as healthKit from "@kingstinct/react-native-healthkit";
import { health } from "../../services/health.ios";

jest.mock("@kingstinct/react-native-healthkit", () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const RANGE = { startDate: new Date("2027-01-11T23:00Z"), endDate: new Date("2027-01-12T23:00Z") };

// The fields of BaseSample in @react-native-healthkit/core.
const BASE_SAMPLE = {
  uuid: "5B3F0C1E-6A0D-4C57-9A0B-0F6D1C2E7A11",
  startDate: new Date("2027-01-12T06:00Z"),
  endDate: new Date("2027-01-12T06:45Z"),
  hasUndeterminedDuration: false,
  metadata: {},
  sourceRevision: { source: { name: "Watch", bundleIdentifier: "com.apple.health.watch" } },
};

test.each([
  [false, 0, "unavailable"],
  [true, 1, "notGranted"],
  [true, 2, "readable"],
])("availability %s with request status %i is %s", async (isAvailable, status, expectedAccess) => {
  healthKit.isHealthDataAvailable.mockReturnValue(isAvailable);
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(status);
  expect(await health.getAccess()).toBe(expectedAccess);
});

test("only read access is requested", async () => {
  healthKit.isHealthDataAvailable.mockReturnValue(true);
  await health.requestAccess();
  expect(Object.keys(healthKit.requestAuthorization.mock.lastCall[0])).toEqual(["toRead"]);
});

test("a workout's duration is converted from seconds", async () => {
  const workout = {
    ...BASE_SAMPLE,
    workoutActivityType: 37,
    duration: { quantity: 2520, unit: "s" },
  };
  healthKit.queryWorkoutSamples.mockResolvedValue([{ toJSON: () => workout }]);

  expect(await health.readSamples("workout", RANGE)).toEqual([
    {
      ref: BASE_SAMPLE.uuid,
      type: "workout",
      startAt: "2027-01-12T06:00:00.000Z",
      endAt: "2027-01-12T06:45:00.000Z",
      value: 42,
      origin: "com.apple.health.watch",
    },
  ]);
});

test("water is read in millilitres whatever the preferred unit", async () => {
  healthKit.queryQuantitySamples.mockImplementation(async (type, { unit = "fl_oz_us" }) => [
    { ...BASE_SAMPLE, quantityType: type, unit, quantity: unit === "mL" ? 236.6 : 8 },
  ]);
  expect(await health.readSamples("water", RANGE)).toMatchObject([{ value: 236.6 }]);
});

test("a mindful session's minutes come from its dates", async () => {
  healthKit.queryCategorySamples.mockResolvedValue([{ ...BASE_SAMPLE, value: 0 }]);
  expect(await health.readSamples("mindful", RANGE)).toMatchObject([{ value: 45 }]);
});

test("a query has the date filter and no limit", async () => {
  healthKit.queryWorkoutSamples.mockResolvedValue([]);
  await health.readSamples("workout", RANGE);
  expect(healthKit.queryWorkoutSamples).toHaveBeenLastCalledWith({
    limit: 0,
    filter: { date: RANGE },
  });
});
