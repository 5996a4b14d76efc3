import { Platform } from "react-native";

/** Renders `view` to a temporary PNG at the device's pixel ratio. Resolves to { uri, releaseFile }. */
export async function captureView(view) {
  const { captureRef, releaseCapture } = await import("react-native-view-shot");
  const result = Platform.OS === "web" ? "data-uri" : "tmpfile";
  const location = await captureRef(view, { format: "png", result });
  return {
    // On iOS, `location` is a bare path.
    uri: Platform.OS === "ios" ? `file://${location}` : location,
    releaseFile: () => releaseCapture(location),
  };
}
