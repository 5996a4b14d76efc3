import { toLocalDate } from "../../rules/dates";
import { readReferencedPaths } from "../../storage/snapshotQueries";
import { pathsStaged, stagedPathsCleared } from "../../store/backup/backupSlice";
import { selectBackup } from "../../store/backup/selectors";
import { commitWrite } from "../../store/commitWrite";
import { loadJourney } from "../../store/journey/challengeThunks";
import { updateToday } from "../../store/journey/todayThunks";
import BackupError from "../BackupError";
import { createProgressCounter } from "../chunks";
import { mergeSnapshot } from "./mergeSnapshot";

// Media files are immutable and written atomically, so one that exists is already complete.
async function listMissingFiles(mediaFiles, files) {
  const missingFiles = [];
  for (const file of files) {
    const storedSize = await mediaFiles.getSize(file.path);
    if (storedSize === null) {
      missingFiles.push(file);
    } else if (storedSize !== file.size) {
      throw new BackupError("corrupt", `${file.path} has ${storedSize} bytes, not ${file.size}`);
    }
  }
  return missingFiles;
}

async function writeFiles({ mediaFiles, files, readFile, onProgress }) {
  const addProgress = createProgressCounter(files, onProgress);
  for (const file of files) {
    const writer = await mediaFiles.createWriter(file.path);
    try {
      await readFile(file, async (bytes) => {
        await writer.write(bytes);
        addProgress(bytes.length);
      });
      await writer.commit();
    } catch (error) {
      await writer.abort();
      throw error;
    }
  }
}

/**
 * Stores the missing media files of a validated `snapshot`, then merges its rows in one
 * transaction. `readFile(file, writeBytes)` streams one entry of `snapshot.files`.
 */
export function applySnapshot({ snapshot, preferredSide, readFile, onProgress }) {
  return async (dispatch, getState, { clock, mediaFiles }) => {
    const files = await listMissingFiles(mediaFiles, snapshot.files);
    dispatch(pathsStaged(files.map(({ path }) => path)));
    await writeFiles({ mediaFiles, files, readFile, onProgress });

    const today = toLocalDate(clock.now());
    const write = (connection) => mergeSnapshot(connection, { snapshot, preferredSide, today });
    if (!(await dispatch(commitWrite({ write, errorMessage: null })))) {
      throw new BackupError("storage", "The merge transaction was rolled back");
    }
    await dispatch(loadJourney());
    await dispatch(updateToday());
  };
}

/** Deletes the staged files that no media row references, unless a restore can still resume. */
export function deleteStagedFiles() {
  return async (dispatch, getState, { database, mediaFiles }) => {
    const { conflict, stagedPaths } = selectBackup(getState());
    if (conflict !== null || stagedPaths.length === 0) return;
    const referencedPaths = new Set(await database.read(readReferencedPaths));
    for (const path of stagedPaths) {
      if (!referencedPaths.has(path)) await mediaFiles.deleteFile(path);
    }
    dispatch(stagedPathsCleared());
  };
}
