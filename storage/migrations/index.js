import StorageError from "../StorageError";
import createJourneyTables from "./001-journey-tables";

// Append only. Migration N takes `PRAGMA user_version` from N - 1 to N.
const MIGRATIONS = [createJourneyTables];

const SCHEMA_VERSION = MIGRATIONS.length;

export async function migrateDatabase(connection) {
  const { user_version: storedVersion } = await connection.getFirstAsync("PRAGMA user_version");
  if (storedVersion > SCHEMA_VERSION) {
    throw new StorageError(
      "newerVersion",
      `Database user_version ${storedVersion} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`,
    );
  }
  for (let version = storedVersion + 1; version <= SCHEMA_VERSION; version += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[version - 1]}; PRAGMA user_version = ${version}`),
    );
  }
}
