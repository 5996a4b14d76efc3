import { randomUUID } from "node:crypto";
import { QueryClient } from "@tanstack/react-query";
import { loadSampleJourney } from "../dev/sampleJourneys";
import { refreshApp } from "../shell/lifecycle";
import { createRuntime } from "../shell/runtime";
import { selectActiveDate, selectMissionsOnDate, selectTrace } from "../store/journey/selectors";
import { setTicks } from "../store/journey/tickThunks";
import { createBackupServices } from "./backupServices";
import { createMemoryMediaFiles } from "./memoryMediaFiles";
import { createSqlConnection } from "./sqlConnection";
import { createTestClock } from "./testClock";

export function createKeyValueStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export async function createTestServices(now = "2027-01-12T09:00") {
  const connection = await createSqlConnection();
  return {
    ...createBackupServices(),
    backend: null,
    clock: createTestClock(now),
    connection,
    createId: randomUUID,
    keyValueStorage: createKeyValueStorage(),
    logError: jest.fn(),
    mediaFiles: createMemoryMediaFiles(),
    openConnection: async () => connection,
    // An infinite gcTime schedules no timer that would outlive the test.
    queryClient: new QueryClient({
      defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } },
    }),
  };
}

/** Launches the real store over `baseServices`, as the app does, and adds test helpers. */
export async function launchTestRuntime(baseServices) {
  const runtime = await createRuntime(baseServices);
  const { services, store } = runtime;
  await refreshApp(runtime);

  return {
    services,
    store,
    dispatch: store.dispatch,
    select: (selector, ...parameters) => selector(store.getState(), ...parameters),
    getTrace: () => selectTrace(store.getState()),
    /** Moves the clock and refreshes, as on a return to the foreground. */
    async resumeAt(localDateTime, timeZone) {
      services.clock.setTime(localDateTime, timeZone);
      await refreshApp(runtime);
    },
    /** Ticks the first `count` missions of `date`; all of today's by default. */
    tickMissions({ count, date = selectActiveDate(store.getState()) } = {}) {
      const missionIds = selectMissionsOnDate(store.getState(), date)
        .slice(0, count)
        .map(({ id }) => id);
      return store.dispatch(setTicks({ missionIds, date, isTicked: true }));
    },
    /** Returns a new runtime over the same storage. */
    async restartApp() {
      await store.persistor.flush();
      return launchTestRuntime(baseServices);
    },
  };
}

/**
 * By default it is 09:00 on 12 January 2027, Day 9, with Days 1 to 8 done.
 * `journey` takes the options of `generateJourneyRows`, or null for a fresh install.
 */
export async function createTestRuntime({ now, journey = {}, services } = {}) {
  const app = await launchTestRuntime({ ...(await createTestServices(now)), ...services });
  if (journey !== null) await app.dispatch(loadSampleJourney({ dayIndex: 9, ...journey }));
  return app;
}
