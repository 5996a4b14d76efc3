import { inferMission } from "./inferMission.js";
import { splitMissions } from "./splitMissions.js";

const SEPARATOR_PATTERN = /[,;]\s(?:and\s)?|\s(?:and|&|\+)\s/i;
const MAX_GAP_LENGTH = 40;

/**
 * Returns the fields of `mission` with a new `spokenText`. The kind and the target change only if
 * the new wording implies different ones, so a value that the user chose survives a small edit.
 */
export function rewordMission(mission, spokenText) {
  const previous = inferMission(mission.spokenText);
  const next = inferMission(spokenText);
  const { kind } = next.kind === previous.kind ? mission : next;
  const { target, unit } =
    next.target === previous.target && next.unit === previous.unit ? mission : next;
  return { spokenText, kind, target, unit };
}

/** Joins two missions, with the words that stood between them if they are adjacent in `answerText`. */
export function joinMissionTexts(firstText, secondText, answerText) {
  const firstIndex = answerText.indexOf(firstText);
  const gapStart = firstIndex + firstText.length;
  const gapEnd = answerText.indexOf(secondText, gapStart);
  const gap = answerText.slice(gapStart, gapEnd);
  const isAdjacent =
    firstIndex !== -1 &&
    gapEnd !== -1 &&
    gap.length <= MAX_GAP_LENGTH &&
    !/[\r\n]/.test(gap) &&
    splitMissions(gap).length === 0;
  return `${firstText}${isAdjacent ? gap : " "}${secondText}`;
}

/** Splits one mission on request, at its first comma or "and" if `splitMissions` leaves it whole. */
export function forceSplitMission(text) {
  const missions = splitMissions(text);
  const separator = text.match(SEPARATOR_PATTERN);
  if (missions.length > 1) return missions;
  if (separator === null) return [text];
  return [text.slice(0, separator.index), text.slice(separator.index + separator[0].length)]
    .map((part) => part.trim())
    .filter((part) => part !== "");
}
