import { fileURLToPath } from "node:url";
import { runner as runMigrations } from "node-pg-migrate";
import { Client, Pool } from "pg";
import { ApiError } from "../errors.js";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

// Together these stay under the app's 15 s timeout.
const CONNECT_TIMEOUT_MS = 4000;
const QUERY_TIMEOUT_MS = 10_000;

// SQLSTATE classes that mean a defect in a query: data exception, constraint violation, syntax or
// access rule, and PL/pgSQL error. Every other error is treated as an outage.
const QUERY_DEFECT_PATTERN = /^(22|23|42|P0)/;

/** Applies pending migrations to the connection's current schema, one process at a time. */
export async function migrateDatabase(databaseUrl) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    const { rows } = await client.query("SELECT current_schema() AS name");
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      schema: rows[0].name,
      migrationsTable: "migrations",
      singleTransaction: true,
      advisoryLockMode: "wait",
      log: () => {},
    });
  } finally {
    await client.end();
  }
}

/** Opens a connection pool. During an outage, queries reject with the "unavailable" ApiError. */
export function openDatabase({ databaseUrl, poolSize }) {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    max: poolSize,
  });
  // The pool discards an idle connection that errors. Without a listener the process would exit.
  pool.on("error", () => {});

  /** Runs `text` as the prepared statement `name`. */
  async function queryRows(name, text, values) {
    try {
      return (await pool.query({ name, text, values })).rows;
    } catch (cause) {
      if (QUERY_DEFECT_PATTERN.test(cause.code)) throw cause;
      throw new ApiError("unavailable", { cause });
    }
  }

  /** Resolves to the `value` column of the first row, or null if there is no row. */
  async function queryValue(name, text, values) {
    const [row] = await queryRows(name, text, values);
    return row?.value ?? null;
  }

  return { queryRows, queryValue, close: () => pool.end() };
}
