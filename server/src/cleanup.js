const HOUR_MS = 3_600_000;
const CLEANUP_INTERVAL_MS = 60_000;
const CHUNK_BATCH_SIZE = 32;
const UPLOAD_RETENTION_MS = 7 * 24 * HOUR_MS;
const FORECAST_RETENTION_MS = 24 * HOUR_MS;

/** Deletes old forecasts, abandoned uploads and queued chunks. Processes may run it concurrently. */
export async function deleteExpiredData(store, now) {
  await store.deleteExpiredForecasts(now - FORECAST_RETENTION_MS);
  await store.deleteAbandonedMedia(now - UPLOAD_RETENTION_MS);
  let deletedCount;
  do {
    deletedCount = await store.deleteQueuedChunks(CHUNK_BATCH_SIZE);
  } while (deletedCount > 0);
}

/** Runs `deleteExpiredData` now and every minute. Returns the function that stops it. */
export function scheduleCleanup(store, log) {
  let pendingRun = null;

  function runCleanup() {
    pendingRun ??= deleteExpiredData(store, Date.now())
      .catch((error) => log.error({ err: error }, "Cleanup failed"))
      .finally(() => {
        pendingRun = null;
      });
  }

  runCleanup();
  const intervalId = setInterval(runCleanup, CLEANUP_INTERVAL_MS);
  return () => clearInterval(intervalId);
}
