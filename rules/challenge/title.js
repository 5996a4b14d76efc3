import { countCharacters, MAX_TITLE_LENGTH } from "../limits.js";
import { normalizeMissionText } from "./missions.js";

/** Returns "blank" or "tooLong", or null if `title` is valid. */
export function validateTitle(title) {
  if (countCharacters(title) > MAX_TITLE_LENGTH) return "tooLong";
  return normalizeMissionText(title) === "" ? "blank" : null;
}
