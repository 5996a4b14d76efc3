const STORAGE_KEY = "cairnlight-backup-secrets";

/**
 * An append-only list of backup secrets, newest first. This implementation uses browser storage,
 * which no account carries to another device.
 */
export const secretStore = {
  async listSecrets() {
    return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "[]");
  },

  async addSecret(secret) {
    const storedSecrets = await secretStore.listSecrets();
    localStorage.setItem(STORAGE_KEY, JSON.stringify([secret, ...storedSecrets]));
  },
};
