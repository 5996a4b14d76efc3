export const SAVE_ERROR_MESSAGE =
  "That couldn’t be saved, so nothing has changed. Check your phone’s free space and try again.";

export const TICK_REFUSAL_MESSAGES = {
  noChallenge: "There’s no challenge under way yet.",
  finished: "This challenge has come to its end.",
  clock:
    "Your phone’s date is earlier than your Day 1. Once the date is right, your trail will be here as you left it.",
  future: "That day hasn’t arrived yet.",
  tooOld: "Only today and yesterday can be changed.",
  locked: "Your trail is waiting. Choose a plan to walk on.",
  unknownMission: "That mission isn’t part of this day.",
};
