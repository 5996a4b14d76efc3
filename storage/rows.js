/** The columns of each journey table, parents first. Column names equal record field names. */
const TABLE_COLUMNS = {
  challenges: [
    "id",
    "title",
    "startDate",
    "policy",
    "graceAllowance",
    "sceneId",
    "photoSchedule",
    "endedOn",
    "createdAt",
  ],
  missions: [
    "id",
    "challengeId",
    "spokenText",
    "kind",
    "target",
    "unit",
    "sortOrder",
    "healthLinked",
    "activeFrom",
    "activeUntil",
  ],
  ticks: ["challengeId", "date", "missionId", "source", "at"],
  amounts: ["id", "challengeId", "date", "missionId", "value", "unit", "source", "at"],
  dateMarks: ["challengeId", "kind", "date"],
  notes: ["challengeId", "date", "text"],
  guideAnswers: ["challengeId", "questionNo", "transcript", "editedText"],
  media: [
    "id",
    "challengeId",
    "date",
    "type",
    "path",
    "thumbnailPath",
    "width",
    "height",
    "durationSec",
    "note",
    "createdAt",
  ],
  postcards: ["id", "challengeId", "date", "template", "dayIndex", "createdAt"],
  healthDecisions: ["date", "sampleRef", "sampleType", "startAt", "endAt", "value", "missionId"],
};

/**
 * Inserts `records` with one statement, skipping those whose key already exists.
 * Booleans are stored as 0 or 1, objects as JSON text and absent fields as NULL.
 */
export function insertRows(connection, table, records) {
  const columns = TABLE_COLUMNS[table];
  const values = columns.map((column) => `record.value ->> '${column}'`);
  // "WHERE true" resolves SQLite's parsing ambiguity between a join and ON CONFLICT.
  return connection.runAsync(
    `INSERT INTO ${table} (${columns.join(", ")})
     SELECT ${values.join(", ")} FROM json_each(?) AS record WHERE true
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(records)],
  );
}

/** Sets the columns named in `changes` on the row of `table` whose id is `id`. */
export function updateRow(connection, table, id, changes) {
  const assignments = TABLE_COLUMNS[table]
    .filter((column) => column in changes)
    .map((column) => `${column} = ?1 ->> '${column}'`);
  return connection.runAsync(`UPDATE ${table} SET ${assignments.join(", ")} WHERE id = ?2`, [
    JSON.stringify(changes),
    id,
  ]);
}

/**
 * Reads the rows of `table` that `sql` selects. They cross the bridge as one JSON text, which is
 * several times faster than column by column.
 */
export async function readRowsInBulk(connection, table, sql, parameters) {
  const entries = TABLE_COLUMNS[table].map((column) => `'${column}', ${column}`);
  const { json } = await connection.getFirstAsync(
    `SELECT json_group_array(json_object(${entries.join(", ")})) AS json FROM (${sql})`,
    parameters,
  );
  return JSON.parse(json);
}

export function deleteRow(connection, table, id) {
  return connection.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]);
}

export function parseChallengeRow(row) {
  return { ...row, photoSchedule: JSON.parse(row.photoSchedule) };
}

export function parseMissionRow(row) {
  return { ...row, healthLinked: row.healthLinked === 1 };
}
