import { useImperativeHandle, useLayoutEffect, useRef } from "react";
import { MAX_VIDEO_SECONDS } from "../../../rules/limits";
import { PHOTO_ASPECT_RATIO } from "../../../rules/media/dimensions";

const PREFERRED_HEIGHTS = { photo: 1280, video: 720 };

function openStream({ facing, mediaType }) {
  const video = {
    aspectRatio: PHOTO_ASPECT_RATIO,
    facingMode: facing === "front" ? "user" : "environment",
    height: PREFERRED_HEIGHTS[mediaType],
  };
  const openSilentStream = () => navigator.mediaDevices.getUserMedia({ video });
  if (mediaType === "photo") return openSilentStream();
  return navigator.mediaDevices.getUserMedia({ video, audio: true }).catch(openSilentStream);
}

function closeStream(stream) {
  stream?.getTracks().forEach((track) => track.stop());
}

async function captureFrame(video) {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext("2d").drawImage(video, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg", quality: 1 }));
}

function runRecorder(recorder) {
  recorder.start();
  const timeoutId = setTimeout(() => recorder.stop(), MAX_VIDEO_SECONDS * 1000);
  return new Promise((resolve, reject) => {
    recorder.ondataavailable = ({ data }) => resolve(URL.createObjectURL(data));
    recorder.onerror = ({ error }) => reject(error);
  }).finally(() => clearTimeout(timeoutId));
}

/** See Viewfinder.js. expo-camera cannot record in a browser, so this uses MediaRecorder. */
export default function Viewfinder({ ref, facing, mediaType, onStatusChange }) {
  const videoRef = useRef(null);
  const recorderRef = useRef(null);

  useImperativeHandle(ref, () => ({
    takePhoto: () => captureFrame(videoRef.current),
    recordClip() {
      recorderRef.current = new MediaRecorder(videoRef.current.srcObject);
      return runRecorder(recorderRef.current);
    },
    stopRecording: () => recorderRef.current.stop(),
  }));

  // A layout effect disables the shutter in the same frame in which the stream closes.
  useLayoutEffect(() => {
    const video = videoRef.current;
    let stream;
    let isCancelled = false;

    async function startPreview() {
      onStatusChange("starting");
      stream = await openStream({ facing, mediaType });
      if (isCancelled) closeStream(stream);
      else video.srcObject = stream;
    }

    startPreview().catch((error) => {
      if (!isCancelled) onStatusChange(error.name === "NotAllowedError" ? "denied" : "unavailable");
    });
    return () => {
      isCancelled = true;
      // A closed stream that stays attached can still fire "playing".
      video.srcObject = null;
      closeStream(stream);
    };
  }, [facing, mediaType, onStatusChange]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={() => onStatusChange("ready")}
      style={{ ...VIDEO_STYLE, transform: facing === "front" ? "scaleX(-1)" : "none" }}
    />
  );
}

const VIDEO_STYLE = { height: "100%", objectFit: "cover", position: "absolute", width: "100%" };
