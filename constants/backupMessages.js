const STORAGE_MESSAGE =
  "That couldn’t be finished, so nothing has changed. Check your phone’s free space and try again.";

const ERROR_MESSAGES = {
  codeLength: "A recovery code has 32 letters and digits, in eight groups of four.",
  codeTypo: "One of those characters isn’t quite right. Check the code and try again.",
  codeInUse: "This phone already uses that code.",
  conflict: "Another phone has just updated this copy. Take a look, then choose again.",
  corrupt: "Part of this copy is damaged, so it wasn’t used. Nothing on this phone has changed.",
  foreignFile: "That isn’t a Cairnlight export. Look for a .zip file named “cairnlight-journey”.",
  missingEntry: "A photo or clip is missing from that file. Try the original export.",
  newerVersion: "This copy comes from a newer Cairnlight. Update the app, then try again.",
  noCopy: "There’s no cloud copy for this code. It may have been switched off.",
  oversizedFile: "That’s more than an export can hold: 64 MB of records and 64 GB of media.",
  quotaExceeded:
    "Your days are saved, but the cloud copy has no room for your newest pictures. Delete a few clips to make some.",
  rateLimited: "The server is busy just now. Try again in a minute.",
  secretMissing: "This phone no longer has your recovery code. Enter it to carry on.",
  tooLarge: "Your journey has more records than one copy can hold.",
  truncatedFile: "That file is cut off. Download or copy it again, then try once more.",
  unreachable: "The server couldn’t be reached. Check your connection and try again.",
};

const SYNC_RETRY_MESSAGE =
  "The cloud couldn’t be updated just now. Cairnlight will keep trying by itself.";
const ACTIONABLE_SYNC_CODES = ["quotaExceeded", "secretMissing", "tooLarge"];

export const NO_BACKEND_MESSAGE =
  "This build of Cairnlight has no server, so it keeps no cloud copy. You can still move your journey as a file.";

export function getBackupErrorMessage(error) {
  return ERROR_MESSAGES[error.code] ?? STORAGE_MESSAGE;
}

export function getSyncErrorMessage(code) {
  return ACTIONABLE_SYNC_CODES.includes(code) ? ERROR_MESSAGES[code] : SYNC_RETRY_MESSAGE;
}
