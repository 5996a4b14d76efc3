import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** The interface and byte layout of services/cipher.js over Node's crypto module. */
export const nodeCipher = {
  generateRandomBytes: (length) => new Uint8Array(randomBytes(length)),
  async encryptBytes({ key, plaintext, additionalData }) {
    const iv = randomBytes(IV_LENGTH);
    const cipher = createCipheriv("aes-256-gcm", key, iv).setAAD(additionalData);
    const parts = [iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    return new Uint8Array(Buffer.concat(parts));
  },
  async decryptBytes({ key, ciphertext, additionalData }) {
    const decipher = createDecipheriv("aes-256-gcm", key, ciphertext.subarray(0, IV_LENGTH))
      .setAAD(additionalData)
      .setAuthTag(ciphertext.subarray(-TAG_LENGTH));
    const parts = [decipher.update(ciphertext.subarray(IV_LENGTH, -TAG_LENGTH)), decipher.final()];
    return new Uint8Array(Buffer.concat(parts));
  },
};

export function createMemorySecretStore(initialSecrets = []) {
  const secrets = [...initialSecrets];
  return {
    listSecrets: async () => [...secrets],
    addSecret: async (secret) => void secrets.unshift(secret),
  };
}

/** `pickFile` resolves to `pickedBytes`. `writtenBytes` is the last completed temporary file. */
function createMemoryDocuments() {
  const documents = {
    pickedBytes: null,
    writtenBytes: null,
    async pickFile() {
      if (documents.pickedBytes === null) return null;
      const bytes = new Uint8Array(documents.pickedBytes);
      return {
        size: bytes.length,
        readChunk: async (offset, length) => bytes.slice(offset, offset + length),
        release() {},
      };
    },
    createTemporaryFile() {
      const chunks = [];
      return {
        write: (bytes) => chunks.push(Buffer.from(bytes)),
        getUri() {
          documents.writtenBytes = new Uint8Array(Buffer.concat(chunks));
          return "memory://export";
        },
        release() {},
      };
    },
  };
  return documents;
}

export function createBackupServices() {
  return {
    cipher: nodeCipher,
    documents: createMemoryDocuments(),
    secretStore: createMemorySecretStore(),
  };
}
