import { insertRows } from "./rows";

/** Inserts or deletes the ticks of `missionIds` on `date`. An existing tick keeps its source. */
export function writeTicks(connection, { challengeId, date, missionIds, isTicked, source, at }) {
  if (isTicked) {
    const ticks = missionIds.map((missionId) => ({ challengeId, date, missionId, source, at }));
    return insertRows(connection, "ticks", ticks);
  }
  return connection.runAsync(
    `DELETE FROM ticks
     WHERE challengeId = ? AND date = ? AND missionId IN (SELECT value FROM json_each(?))`,
    [challengeId, date, JSON.stringify(missionIds)],
  );
}

/** Reads the ISO instant of a tick, or null if the mission is not ticked on `date`. */
export async function readTickTime(connection, { challengeId, date, missionId }) {
  const row = await connection.getFirstAsync(
    "SELECT at FROM ticks WHERE challengeId = ? AND date = ? AND missionId = ?",
    [challengeId, date, missionId],
  );
  return row?.at ?? null;
}
