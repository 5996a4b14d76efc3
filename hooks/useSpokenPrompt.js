import { useCallback, useEffect, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../context/ServicesContext";
import { guideMuteToggled, selectIsGuideMuted } from "../store/settings/settingsSlice";

/** Speaks `prompt` on mount and on unmuting, and stops on unmount and on muting. */
export function useSpokenPrompt(prompt) {
  const dispatch = useDispatch();
  const { logError, speechSynthesis } = useServices();
  const isMuted = useSelector(selectIsGuideMuted);
  // Earlier questions stay mounted in the stack, and must not speak when a later one unmutes.
  const [wasMutedOnMount] = useState(isMuted);
  const [isSpeaking, setIsSpeaking] = useState(false);
  const pendingCountRef = useRef(0);

  const speakPrompt = useCallback(async () => {
    pendingCountRef.current += 1;
    await speechSynthesis.speakText(prompt, { onStart: () => setIsSpeaking(true) }).catch(logError);
    pendingCountRef.current -= 1;
    if (pendingCountRef.current === 0) setIsSpeaking(false);
  }, [logError, prompt, speechSynthesis]);

  // The synthesizer is shared, so an unconditional stop could cut off another screen's prompt.
  const stopSpeaking = useCallback(async () => {
    if (pendingCountRef.current > 0) await speechSynthesis.stopSpeaking().catch(logError);
  }, [logError, speechSynthesis]);

  useEffect(() => {
    if (!wasMutedOnMount) speakPrompt();
    return () => void stopSpeaking();
  }, [speakPrompt, stopSpeaking, wasMutedOnMount]);

  function toggleMute() {
    dispatch(guideMuteToggled());
    if (isMuted) speakPrompt();
    else stopSpeaking();
  }

  return {
    isMuted,
    isSpeaking,
    stopSpeaking,
    repeatPrompt: () => stopSpeaking().then(speakPrompt),
    toggleMute,
  };
}
