import { concatBytes } from "@noble/hashes/utils.js";
import BackupError from "../BackupError";
import { runExclusively } from "../runExclusively";
import { applySnapshot, deleteStagedFiles } from "../snapshot/applySnapshot";
import { MAX_SNAPSHOT_JSON_BYTES, parseSnapshot } from "../snapshot/snapshotFormat";
import { summarizeSnapshot } from "../snapshot/traceSnapshot";
import { SNAPSHOT_ENTRY_NAME, validateMediaSize } from "./archiveFormat";
import { readZipEntry } from "./readZipEntry";
import { readZipDirectory } from "./zipDirectory";

async function readSnapshotEntry(file, entry) {
  if (entry.size > MAX_SNAPSHOT_JSON_BYTES) {
    throw new BackupError("oversizedFile", `${entry.name} has ${entry.size} bytes`);
  }
  const parts = [];
  await readZipEntry(file, entry, (bytes) => parts.push(bytes));
  return parseSnapshot(concatBytes(...parts));
}

async function openArchive(file) {
  const entries = await readZipDirectory(file);
  // An export that was extracted and zipped again has its entries inside a directory.
  const snapshotEntry = [...entries.values()].find(
    ({ name }) => name.split("/").at(-1) === SNAPSHOT_ENTRY_NAME,
  );
  if (!snapshotEntry) throw new BackupError("foreignFile", `No ${SNAPSHOT_ENTRY_NAME} entry`);
  const namePrefix = snapshotEntry.name.slice(0, -SNAPSHOT_ENTRY_NAME.length);

  const snapshot = await readSnapshotEntry(file, snapshotEntry);
  validateMediaSize(snapshot.files);
  for (const { path, size } of snapshot.files) {
    if (entries.get(namePrefix + path)?.size !== size) {
      throw new BackupError("missingEntry", `No entry ${path} of ${size} bytes`);
    }
  }
  return {
    snapshot,
    summary: summarizeSnapshot(snapshot),
    readFile: ({ path }, writeBytes) =>
      readZipEntry(file, entries.get(namePrefix + path), writeBytes),
    release: file.release,
  };
}

/**
 * Lets the user pick an export and validates it, writing nothing. Resolves to null on cancel, or
 * to an archive whose `summary` is the preview. The caller must call its `release`.
 */
export function pickImportFile() {
  return async (dispatch, getState, { documents }) => {
    const file = await documents.pickFile();
    if (file === null) return null;
    try {
      return await openArchive(file);
    } catch (error) {
      file.release();
      throw error;
    }
  };
}

export function importJourney({ archive: { snapshot, readFile }, preferredSide, onProgress }) {
  return (dispatch, getState, { queryClient }) =>
    runExclusively(queryClient, async () => {
      try {
        await dispatch(applySnapshot({ snapshot, preferredSide, readFile, onProgress }));
      } finally {
        await dispatch(deleteStagedFiles());
      }
    });
}
