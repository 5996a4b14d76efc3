import { GUIDE_QUESTIONS } from "../constants/guideQuestions";
import { speechRecognition } from "../services/speechRecognition";
import { getDevSetting, setDevSetting } from "./devSettings";

const DEFAULT_RESULT_INTERVAL_MS = 220;
const PAUSE_MARKER = "|";

const SAMPLE_SCRIPTS = new Map([
  [
    GUIDE_QUESTIONS.missions.vocabulary,
    "I want to read ten pages | drink two litres of water and call my sister",
  ],
  [GUIDE_QUESTIONS.photos.vocabulary, "yes please, on Sundays"],
  [GUIDE_QUESTIONS.policy.vocabulary, "give me two grace days"],
]);

/** Lists one interim result per word. Each segment but the last ends with a final result. */
function listResults(script) {
  const segments = script.split(PAUSE_MARKER).map((segment) => segment.match(/\S+/g) ?? []);
  return segments.flatMap((words, segmentIndex) =>
    words.map((_, wordIndex) => ({
      text: words.slice(0, wordIndex + 1).join(" "),
      isFinal: wordIndex === words.length - 1 && segmentIndex < segments.length - 1,
    })),
  );
}

function playScript({ vocabulary, onResult, onEnd }) {
  const results = listResults(getDevSetting("voiceScript") || SAMPLE_SCRIPTS.get(vocabulary));
  const errorCode = results.length === 0 ? "noSpeech" : null;
  const intervalMs = getDevSetting("voiceIntervalMs") ?? DEFAULT_RESULT_INTERVAL_MS;
  const timer = setInterval(emitNextResult, intervalMs);

  function stopListening() {
    clearInterval(timer);
    onEnd(errorCode);
  }

  function emitNextResult() {
    if (results.length > 0) onResult(results.shift());
    else stopListening();
  }

  return stopListening;
}

const getAccess = () => getDevSetting("voiceAccess") ?? "granted";

/**
 * A stand-in for services/speechRecognition, with the dev settings `voiceAccess`, `voiceScript`
 * and `voiceIntervalMs`. A `voiceAccess` of "device" delegates to the real service.
 */
export const scriptedVoice = {
  async requestAccess() {
    return getAccess() === "device" ? speechRecognition.requestAccess() : getAccess();
  },
  downloadModel() {
    if (getAccess() === "device") return speechRecognition.downloadModel();
    return setDevSetting("voiceAccess", "granted");
  },
  startListening(options) {
    return getAccess() === "device"
      ? speechRecognition.startListening(options)
      : playScript(options);
  },
};
