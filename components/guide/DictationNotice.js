import MicOff from "lucide-react-native/icons/mic-off";
import { Notice } from "../ui";

const NOTICES = {
  unavailable: {
    title: "Typing works just as well",
    message:
      "This device can’t turn speech into text by itself, and your voice is never sent anywhere.",
  },
  denied: {
    title: "The microphone is off for Cairnlight",
    message: "Type your answer, or allow the microphone in your phone’s settings.",
  },
  modelMissing: {
    title: "Your phone needs its speech pack",
    message: "Tap here to download it, or type your answer.",
  },
  modelRequested: {
    title: "The speech pack is on its way",
    message: "Try the microphone again in a little while, or type your answer.",
  },
  modelError: {
    title: "The speech pack didn’t arrive",
    message: "Type your answer, or try the microphone again when you’re online.",
  },
  noSpeech: {
    title: "All quiet",
    message: "Tap the microphone when you’re ready, or type your answer.",
  },
  interrupted: {
    title: "Listening stopped",
    message: "Your words so far are kept. Tap the microphone to go on, or type the rest.",
  },
};

export default function DictationNotice({ errorCode, onDownloadModel, onOpenSettings }) {
  if (errorCode === null) return null;
  const actions = { denied: onOpenSettings, modelMissing: onDownloadModel };
  return <Notice icon={MicOff} {...NOTICES[errorCode]} onPress={actions[errorCode]} />;
}
