import { act, renderHook } from "@testing-library/react-native";
import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { Platform } from "react-native";
import { ServicesContext } from "../../context/ServicesContext";
import { useDictation } from "../../hooks/useDictation";
import { speechRecognition } from "../../services/speechRecognition";

const mockListeners = new Map();

jest.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "en-GB" }] }));
jest.mock("expo-router", () => ({
  useFocusEffect: (effect) => jest.requireActual("react").useEffect(effect, [effect]),
}));
jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: {
    addListener(eventName, listener) {
      mockListeners.set(eventName, listener);
      return { remove: () => mockListeners.delete(eventName) };
    },
    getSupportedLocales: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(),
  },
}));

const emitEvent = (eventName, event) => act(() => mockListeners.get(eventName)(event));
const emitResult = (transcript, isFinal) =>
  emitEvent("result", { isFinal, results: [{ transcript }] });

function setPlatform(name, version) {
  jest.replaceProperty(Platform, "OS", name);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
}

async function startDictation(stopSpeaking = async () => {}) {
  const onUpdate = jest.fn();
  const services = { logError: jest.fn(), speechRecognition, speechSynthesis: { stopSpeaking } };
  const hook = renderHook(() => useDictation({ vocabulary: [], onUpdate }), {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(async () => void hook.result.current.startListening());
  return { ...hook, getText: () => onUpdate.mock.lastCall[0].nextText };
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform("ios", "18.0");
  recognizer.supportsOnDeviceRecognition.mockReturnValue(true);
  recognizer.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: true });
});

test("recognition is on-device and in the device language", async () => {
  await startDictation();
  expect(recognizer.start).toHaveBeenCalledWith(
    expect.objectContaining({ requiresOnDeviceRecognition: true, lang: "en-GB" }),
  );
});

test.each([
  ["ios", "18.0", false, [], "unavailable"],
  ["android", 32, true, ["en-GB"], "unavailable"],
  ["android", 34, true, ["de-DE"], "modelMissing"],
])(
  "%s %s (support %s, installed %j) never starts: %s",
  async (name, version, isSupported, installedLocales, expectedCode) => {
    setPlatform(name, version);
    recognizer.supportsOnDeviceRecognition.mockReturnValue(isSupported);
    recognizer.getSupportedLocales.mockResolvedValue({ locales: ["en-GB"], installedLocales });

    const { result } = await startDictation();

    expect(result.current.errorCode).toBe(expectedCode);
    expect(recognizer.start).not.toHaveBeenCalled();
  },
);

test("Android 13 starts once the device language is installed", async () => {
  setPlatform("android", 33);
  recognizer.getSupportedLocales.mockResolvedValue({ locales: [], installedLocales: ["en-GB"] });
  await startDictation();
  expect(recognizer.start).toHaveBeenCalledTimes(1);
});

test("a refused permission is reported", async () => {
  recognizer.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
  const { result } = await startDictation();
  expect(result.current).toMatchObject({ errorCode: "denied", isListening: false });
});

test("the microphone stays closed until the guide has stopped speaking", async () => {
  let resolveStop;
  await startDictation(() => new Promise((resolve) => (resolveStop = resolve)));
  expect(recognizer.start).not.toHaveBeenCalled();

  await act(async () => resolveStop());

  expect(recognizer.start).toHaveBeenCalledTimes(1);
});

test("a pause and a missing final result erase nothing", async () => {
  const { getText } = await startDictation();
  emitResult("read ten pages", true);
  emitResult(" drink", false);
  emitResult(" drink water", false);
  emitEvent("end");
  expect(getText()).toBe("read ten pages drink water");
});

test("an empty final result keeps the interim words", async () => {
  const { getText } = await startDictation();
  emitResult("drink water", false);
  emitEvent("result", { isFinal: true, results: [] });
  expect(getText()).toBe("drink water");
});

test("an interruption ends the recording and is reported", async () => {
  const { result } = await startDictation();
  emitEvent("error", { error: "audio-capture" });
  emitEvent("end");
  expect(result.current).toMatchObject({ errorCode: "interrupted", isListening: false });
});

test("leaving the screen closes the microphone", async () => {
  const { unmount } = await startDictation();
  unmount();
  expect(recognizer.stop).toHaveBeenCalledTimes(1);
});
