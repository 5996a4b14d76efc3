import { createHash } from "node:crypto";
import { exportJourney, importJourney, pickImportFile } from "../backup/engine";
import { insertRows } from "../storage/rows";
import { SNAPSHOT_TABLES } from "../storage/snapshotQueries";
import { commitWrite } from "../store/commitWrite";
import { selectChallenge } from "../store/journey/selectors";

/** Returns `length` pseudo-random bytes that depend only on `seed`. */
export function generateBytes(seed, length) {
  return new Uint8Array(createHash("shake256", { outputLength: length }).update(seed).digest());
}

/** Inserts `rows` into `table` for the current challenge. */
export async function addRows(app, table, rows) {
  const challengeId = app.select(selectChallenge).id;
  const records = rows.map((row) => ({ challengeId, ...row }));
  const write = (connection) => insertRows(connection, table, records);
  expect(await app.dispatch(commitWrite({ write }))).toBe(true);
}

export function addPhoto(app, id, bytes = generateBytes(id, 1000)) {
  const path = `media/${id}.jpg`;
  const date = app.select(selectChallenge).startDate;
  app.services.mediaFiles.bytesByPath.set(path, bytes);
  return addRows(app, "media", [{ id, date, type: "photo", path, createdAt: `${date}T09:00:00Z` }]);
}

export function listFilePaths(app) {
  return [...app.services.mediaFiles.bytesByPath.keys()].sort();
}

/** Reads every journey row straight from SQLite, and the SHA-256 of every media file. */
export async function dumpJourney(app) {
  const { connection, mediaFiles } = app.services;
  const dump = await connection.getFirstAsync("SELECT trialStartDate FROM appState");
  for (const table of ["challenges", ...SNAPSHOT_TABLES]) {
    dump[table] = await connection.getAllAsync(`SELECT * FROM ${table} ORDER BY 1, 2, 3`);
  }
  dump.files = listFilePaths(app).map((path) => ({
    path,
    hash: createHash("sha256").update(mediaFiles.bytesByPath.get(path)).digest("hex"),
  }));
  return dump;
}

/** Runs an export thunk and resolves to the bytes of the file that it shared. */
export async function exportBytes(app, thunk = exportJourney()) {
  app.services.sharing = { shareFile: jest.fn() };
  await app.dispatch(thunk);
  expect(app.services.sharing.shareFile).toHaveBeenCalledTimes(1);
  return app.services.documents.writtenBytes;
}

export async function importBytes(app, bytes, preferredSide = "snapshot") {
  app.services.documents.pickedBytes = bytes;
  const archive = await app.dispatch(pickImportFile());
  await app.dispatch(importJourney({ archive, preferredSide }));
}
