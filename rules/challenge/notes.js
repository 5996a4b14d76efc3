import { countCharacters, MAX_NOTE_LENGTH } from "../limits.js";

/** Returns the message for a note `text` that is too long, else null. */
export function getNoteError(text) {
  const excessCount = countCharacters(text) - MAX_NOTE_LENGTH;
  return excessCount > 0
    ? `A note can have up to ${MAX_NOTE_LENGTH} characters. This one is ${excessCount} over.`
    : null;
}
