import { MAX_MISSION_COUNT, MAX_MISSION_LENGTH, MAX_TITLE_LENGTH } from "../limits.js";

export const MISSION_ERROR_MESSAGES = {
  blank: "Give this mission a few words first.",
  tooLong: `A mission can have up to ${MAX_MISSION_LENGTH} characters. Try a shorter wording.`,
  duplicate: "That mission is already on your list.",
  tooMany: `A challenge holds up to ${MAX_MISSION_COUNT} missions. Remove one to make room.`,
};

export const TITLE_ERROR_MESSAGES = {
  blank: "Give your challenge a name.",
  tooLong: `A name can have up to ${MAX_TITLE_LENGTH} characters.`,
};
