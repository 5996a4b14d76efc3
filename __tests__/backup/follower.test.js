import { AppState } from "react-native";
import { startBackupFollower } from "../../backup/follower";
import { loadBackupEngine } from "../../backup/loadBackupEngine";
import BackendError from "../../services/BackendError";
import { backupEnabled } from "../../store/backup/backupSlice";
import { createTestRuntime } from "../../test/testRuntime";

jest.mock("../../backup/loadBackupEngine", () => ({ loadBackupEngine: jest.fn() }));

let app;
let runSync;
let stopFollower;

beforeEach(async () => {
  app = await createTestRuntime({ services: { backend: {} } });
  await app.store.persistor.flush();
  jest.useFakeTimers({ now: 0 });
  runSync = jest.fn();
  loadBackupEngine.mockReset().mockResolvedValue({ syncCopy: () => runSync });
  stopFollower = startBackupFollower(app);
});

afterEach(() => {
  stopFollower();
  jest.useRealTimers();
});

async function enableBackup() {
  app.dispatch(backupEnabled("key"));
  await jest.advanceTimersByTimeAsync(0);
  expect(runSync).toHaveBeenCalledTimes(1);
}

test("the engine is not loaded while the copy is off", async () => {
  await app.tickMissions();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(loadBackupEngine).not.toHaveBeenCalled();
});

test("a series of ticks causes one sync, three seconds after the last", async () => {
  await enableBackup();
  for (const count of [1, 2, 3]) {
    await app.tickMissions({ count });
    await jest.advanceTimersByTimeAsync(2999);
  }
  expect(runSync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(runSync).toHaveBeenCalledTimes(2);
});

test("leaving the app syncs without the debounce", async () => {
  await enableBackup();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  handleAppStateChange("background");
  await jest.advanceTimersByTimeAsync(0);
  expect(runSync).toHaveBeenCalledTimes(2);
});

test("the retry delay doubles up to five minutes", async () => {
  const attemptTimes = [];
  runSync.mockImplementation(async () => {
    attemptTimes.push(Date.now() / 1000);
    throw new BackendError("unreachable", "Simulated timeout");
  });
  await enableBackup();
  await jest.advanceTimersByTimeAsync(1_200_000);
  expect(attemptTimes).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

test("a retry waits for Retry-After", async () => {
  runSync.mockRejectedValueOnce(new BackendError("rateLimited", "429", { retryAfterMs: 30_000 }));
  await enableBackup();
  await jest.advanceTimersByTimeAsync(29_999);
  expect(runSync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(runSync).toHaveBeenCalledTimes(2);
});
