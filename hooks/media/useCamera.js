import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useServices } from "../../context/ServicesContext";
import { useAsyncAction } from "../useAsyncAction";

const TIMER_OPTIONS_SEC = [0, 3, 10];
const SECOND_MS = 1000;

/**
 * The state of the viewfinder and its shutter. At the moment of capture it calls
 * `onCapture(assetPromise)`, and the shutter stays busy until that call settles.
 */
export function useCamera(onCapture) {
  const { haptics } = useServices();
  const viewfinderRef = useRef(null);
  const [status, setStatus] = useState("starting");
  const [mediaType, setMediaType] = useState("photo");
  const [facing, setFacing] = useState("front");
  const [timerIndex, setTimerIndex] = useState(0);
  const [countdownSec, setCountdownSec] = useState(null);
  const [isRecording, setIsRecording] = useState(false);
  const timerSec = TIMER_OPTIONS_SEC[timerIndex];

  async function captureAsset() {
    if (mediaType === "photo")
      return { type: "photo", uri: await viewfinderRef.current.takePhoto() };
    setIsRecording(true);
    try {
      return { type: "video", uri: await viewfinderRef.current.recordClip(), isRecording: true };
    } finally {
      setIsRecording(false);
    }
  }

  const [startCapture, isCapturing] = useAsyncAction(() => {
    haptics.playTick();
    return onCapture(captureAsset());
  });

  const advanceCountdown = useEffectEvent(() => {
    setCountdownSec(countdownSec > 1 ? countdownSec - 1 : null);
    if (countdownSec === 1) startCapture();
  });

  useEffect(() => {
    if (countdownSec === null) return undefined;
    const timeoutId = setTimeout(() => advanceCountdown(), SECOND_MS);
    return () => clearTimeout(timeoutId);
  }, [countdownSec]);

  function getPhase() {
    if (isRecording) return "recording";
    if (isCapturing) return "processing";
    return countdownSec === null ? "idle" : "countdown";
  }

  function pressShutter() {
    if (isRecording) viewfinderRef.current.stopRecording();
    else if (countdownSec !== null) setCountdownSec(null);
    else if (timerSec > 0) setCountdownSec(timerSec);
    else startCapture();
  }

  return {
    viewfinderRef,
    status,
    setStatus,
    phase: getPhase(),
    countdownSec,
    pressShutter,
    mediaType,
    setMediaType,
    facing,
    switchCamera: () => setFacing(facing === "front" ? "back" : "front"),
    timerSec,
    cycleTimer: () => setTimerIndex((timerIndex + 1) % TIMER_OPTIONS_SEC.length),
  };
}
