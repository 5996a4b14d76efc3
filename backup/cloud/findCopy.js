import { conflictChanged, syncErrorChanged } from "../../store/backup/backupSlice";
import { selectBackup } from "../../store/backup/selectors";
import BackupError from "../BackupError";
import { deriveKeys } from "./deriveKeys";
import { createEncryptedClient } from "./encryptedClient";
import { parseRecoveryCode } from "./recoveryCode";
import { listStoredKeys, storeSecret } from "./secrets";

/** Resolves to the latest copy of any stored secret, or null. Rejects if a lookup is inconclusive. */
export function findStoredCopy() {
  return async (dispatch, getState, services) => {
    const storedKeys = await listStoredKeys(services.secretStore);
    const results = await Promise.all(
      storedKeys.map((keys) => createEncryptedClient(services, keys).getCopy()),
    );
    const copies = results.filter((copy) => copy !== null);
    copies.sort((first, second) => second.savedOn.localeCompare(first.savedOn));
    return copies[0] ?? null;
  };
}

/** Looks up the recovery code in `text`, stores its secret and offers its copy as a conflict. */
export function submitRecoveryCode(text) {
  return async (dispatch, getState, services) => {
    const keys = deriveKeys(parseRecoveryCode(text));
    const { errorCode, keyId, mode } = selectBackup(getState());
    if (mode !== "off" && keys.keyId === keyId) {
      if (errorCode !== "secretMissing") {
        throw new BackupError("codeInUse", `keyId ${keyId} is the current one`);
      }
      await storeSecret(services.secretStore, keys.recoveryCode);
      dispatch(syncErrorChanged(null));
      return;
    }
    const copy = await createEncryptedClient(services, keys).getCopy();
    if (copy === null) throw new BackupError("noCopy", `keyId ${keys.keyId} has no copy`);
    await storeSecret(services.secretStore, keys.recoveryCode);
    dispatch(conflictChanged(copy));
  };
}
