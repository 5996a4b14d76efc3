const { randomBytes } = require("node:crypto");
const { Client } = require("pg");

/** False if PostgreSQL tests can run, else the reason to skip them. */
const POSTGRES_SKIP_REASON = process.env.DATABASE_URL
  ? false
  : "Skipped PostgreSQL: DATABASE_URL is not set";

/** Creates an empty schema in DATABASE_URL. Connections to `databaseUrl` use only that schema. */
async function createScratchSchema() {
  const name = `cairnlight_test_${randomBytes(8).toString("hex")}`;
  const url = new URL(process.env.DATABASE_URL);
  url.searchParams.set("options", `-c search_path=${name}`);

  const client = new Client({ connectionString: url.href });
  await client.connect();
  await client.query(`CREATE SCHEMA ${name}`);
  const queryRows = async (text, values) => (await client.query(text, values)).rows;

  url.searchParams.set("application_name", name);
  return {
    databaseUrl: url.href,
    queryRows,

    /** Terminates only the connections opened with `databaseUrl`, and waits for them to end. */
    terminateConnections: () =>
      queryRows(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE application_name = $1",
        [name],
      ),

    /** Resolves to every row of every table as text. As in pg_dump, bytea values are hex. */
    async dumpDatabase() {
      const tables = await queryRows("SELECT tablename FROM pg_tables WHERE schemaname = $1", [
        name,
      ]);
      const lines = [];
      for (const { tablename } of tables) {
        const rows = await queryRows(`SELECT entry::text AS line FROM ${tablename} AS entry`);
        lines.push(...rows.map(({ line }) => `${tablename} ${line}`));
      }
      return lines.join("\n");
    },

    async dropSchema() {
      await client.query(`DROP SCHEMA ${name} CASCADE`);
      await client.end();
    },
  };
}

module.exports = { createScratchSchema, POSTGRES_SKIP_REASON };
