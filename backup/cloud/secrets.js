import { backupEnabled } from "../../store/backup/backupSlice";
import { selectBackup } from "../../store/backup/selectors";
import BackupError from "../BackupError";
import { deriveKeys } from "./deriveKeys";
import { parseRecoveryCode, SECRET_LENGTH } from "./recoveryCode";

/** Lists the keys of every stored secret, newest first. Secrets are stored as recovery codes. */
export async function listStoredKeys(secretStore) {
  const recoveryCodes = await secretStore.listSecrets();
  return recoveryCodes.map((recoveryCode) => deriveKeys(parseRecoveryCode(recoveryCode)));
}

export async function readKeys(secretStore, keyId) {
  const storedKeys = await listStoredKeys(secretStore);
  const keys = storedKeys.find((candidate) => candidate.keyId === keyId);
  if (!keys) throw new BackupError("secretMissing", `No stored secret has keyId ${keyId}`);
  return keys;
}

export async function storeSecret(secretStore, recoveryCode) {
  const recoveryCodes = await secretStore.listSecrets();
  if (!recoveryCodes.includes(recoveryCode)) await secretStore.addSecret(recoveryCode);
}

/** Switches the cloud copy on. A secret is generated only if none is stored. */
export function enableBackup() {
  return async (dispatch, getState, { cipher, secretStore }) => {
    const storedKeys = await listStoredKeys(secretStore);
    const keys =
      storedKeys.find(({ keyId }) => keyId === selectBackup(getState()).keyId) ??
      storedKeys[0] ??
      deriveKeys(cipher.generateRandomBytes(SECRET_LENGTH));
    await storeSecret(secretStore, keys.recoveryCode);
    dispatch(backupEnabled(keys.keyId));
  };
}

export function readRecoveryCode() {
  return async (dispatch, getState, { secretStore }) => {
    const keys = await readKeys(secretStore, selectBackup(getState()).keyId);
    return keys.recoveryCode;
  };
}
