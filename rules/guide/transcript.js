// A recognizer reports one segment at a time. Interim results replace each other, and after a
// final result the next one starts a new segment.
export const EMPTY_TRANSCRIPT = { finalText: "", interimText: "" };

const joinSegments = (...segments) => segments.filter((segment) => segment !== "").join(" ");

/** Applies a recognition result. An empty `text` keeps the words that were already reported. */
export function applyRecognitionResult({ finalText, interimText }, { text, isFinal }) {
  const segment = text.trim() || interimText;
  return isFinal
    ? { finalText: joinSegments(finalText, segment), interimText: "" }
    : { finalText, interimText: segment };
}

export function getTranscriptText({ finalText, interimText }) {
  return joinSegments(finalText, interimText);
}

/**
 * Replaces `previousText` at the end of `answerText` with `nextText`. A new recording starts on its
 * own line. If the user has edited the end of the answer meanwhile, the edit is kept.
 */
export function replaceDictatedText(answerText, { previousText, nextText }) {
  if (nextText === "" || !answerText.endsWith(previousText)) return answerText;
  if (previousText !== "") return answerText.slice(0, -previousText.length) + nextText;
  return answerText.trim() === "" ? nextText : `${answerText.trimEnd()}\n${nextText}`;
}
