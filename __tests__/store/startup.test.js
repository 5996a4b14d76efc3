import { createRuntimeLoader } from "../../shell/runtime";
import { selectTrace } from "../../store/journey/selectors";
import { PERSISTED_STATE_KEY } from "../../store/persistence";
import { selectTheme, themeChanged } from "../../store/settings/settingsSlice";
import { createSqlConnection } from "../../test/sqlConnection";
import { createTestRuntime } from "../../test/testRuntime";

/** Returns services whose storage holds Day 40 and the dark theme. */
async function createStoredJourney() {
  const app = await createTestRuntime({ journey: { dayIndex: 40 } });
  app.dispatch(themeChanged("dark"));
  await app.store.persistor.flush();
  return app.services;
}

afterEach(() => jest.useRealTimers());

test("a settings read that takes 6 s still loads the stored state", async () => {
  const services = await createStoredJourney();
  const storedValue = await services.keyValueStorage.getItem(PERSISTED_STATE_KEY);
  jest.useFakeTimers();
  services.keyValueStorage.getItem = () =>
    new Promise((resolve) => setTimeout(resolve, 6000, storedValue));

  const loading = createRuntimeLoader(() => services).loadRuntime();
  await jest.advanceTimersByTimeAsync(7000);

  expect(selectTheme((await loading).store.getState())).toBe("dark");
});

test("a retry after a rejected read loads the stored state", async () => {
  const services = await createStoredJourney();
  jest.spyOn(services.keyValueStorage, "getItem").mockRejectedValueOnce(new Error("I/O error"));
  const loader = createRuntimeLoader(() => services);
  await expect(loader.loadRuntime()).rejects.toThrow("I/O error");

  const { store } = await loader.loadRuntime();

  expect(selectTheme(store.getState())).toBe("dark");
  expect(selectTrace(store.getState()).dayIndex).toBe(40);
});

test.each([
  ["truncated", '{"settings":"{\\"the', "corruptSettings"],
  ["invalid", JSON.stringify({ settings: '{"theme":7}' }), "corruptSettings"],
  ["newer", JSON.stringify({ _persist: '{"version":99}' }), "newerVersion"],
])("%s persisted state is not overwritten", async (name, storedValue, code) => {
  const services = await createStoredJourney();
  await services.keyValueStorage.setItem(PERSISTED_STATE_KEY, storedValue);

  await expect(createRuntimeLoader(() => services).loadRuntime()).rejects.toMatchObject({ code });

  expect(await services.keyValueStorage.getItem(PERSISTED_STATE_KEY)).toBe(storedValue);
});

test("resetting corrupt settings keeps the journey", async () => {
  const services = await createStoredJourney();
  await services.keyValueStorage.setItem(PERSISTED_STATE_KEY, JSON.stringify({ settings: "7" }));
  const loader = createRuntimeLoader(() => services);

  await loader.resetSettings();

  const { store } = await loader.loadRuntime();
  expect(selectTrace(store.getState()).dayIndex).toBe(40);
});

test("a database from a newer version is not modified", async () => {
  const services = await createStoredJourney();
  await services.connection.execAsync("PRAGMA user_version = 99");
  const expectedBytes = services.connection.exportBytes();

  await expect(createRuntimeLoader(() => services).loadRuntime()).rejects.toMatchObject({
    code: "newerVersion",
  });

  expect(Buffer.compare(services.connection.exportBytes(), expectedBytes)).toBe(0);
});

test("a file that is not a database rejects the load", async () => {
  const services = await createStoredJourney();
  services.openConnection = () => createSqlConnection(new Uint8Array(4096).fill(7));

  await expect(createRuntimeLoader(() => services).loadRuntime()).rejects.toThrow("not a database");
});
