import { createTaskQueue } from "../utils/createTaskQueue";
import { migrateDatabase } from "./migrations";

/**
 * Migrates `connection` and wraps it in a queue. expo-sqlite includes any concurrent query in an
 * open transaction, so every read and write must run through `read` or `write`.
 */
export async function openDatabase(connection) {
  await migrateDatabase(connection);
  await connection.execAsync("PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL");

  const enqueueTask = createTaskQueue();

  async function runTransaction(task) {
    let result;
    await connection.withTransactionAsync(async () => {
      result = await task(connection);
    });
    return result;
  }

  return {
    read: (task) => enqueueTask(() => task(connection)),
    write: (task) => enqueueTask(() => runTransaction(task)),
    waitForIdle: () => enqueueTask(() => {}),
  };
}
