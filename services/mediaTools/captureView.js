import { Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

/** Renders `view` to a temporary PNG at the screen's density. Resolves to { uri, releaseFile }. */
export async function captureView(view) {
  const location = await captureRef(view, { format: "png", result: "tmpfile" });
  return {
    // On iOS, `location` is a bare path.
    uri: Platform.OS === "ios" ? `file://${location}` : location,
    releaseFile: () => releaseCapture(location),
  };
}
