import { randomUUID } from "expo-crypto";
import {
  getAllInternetCredentialServers,
  getInternetCredentials,
  setInternetCredentials,
} from "react-native-keychain";

const ITEM_SUFFIX = ".backup.cairnlight";
const OPTIONS = { cloudSync: true };

/**
 * One iCloud Keychain item per secret, under a unique name, so an item that syncs late never
 * collides with a new one. The library can list synchronized items only of the internet class.
 */
export const secretStore = {
  async listSecrets() {
    const itemNames = await getAllInternetCredentialServers(OPTIONS);
    const items = await Promise.all(
      itemNames
        .filter((name) => name.endsWith(ITEM_SUFFIX))
        .sort()
        .reverse()
        .map((name) => getInternetCredentials(name, OPTIONS)),
    );
    return items.map(({ password }) => password);
  },

  async addSecret(secret) {
    const itemName = `${Date.now()}-${randomUUID()}${ITEM_SUFFIX}`;
    await setInternetCredentials(itemName, "Cairnlight recovery code", secret, OPTIONS);
  },
};
