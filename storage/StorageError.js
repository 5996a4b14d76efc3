/** Stored data could not be opened. `code` is "newerVersion", "otherTab" or "corruptSettings". */
export default class StorageError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = "StorageError";
    this.code = code;
  }
}
