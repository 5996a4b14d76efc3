import { getDevSetting, setDevSetting } from "./devSettings";

/** A secret store outside the app's own data, like an account's keychain after a reinstall. */
export const devKeychain = {
  listSecrets: async () => getDevSetting("keychainSecrets") ?? [],
  async addSecret(secret) {
    await setDevSetting("keychainSecrets", [secret, ...(await devKeychain.listSecrets())]);
  },
};
