export const CHALLENGE_LENGTH_DAYS = 75;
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
