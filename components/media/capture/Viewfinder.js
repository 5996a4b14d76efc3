import { CameraView, useCameraPermissions, useMicrophonePermissions } from "expo-camera";
import { useEffect, useImperativeHandle, useLayoutEffect, useRef } from "react";
import { AppState } from "react-native";
import { MAX_VIDEO_SECONDS } from "../../../rules/limits";
import { frameStyles } from "../frameStyles";

/**
 * The camera preview. It requests its own permissions and calls `onStatusChange` with "starting",
 * "ready", "denied" or "unavailable". `ref` exposes `takePhoto` and `recordClip`, which resolve to
 * the URI of a temporary file, and `stopRecording`.
 */
export default function Viewfinder({ ref, facing, mediaType, onStatusChange }) {
  const cameraRef = useRef(null);
  const [permission, , refreshPermission] = useCameraPermissions({ request: true, get: false });
  const [microphonePermission, requestMicrophonePermission] = useMicrophonePermissions();
  const isGranted = permission?.granted === true;
  const isDenied = permission?.granted === false;

  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await cameraRef.current.takePictureAsync()).uri,
    recordClip: async () =>
      (await cameraRef.current.recordAsync({ maxDuration: MAX_VIDEO_SECONDS })).uri,
    stopRecording: () => cameraRef.current.stopRecording(),
  }));

  // A layout effect disables the shutter in the same frame in which the camera restarts.
  useLayoutEffect(() => {
    onStatusChange(isDenied ? "denied" : "starting");
  }, [facing, isDenied, mediaType, onStatusChange]);

  // The user may have changed the permission in the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  useEffect(() => {
    if (isGranted && mediaType === "video") requestMicrophonePermission();
  }, [isGranted, mediaType, requestMicrophonePermission]);

  if (!isGranted) return null;
  return (
    <CameraView
      // Remounting makes `onCameraReady` fire for each configuration.
      key={`${facing}-${mediaType}`}
      ref={cameraRef}
      facing={facing}
      mode={mediaType === "video" ? "video" : "picture"}
      // Android rejects a recording with sound unless the microphone permission is granted.
      mute={!microphonePermission?.granted}
      videoQuality="720p"
      onCameraReady={() => onStatusChange("ready")}
      onMountError={() => onStatusChange("unavailable")}
      style={frameStyles.fill}
    />
  );
}
