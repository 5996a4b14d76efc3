import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { formatRecoveryCode } from "./recoveryCode";

/** Derives every key of one cloud copy from its `secret`. See docs/encryption.md. */
export function deriveKeys(secret) {
  function deriveBytes(purpose, length) {
    return hkdf(sha256, secret, undefined, utf8ToBytes(`cairnlight/1/${purpose}`), length);
  }

  return {
    recoveryCode: formatRecoveryCode(secret),
    keyId: bytesToHex(deriveBytes("key-id", 8)),
    token: bytesToHex(deriveBytes("token", 32)),
    encryptionKey: deriveBytes("encryption", 32),
    getMediaId: ({ path, size }) => bytesToHex(deriveBytes(`media-id/${size}/${path}`, 16)),
  };
}
