import { createBackupQueries } from "./backupQueries.js";
import { openDatabase } from "./database.js";
import { createFeedbackQueries } from "./feedbackQueries.js";
import { createForecastQueries } from "./forecastQueries.js";

/**
 * Creates the store that the routes use. Reads resolve to null if nothing is stored. Cloud copy
 * writes are atomic, and resolve to an object that has an `errorCode` if the write was refused.
 */
export function createPostgresStore({ databaseUrl, poolSize }) {
  const database = openDatabase({ databaseUrl, poolSize });
  return {
    ...createBackupQueries(database),
    ...createFeedbackQueries(database),
    ...createForecastQueries(database),
    checkHealth: () => database.queryRows("checkHealth", "SELECT 1"),
    close: database.close,
  };
}
