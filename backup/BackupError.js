/**
 * A cloud copy or export file could not be used. `code` selects the user-facing message in
 * constants/backupMessages.js; `message` is for the log.
 */
export default class BackupError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = "BackupError";
    this.code = code;
  }
}
