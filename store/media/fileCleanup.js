import { deletePendingPaths, readOrphanPaths } from "../../storage/mediaQueries";
import { commitWrite } from "../commitWrite";

/** Deletes the files at pending `paths`. On error they stay pending until the next launch. */
export function deletePendingFiles(paths) {
  return async (dispatch, getState, { logError, mediaFiles }) => {
    try {
      await Promise.all(paths.map((path) => mediaFiles.deleteFile(path)));
    } catch (error) {
      logError(error);
      return;
    }
    const write = (connection) => deletePendingPaths(connection, paths);
    await dispatch(commitWrite({ write, errorMessage: null }));
  };
}

/** Deletes the files of saves and deletes that were interrupted. Runs once per launch. */
export function deleteOrphanFiles() {
  return async (dispatch, getState, { database }) => {
    const paths = await database.read(readOrphanPaths);
    if (paths.length > 0) await dispatch(deletePendingFiles(paths));
  };
}
