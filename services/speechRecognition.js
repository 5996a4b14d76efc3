import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { Platform } from "react-native";

// Below API 33, `requiresOnDeviceRecognition` is only a preference and audio may be uploaded.
const MIN_ANDROID_API_LEVEL = 33;

const START_OPTIONS = {
  requiresOnDeviceRecognition: true,
  interimResults: true,
  continuous: true,
  addsPunctuation: true,
  // The library's default mode, "measurement", stays active afterwards and affects playback.
  iosCategory: {
    category: "playAndRecord",
    categoryOptions: ["defaultToSpeaker", "allowBluetooth"],
    mode: "default",
  },
};

const ERROR_CODES = {
  "language-not-supported": "unavailable",
  "no-speech": "noSpeech",
  "not-allowed": "denied",
  "service-not-allowed": "unavailable",
  "speech-timeout": "noSpeech",
};

// iOS reports on-device support only for the device language and silently uses the network for
// an unsupported one, so no other language is ever requested.
function getDeviceLanguageTag() {
  return getLocales()[0].languageTag;
}

async function checkOnDeviceSupport() {
  if (!recognizer.supportsOnDeviceRecognition()) return "unavailable";
  if (Platform.OS !== "android") return "supported";
  if (Platform.Version < MIN_ANDROID_API_LEVEL) return "unavailable";

  const { locales, installedLocales } = await recognizer.getSupportedLocales({});
  if (installedLocales.includes(getDeviceLanguageTag())) return "supported";
  return locales.includes(getDeviceLanguageTag()) ? "modelMissing" : "unavailable";
}

export const speechRecognition = {
  /** Resolves to "granted", "denied", "modelMissing" or "unavailable". */
  async requestAccess() {
    const support = await checkOnDeviceSupport();
    if (support !== "supported") return support;
    const { granted } = await recognizer.requestMicrophonePermissionsAsync();
    return granted ? "granted" : "denied";
  },

  /** Asks Android for the offline model. Valid after `requestAccess` gave "modelMissing". */
  downloadModel() {
    return recognizer.androidTriggerOfflineModelDownload({ locale: getDeviceLanguageTag() });
  },

  /**
   * Opens the microphone, biased towards the words in `vocabulary`. Requires "granted". Calls
   * `onResult({ text, isFinal })` for the current segment, then `onEnd(errorCode)` once, with null,
   * "denied", "unavailable", "noSpeech" or "interrupted". Returns a function that stops listening.
   */
  startListening({ vocabulary, onResult, onEnd }) {
    let errorCode = null;
    const subscriptions = [
      recognizer.addListener("result", ({ results, isFinal }) => {
        onResult({ text: results[0]?.transcript ?? "", isFinal });
      }),
      recognizer.addListener("error", ({ error }) => {
        errorCode = ERROR_CODES[error] ?? "interrupted";
      }),
      recognizer.addListener("end", () => {
        subscriptions.forEach((subscription) => subscription.remove());
        onEnd(errorCode);
      }),
    ];
    recognizer.start({
      ...START_OPTIONS,
      lang: getDeviceLanguageTag(),
      contextualStrings: vocabulary,
    });
    return () => recognizer.stop();
  },
};
