import { readChallenges } from "../../storage/challengeQueries";
import {
  conflictChanged,
  copyDeclined,
  copyDetached,
  copyMissing,
  obsoleteCopyRemoved,
  syncErrorChanged,
} from "../../store/backup/backupSlice";
import { selectBackup, selectBackupStatus } from "../../store/backup/selectors";
import { selectChangeCount, selectHasChallenge } from "../../store/journey/selectors";
import { runExclusively } from "../runExclusively";
import { deleteStagedFiles } from "../snapshot/applySnapshot";
import { createEncryptedClient } from "./encryptedClient";
import { findStoredCopy } from "./findCopy";
import { listStoredKeys, readKeys } from "./secrets";
import { uploadCopy } from "./uploadCopy";

/** Raises a conflict for a copy that Welcome did not get to offer. */
function discoverCopy() {
  return async (dispatch, getState, { secretStore }) => {
    const [newestKeys] = await listStoredKeys(secretStore);
    const copy = await dispatch(findStoredCopy());
    const { conflict, keyId } = selectBackup(getState());
    if (conflict !== null || keyId !== null) return;
    if (copy !== null) dispatch(conflictChanged(copy));
    else if (newestKeys) dispatch(copyDeclined(newestKeys.keyId));
  };
}

function deleteObsoleteCopies() {
  return async (dispatch, getState, services) => {
    for (const { keyId, revision } of selectBackup(getState()).obsoleteCopies) {
      try {
        const keys = await readKeys(services.secretStore, keyId);
        await createEncryptedClient(services, keys).deleteCopy(revision);
      } catch (error) {
        // "conflict" means that another device now owns the copy. Neither code is retryable.
        if (!["conflict", "secretMissing"].includes(error.code)) throw error;
      }
      dispatch(obsoleteCopyRemoved(keyId));
    }
  };
}

/** Returns true if this device wrote or restored `copy`, and its database still contains it. */
async function isOwnCopy(copy, state, database) {
  const { lastSave, revision, upload } = selectBackup(state);
  if (copy.revision !== revision && copy.writeId !== upload?.writeId) return false;
  if (lastSave === null) return true;
  const challenges = await database.read(readChallenges);
  return (
    selectChangeCount(state) >= lastSave.changeCount &&
    challenges.some(({ id }) => id === lastSave.challengeId)
  );
}

/** Uploads or deletes the copy under the current secret, or raises a conflict. */
function reconcileCopy() {
  return async (dispatch, getState, services) => {
    const initialState = selectBackup(getState());
    const { conflict, keyId, mode } = initialState;
    if (mode === "off" || (conflict !== null && conflict.keyId !== keyId)) return;

    const client = createEncryptedClient(services, await readKeys(services.secretStore, keyId));
    const copy = await client.getCopy();
    const isReplaceable = copy === null || (await isOwnCopy(copy, getState(), services.database));
    // The user acted during the request, and that action schedules another sync.
    if (selectBackup(getState()) !== initialState) return;

    dispatch(conflictChanged(isReplaceable ? null : copy));
    if (copy === null) dispatch(copyMissing());

    const status = selectBackupStatus(getState());
    const revision = copy?.revision ?? null;
    if (status === "pending") await dispatch(uploadCopy(client, revision));
    if (status === "deleting") {
      await client.deleteCopy(revision);
      const isStillOff = selectBackup(getState()).mode === "deleting";
      dispatch(isStillOff ? copyDetached() : copyMissing());
    }
  };
}

function runSyncSteps() {
  return async (dispatch, getState, { backend }) => {
    await dispatch(deleteStagedFiles());
    if (backend === null || !selectHasChallenge(getState())) return;
    await dispatch(selectBackup(getState()).keyId === null ? discoverCopy() : reconcileCopy());
    await dispatch(deleteObsoleteCopies());
  };
}

/** Makes one attempt to bring the server up to date. Rejects if it needs to be retried. */
export function syncCopy() {
  return (dispatch, getState, { queryClient }) =>
    runExclusively(queryClient, async () => {
      try {
        await dispatch(runSyncSteps());
        dispatch(syncErrorChanged(null));
      } catch (error) {
        dispatch(syncErrorChanged(String(error.code ?? "storage")));
        throw error;
      }
    });
}
