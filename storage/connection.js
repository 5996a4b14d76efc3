import { openDatabaseAsync } from "expo-sqlite";
import { acquireStorageLock } from "./storageLock";

let connection = null;

/**
 * Opens the SQLite file once per process and never closes it: on Android the widget task shares
 * the native handle, and releasing a second wrapper would close it for both.
 */
export async function openConnection() {
  if (connection === null) {
    await acquireStorageLock();
    connection = await openDatabaseAsync("cairnlight.db");
  }
  return connection;
}
