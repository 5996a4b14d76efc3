import * as Speech from "expo-speech";

const VOICE_OPTIONS = { language: "en-GB", rate: 0.95 };

export const speechSynthesis = {
  /** Resolves when the utterance ends. An error also resolves, since `text` is always on screen. */
  speakText(text, { onStart }) {
    return new Promise((resolve) => {
      const onEnd = () => resolve();
      Speech.speak(text, {
        ...VOICE_OPTIONS,
        onStart,
        onDone: onEnd,
        onStopped: onEnd,
        onError: onEnd,
      });
    });
  },
  stopSpeaking: () => Speech.stop(),
};
