import BackupError from "../BackupError";
import { sumFileSizes } from "../chunks";

export const SNAPSHOT_ENTRY_NAME = "journey.json";
const MAX_ARCHIVE_MEDIA_BYTES = 64 * 1024 ** 3;

/** Throws for an archive that import would refuse, so that export never writes one. */
export function validateMediaSize(files) {
  const byteCount = sumFileSizes(files);
  if (byteCount > MAX_ARCHIVE_MEDIA_BYTES) {
    throw new BackupError("oversizedFile", `Media has ${byteCount} bytes`);
  }
}
