import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from "expo-crypto";

/** AES-256-GCM over Uint8Arrays. A ciphertext is a random 12-byte IV, the data and a 16-byte tag. */
export const cipher = {
  // expo-crypto's getRandomBytes can fall back to Math.random; getRandomValues cannot.
  generateRandomBytes: (length) => getRandomValues(new Uint8Array(length)),

  async encryptBytes({ key, plaintext, additionalData }) {
    const aesKey = await AESEncryptionKey.import(key);
    const sealedData = await aesEncryptAsync(plaintext, aesKey, { additionalData });
    return sealedData.combined();
  },

  async decryptBytes({ key, ciphertext, additionalData }) {
    const aesKey = await AESEncryptionKey.import(key);
    const sealedData = AESSealedData.fromCombined(ciphertext);
    const bytes = await aesDecryptAsync(sealedData, aesKey, { additionalData });
    // Android returns a buffer of Cipher.getOutputSize bytes, which is only an upper bound.
    return bytes.slice(0, ciphertext.length - sealedData.ivSize - sealedData.tagSize);
  },
};
