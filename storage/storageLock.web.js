import { logError } from "../services/logError";
import StorageError from "./StorageError";

// Long enough for the previous document to release the lock during a reload.
const LOCK_TIMEOUT_MS = 2000;

let hasLock = false;

/** Holds a Web Lock for the document's lifetime. Only one tab can open the SQLite file. */
export async function acquireStorageLock() {
  if (hasLock) return;
  await new Promise((resolve, reject) => {
    navigator.locks
      .request("cairnlight-storage", { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch((cause) => {
        reject(new StorageError("otherTab", "Another tab holds the storage lock", { cause }));
      });
  });
  hasLock = true;
  // Without this, a browser that is short of space may evict the database and the media.
  navigator.storage.persist().catch(logError);
}
