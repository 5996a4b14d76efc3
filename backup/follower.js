import { AppState } from "react-native";
import { selectBackup, selectHasBackupConflict } from "../store/backup/selectors";
import { selectChangeCount } from "../store/journey/selectors";
import { subscribeToSelector } from "../store/subscribeToSelector";
import { loadBackupEngine } from "./loadBackupEngine";

const DEBOUNCE_MS = 3000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Returns false if a sync would do nothing, so that the engine need not be loaded. */
async function isSyncRequired(state, { backend, secretStore }) {
  const { keyId, mode, obsoleteCopies, stagedPaths } = selectBackup(state);
  if (stagedPaths.length > 0) return true;
  if (backend === null) return false;
  if (mode !== "off" || obsoleteCopies.length > 0) return true;
  return keyId === null && (await secretStore.listSecrets()).length > 0;
}

/** Syncs the cloud copy after changes, with backoff on errors. Returns the unsubscribe function. */
export function startBackupFollower({ store, services }) {
  let timeoutId;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isStopped = false;

  function scheduleSync(delayMs) {
    clearTimeout(timeoutId);
    if (!isStopped) timeoutId = setTimeout(runSync, delayMs);
  }

  async function runSync() {
    clearTimeout(timeoutId);
    try {
      if (!(await isSyncRequired(store.getState(), services))) return;
      const { syncCopy } = await loadBackupEngine();
      await store.dispatch(syncCopy());
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch (error) {
      services.logError(error);
      scheduleSync(Math.max(retryDelayMs, error.retryAfterMs ?? 0));
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  const selectMode = (state) => selectBackup(state).mode;
  const unsubscribers = [
    subscribeToSelector(store, selectChangeCount, () => scheduleSync(DEBOUNCE_MS)),
    subscribeToSelector(store, selectMode, () => scheduleSync(0)),
    subscribeToSelector(store, selectHasBackupConflict, () => scheduleSync(0)),
  ];
  // Timers stop in the background, so leaving the app starts a pending sync without one.
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "background") runSync();
    if (appState === "active") scheduleSync(DEBOUNCE_MS);
  });
  scheduleSync(DEBOUNCE_MS);

  return () => {
    isStopped = true;
    clearTimeout(timeoutId);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    appStateSubscription.remove();
  };
}
