import { countCharacters, MAX_NOTE_LENGTH, MAX_VIDEO_SECONDS } from "../../rules/limits";

export const CAPTURE_MESSAGES = {
  cancelled: "Nothing was chosen, so nothing has been saved.",
  tooLong: `That clip is longer than ${MAX_VIDEO_SECONDS} seconds. Trim it in your photos app, or choose another.`,
  unreadable:
    "That couldn’t be opened as a photo or clip. Choose another, or check your phone’s free space.",
  cameraError: "The camera couldn’t take that one. Check your phone’s free space and try again.",
};

export function getNoteError(text) {
  return countCharacters(text.trim()) > MAX_NOTE_LENGTH
    ? `A note can have up to ${MAX_NOTE_LENGTH.toLocaleString("en-GB")} characters.`
    : null;
}
