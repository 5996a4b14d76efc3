import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  queryWorkoutSamples,
  requestAuthorization,
} from "@kingstinct/react-native-healthkit";
import { openURL } from "expo-linking";
import { countMinutesBetween } from "../rules/health/samples";

const WATER_TYPE = "HKQuantityTypeIdentifierDietaryWater";
const MINDFUL_TYPE = "HKCategoryTypeIdentifierMindfulSession";
const AUTHORIZATION = { toRead: ["HKWorkoutTypeIdentifier", WATER_TYPE, MINDFUL_TYPE] };
const SECONDS_PER_MINUTE = 60;

const READERS = {
  workout: {
    runQuery: async (options) =>
      (await queryWorkoutSamples(options)).map((proxy) => proxy.toJSON()),
    getValue: ({ duration }) => duration.quantity / SECONDS_PER_MINUTE,
  },
  water: {
    // Without `unit`, HealthKit answers in the user's preferred unit.
    runQuery: (options) => queryQuantitySamples(WATER_TYPE, { ...options, unit: "mL" }),
    getValue: ({ quantity }) => quantity,
  },
  mindful: {
    runQuery: (options) => queryCategorySamples(MINDFUL_TYPE, options),
    getValue: ({ startDate, endDate }) => countMinutesBetween(startDate, endDate),
  },
};

/** The HealthKit implementation of the interface in health.js. */
export const health = {
  name: "Apple Health",
  accessHelp:
    "In the Health app, tap your picture, then Apps, then Cairnlight, and turn on Workouts, Water and Mindful Minutes.",

  // HealthKit does not disclose a refused read: it is "readable" and returns no samples.
  async getAccess() {
    if (!isHealthDataAvailable()) return "unavailable";
    const status = await getRequestStatusForAuthorization(AUTHORIZATION);
    return status === AuthorizationRequestStatus.unnecessary ? "readable" : "notGranted";
  },

  async requestAccess() {
    if (isHealthDataAvailable()) await requestAuthorization(AUTHORIZATION);
  },

  async readSamples(type, range) {
    const { runQuery, getValue } = READERS[type];
    // A limit of 0 returns every sample, so there is no paging.
    const samples = await runQuery({ limit: 0, filter: { date: range } });
    return samples.map((sample) => ({
      ref: sample.uuid,
      type,
      startAt: sample.startDate.toISOString(),
      endAt: sample.endDate.toISOString(),
      value: getValue(sample),
      origin: sample.sourceRevision.source.bundleIdentifier,
    }));
  },

  openStore: () => openURL("x-apple-health://"),
};
