import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { AppState } from "react-native";
import { useServices } from "../context/ServicesContext";
import {
  applyRecognitionResult,
  EMPTY_TRANSCRIPT,
  getTranscriptText,
} from "../rules/guide/transcript";

/**
 * Runs one recording at a time, and calls `onUpdate({ previousText, nextText })` as its text grows.
 * The microphone closes when the screen loses focus or the app goes to the background.
 */
export function useDictation({ vocabulary, onUpdate }) {
  const { logError, speechRecognition, speechSynthesis } = useServices();
  const [isListening, setIsListening] = useState(false);
  const [errorCode, setErrorCode] = useState(null);
  const recordingRef = useRef(null);

  function finishRecording(code) {
    recordingRef.current = null;
    setIsListening(false);
    setErrorCode(code);
  }

  function createResultHandler() {
    let transcript = EMPTY_TRANSCRIPT;
    return (result) => {
      const previousText = getTranscriptText(transcript);
      transcript = applyRecognitionResult(transcript, result);
      onUpdate({ previousText, nextText: getTranscriptText(transcript) });
    };
  }

  async function startListening() {
    if (recordingRef.current !== null) return;
    const recording = { isStopped: false, stopRecognizer: null };
    recordingRef.current = recording;
    setErrorCode(null);
    setIsListening(true);
    try {
      const access = await speechRecognition.requestAccess();
      await speechSynthesis.stopSpeaking();
      if (access !== "granted") finishRecording(access);
      else if (recording.isStopped) finishRecording(null);
      else {
        recording.stopRecognizer = speechRecognition.startListening({
          vocabulary,
          onResult: createResultHandler(),
          onEnd: (code) => finishRecording(recording.isStopped ? null : code),
        });
      }
    } catch (error) {
      logError(error);
      finishRecording("unavailable");
    }
  }

  const stopListening = useCallback(() => {
    const recording = recordingRef.current;
    if (recording === null || recording.isStopped) return;
    recording.isStopped = true;
    recording.stopRecognizer?.();
  }, []);

  async function downloadModel() {
    setErrorCode("modelRequested");
    try {
      await speechRecognition.downloadModel();
    } catch (error) {
      logError(error);
      setErrorCode("modelError");
    }
  }

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener("change", (appState) => {
        // Android also reports "background" during the permission prompt, before recording starts.
        if (appState === "background" && recordingRef.current?.stopRecognizer) stopListening();
      });
      return () => {
        subscription.remove();
        stopListening();
      };
    }, [stopListening]),
  );

  return { isListening, errorCode, startListening, stopListening, downloadModel };
}
