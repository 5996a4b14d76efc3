import { Platform } from "react-native";

/** Renders `view` to a temporary PNG at the device's pixel ratio. Resolves to its URI. */
export async function captureView(view) {
  const { captureRef } = await import("react-native-view-shot");
  if (Platform.OS === "web") return captureRef(view, { format: "png", result: "data-uri" });

  const location = await captureRef(view, { format: "png", result: "tmpfile" });
  // Android resolves to a file URI and iOS to a bare path.
  return Platform.OS === "ios" ? `file://${location}` : location;
}
