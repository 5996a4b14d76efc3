/** Reads the media rows (`items`) and postcard rows of one challenge. */
export async function readMediaRecords(connection, challengeId) {
  const [items, postcards] = await Promise.all([
    connection.getAllAsync("SELECT * FROM media WHERE challengeId = ?", [challengeId]),
    connection.getAllAsync("SELECT * FROM postcards WHERE challengeId = ?", [challengeId]),
  ]);
  return { items, postcards };
}

// pendingFiles lists the paths that may have a file but no media row, during a save or a delete.
export function insertPendingPaths(connection, paths) {
  return connection.runAsync("INSERT OR IGNORE INTO pendingFiles SELECT value FROM json_each(?)", [
    JSON.stringify(paths),
  ]);
}

export function deletePendingPaths(connection, paths) {
  return connection.runAsync(
    "DELETE FROM pendingFiles WHERE path IN (SELECT value FROM json_each(?))",
    [JSON.stringify(paths)],
  );
}

/** Reads the pending paths that no media row references. A restore can bring a row back. */
export async function readOrphanPaths(connection) {
  const rows = await connection.getAllAsync(
    `SELECT path FROM pendingFiles WHERE NOT EXISTS (
       SELECT 1 FROM media WHERE pendingFiles.path IN (media.path, media.thumbnailPath))`,
  );
  return rows.map(({ path }) => path);
}
