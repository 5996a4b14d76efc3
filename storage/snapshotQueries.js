import { insertRows, parseMissionRow, readRowsInBulk, updateRow } from "./rows";

// The SELECT statement of each table in a snapshot. Health values and sources are excluded here.
const SNAPSHOT_QUERIES = {
  missions: "SELECT * FROM missions WHERE challengeId = ?1 ORDER BY sortOrder, id",
  ticks: `SELECT challengeId, date, missionId, iif(source = 'health', 'tap', source) AS source, at
          FROM ticks
          WHERE challengeId = ?1 AND missionId IN (SELECT id FROM missions WHERE challengeId = ?1)`,
  amounts: `SELECT * FROM amounts
            WHERE challengeId = ?1 AND missionId IN (SELECT id FROM missions WHERE challengeId = ?1)
            AND source <> 'health' ORDER BY rowid`,
  dateMarks: "SELECT * FROM dateMarks WHERE challengeId = ?1",
  notes: "SELECT * FROM notes WHERE challengeId = ?1 ORDER BY date",
  guideAnswers: "SELECT * FROM guideAnswers WHERE challengeId = ?1 ORDER BY questionNo",
  media: "SELECT * FROM media WHERE challengeId = ?1 ORDER BY rowid",
  postcards: "SELECT * FROM postcards WHERE challengeId = ?1 ORDER BY rowid",
};

export const SNAPSHOT_TABLES = Object.keys(SNAPSHOT_QUERIES);

// The largest tables. Neither has a REAL column, which SQLite's JSON would round to 15 digits.
const BULK_TABLES = ["ticks", "dateMarks"];

// A merge keeps the rows of these tables from both sides. The value is the table's key column.
const UNION_KEY_COLUMNS = { media: "id", notes: "date" };

/** Reads the rows of one challenge that a snapshot holds, keyed by table name. */
export async function readSnapshotTables(connection, challengeId) {
  const tables = {};
  for (const [table, sql] of Object.entries(SNAPSHOT_QUERIES)) {
    tables[table] = BULK_TABLES.includes(table)
      ? await readRowsInBulk(connection, table, sql, [challengeId])
      : await connection.getAllAsync(sql, [challengeId]);
  }
  return { ...tables, missions: tables.missions.map(parseMissionRow) };
}

export async function readReferencedPaths(connection) {
  const rows = await connection.getAllAsync("SELECT path, thumbnailPath FROM media");
  return listMediaPaths(rows);
}

export function listMediaPaths(mediaRows) {
  const paths = mediaRows.flatMap(({ path, thumbnailPath }) => [path, thumbnailPath]);
  return [...new Set(paths)].filter((path) => path !== null);
}

function insertChallengeRows(connection, challenge, table) {
  const rows = challenge[table].map((row) => ({ ...row, challengeId: challenge.id }));
  return insertRows(connection, table, rows);
}

async function insertAllRows(connection, challenge) {
  for (const table of SNAPSHOT_TABLES) {
    const { changes } = await insertChallengeRows(connection, challenge, table);
    if (changes !== challenge[table].length) {
      throw new Error(`A key in ${table} of challenge ${challenge.id} is already in use`);
    }
  }
}

function deleteReplacedRows(connection, challenge, table) {
  const sql = `DELETE FROM ${table} WHERE challengeId = ?`;
  const keyColumn = UNION_KEY_COLUMNS[table];
  if (keyColumn) {
    const keys = JSON.stringify(challenge[table].map((row) => row[keyColumn]));
    const keyCondition = `${keyColumn} IN (SELECT value FROM json_each(?))`;
    return connection.runAsync(`${sql} AND ${keyCondition}`, [challenge.id, keys]);
  }
  // No snapshot holds health amounts, so none replaces them.
  const sourceCondition = table === "amounts" ? " AND source <> 'health'" : "";
  return connection.runAsync(sql + sourceCondition, [challenge.id]);
}

/** Inserts a snapshot's `challenge`, whose id is not stored yet. */
export async function insertChallenge(connection, challenge) {
  await insertRows(connection, "challenges", [omitTables(challenge)]);
  await insertAllRows(connection, challenge);
}

/** Replaces the stored challenge of the same id, keeping the media and notes that only it has. */
export async function replaceChallenge(connection, challenge) {
  await updateRow(connection, "challenges", challenge.id, omitTables(challenge));
  for (const table of SNAPSHOT_TABLES) await deleteReplacedRows(connection, challenge, table);
  await insertAllRows(connection, challenge);
}

/** Adds to the stored challenge of the same id the media and notes that only `challenge` has. */
export async function extendChallenge(connection, challenge) {
  for (const table of Object.keys(UNION_KEY_COLUMNS)) {
    await insertChallengeRows(connection, challenge, table);
  }
}

export function keepEarliestTrialStart(connection, date) {
  return connection.runAsync(
    "UPDATE appState SET trialStartDate = min(coalesce(trialStartDate, ?1), ?1)",
    [date],
  );
}

function omitTables(challenge) {
  return Object.fromEntries(
    Object.entries(challenge).filter(([key]) => !SNAPSHOT_TABLES.includes(key)),
  );
}
