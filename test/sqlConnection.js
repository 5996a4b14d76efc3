import initSqlJs from "sql.js";

/**
 * An in-memory SQLite database with expo-sqlite's async API.
 * While `writeError` is set, each transaction is rolled back at commit and rejects with it.
 */
export async function createSqlConnection(fileBytes) {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);

  const connection = {
    writeError: null,
    exportBytes: () => database.export(),
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters = []) {
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },
    async getAllAsync(sql, parameters = []) {
      const statement = database.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
    async getFirstAsync(sql, parameters) {
      const [row = null] = await connection.getAllAsync(sql, parameters);
      return row;
    },
    async withTransactionAsync(task) {
      database.exec("BEGIN");
      try {
        await task();
        if (connection.writeError) throw connection.writeError;
        database.exec("COMMIT");
      } catch (error) {
        database.exec("ROLLBACK");
        throw error;
      }
    },
  };
  return connection;
}
