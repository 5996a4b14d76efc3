const HOUR_MS = 3_600_000;
const UPLOAD_RETENTION_MS = 7 * 24 * HOUR_MS;
const FORECAST_RETENTION_MS = 24 * HOUR_MS;

/** Deletes abandoned uploads and old forecasts. Any number of processes may run it at once. */
export async function deleteExpiredData(store, now) {
  await store.deleteExpiredForecasts(now - FORECAST_RETENTION_MS);
  await store.deleteAbandonedMedia(now - UPLOAD_RETENTION_MS);
}

/** Runs `deleteExpiredData` now and every hour. Returns the function that stops it. */
export function scheduleCleanup(store, log) {
  function runCleanup() {
    deleteExpiredData(store, Date.now()).catch((error) =>
      log.error({ err: error }, "Cleanup failed"),
    );
  }
  runCleanup();
  const intervalId = setInterval(runCleanup, HOUR_MS);
  return () => clearInterval(intervalId);
}
