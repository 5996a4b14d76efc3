import { countCharacters, MAX_MISSION_COUNT, MAX_MISSION_LENGTH } from "../limits.js";

export const MISSION_KINDS = ["workout", "water", "mindful", "photo", "reading", "diet", "other"];

/** Lists the missions that count on `date`. `activeUntil` is exclusive. */
export function listActiveMissions(missions, date) {
  return missions.filter(
    ({ activeFrom, activeUntil }) =>
      activeFrom <= date && (activeUntil === null || date < activeUntil),
  );
}

/** Normalizes `text` for comparison only. Stored mission text is never normalized. */
export function normalizeMissionText(text) {
  return text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .toLowerCase();
}

/** Returns "blank", "tooLong", "duplicate" or "tooMany", or null if `text` is valid. */
export function validateMissionText(text, otherTexts) {
  if (countCharacters(text) > MAX_MISSION_LENGTH) return "tooLong";
  const normalizedText = normalizeMissionText(text);
  if (normalizedText === "") return "blank";
  if (otherTexts.map(normalizeMissionText).includes(normalizedText)) return "duplicate";
  if (otherTexts.length >= MAX_MISSION_COUNT) return "tooMany";
  return null;
}
