import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes } from "@noble/hashes/utils.js";
import { base32crockford } from "@scure/base";
import BackupError from "../BackupError";

export const SECRET_LENGTH = 16;
const CHECKSUM_LENGTH = 4;
const CODE_LENGTH = 32;

function encodeSecret(secret) {
  const checksum = sha256(secret).subarray(0, CHECKSUM_LENGTH);
  return base32crockford.encode(concatBytes(secret, checksum));
}

/** Formats `secret` and its checksum as eight groups of four Crockford base32 characters. */
export function formatRecoveryCode(secret) {
  return encodeSecret(secret).match(/.{4}/g).join("-");
}

/** Returns the secret in `text`, ignoring case and separators and reading O as 0, I and L as 1. */
export function parseRecoveryCode(text) {
  const characters = text
    .normalize("NFKC")
    .replace(/[^\p{L}\p{N}]/gu, "")
    .toUpperCase();
  if (characters.length !== CODE_LENGTH) {
    throw new BackupError(
      "codeLength",
      `Expected ${CODE_LENGTH} characters, received ${characters.length}`,
    );
  }
  if (/[^0-9A-TV-Z]/.test(characters)) {
    throw new BackupError("codeTypo", "A character is outside the base32 alphabet");
  }
  const bytes = base32crockford.decode(characters);
  const secret = bytes.slice(0, SECRET_LENGTH);
  if (encodeSecret(secret) !== base32crockford.encode(bytes)) {
    throw new BackupError("codeTypo", "Checksum mismatch");
  }
  return secret;
}
