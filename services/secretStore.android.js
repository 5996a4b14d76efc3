import { File, Paths } from "expo-file-system";

// plugins/withSecretBackup.js includes this file, and no other, in Android's backups.
const getFile = () => new File(Paths.document, "backup-secrets.txt");

/** One secret per line. Keystore keys are not used because they cannot leave the device. */
export const secretStore = {
  async listSecrets() {
    const file = getFile();
    if (!file.exists) return [];
    const text = await file.text();
    return text.split("\n").filter(Boolean).reverse();
  },

  async addSecret(secret) {
    const file = getFile();
    if (!file.exists) file.create();
    file.write(`\n${secret}`, { append: true });
  },
};
