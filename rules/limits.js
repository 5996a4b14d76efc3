export const CHALLENGE_LENGTH_DAYS = 75;
export const MILESTONE_DAY_INDEXES = [25, 50];
export const MAX_GRACE_ALLOWANCE = 5;
export const MAX_MISSION_COUNT = 30;
export const MAX_MISSION_LENGTH = 500;
export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 5000;
export const MAX_FEEDBACK_LENGTH = 5000;
export const MAX_ANSWER_LENGTH = 20000;
export const MAX_VIDEO_SECONDS = 15;

/** Counts code points, the unit of every text limit above. */
export function countCharacters(text) {
  return [...text].length;
}

const MEBIBYTE = 1024 * 1024;

// Cloud copy limits. Byte counts refer to ciphertext, before any base64 encoding.
export const MAX_SEALED_TITLE_BYTES = 3072;
export const MAX_SNAPSHOT_BYTES = 6 * MEBIBYTE;
export const MAX_CHUNK_BYTES = MEBIBYTE;
export const MAX_CHUNKS_PER_MEDIA = 8192;
export const MAX_BACKUP_MEDIA_COUNT = 10_000;
export const MAX_BACKUP_MEDIA_BYTES = 10 * 1024 * MEBIBYTE;
