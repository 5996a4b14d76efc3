import { DATE_MARK_KINDS } from "../rules/challenge/traceChallenge";
import { parseChallengeRow, parseMissionRow } from "./rows";

const SELECT_CHALLENGES =
  "SELECT * FROM challenges ORDER BY endedOn IS NULL DESC, endedOn DESC, createdAt DESC";

/** Reads all challenges, newest first. */
export async function readChallenges(connection) {
  const rows = await connection.getAllAsync(SELECT_CHALLENGES);
  return rows.map(parseChallengeRow);
}

/** Reads the open challenge, else the one that ended last, else null. */
export async function readCurrentChallenge(connection) {
  const row = await connection.getFirstAsync(`${SELECT_CHALLENGES} LIMIT 1`);
  return row ? parseChallengeRow(row) : null;
}

/** Reads the records of one challenge, in the shape of the `journey` slice. */
export async function readChallengeRecords(connection, challengeId) {
  const readRows = (sql) => connection.getAllAsync(sql, [challengeId]);
  const [missionRows, tickRows, markRows, amounts, noteRows] = await Promise.all([
    readRows("SELECT * FROM missions WHERE challengeId = ? ORDER BY sortOrder"),
    readRows(`SELECT date AS key, json_group_array(missionId) AS items
              FROM ticks WHERE challengeId = ? GROUP BY date`),
    readRows(`SELECT kind AS key, json_group_array(date) AS items
              FROM dateMarks WHERE challengeId = ? GROUP BY kind`),
    readRows("SELECT * FROM amounts WHERE challengeId = ? ORDER BY rowid"),
    readRows("SELECT date, text FROM notes WHERE challengeId = ?"),
  ]);
  return {
    missions: missionRows.map(parseMissionRow),
    ticksByDate: parseGroupedRows(tickRows),
    dateMarks: { ...createEmptyDateMarks(), ...parseGroupedRows(markRows) },
    amounts,
    notesByDate: Object.fromEntries(noteRows.map(({ date, text }) => [date, text])),
  };
}

export function createEmptyDateMarks() {
  return Object.fromEntries(DATE_MARK_KINDS.map((kind) => [kind, []]));
}

function parseGroupedRows(rows) {
  return Object.fromEntries(rows.map(({ key, items }) => [key, JSON.parse(items)]));
}

export function deleteDateMarks(connection, { challengeId, kind, dates }) {
  return connection.runAsync(
    `DELETE FROM dateMarks
     WHERE challengeId = ? AND kind = ? AND date IN (SELECT value FROM json_each(?))`,
    [challengeId, kind, JSON.stringify(dates)],
  );
}
