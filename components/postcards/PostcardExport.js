import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { runAfterPaint } from "../../utils/scheduling";
import Postcard from "./Postcard";
import { EXPORT_WIDTH_PIXELS } from "./postcardGeometry";

const LOAD_TIMEOUT_MS = 20_000;

/**
 * Renders `postcard` off screen at its export size. Calls `onReady(view)` once it is laid out and
 * every picture has loaded, or `onError(error)` if one cannot load within LOAD_TIMEOUT_MS.
 */
export default function PostcardExport({ postcard, sceneId, onReady, onError }) {
  const viewRef = useRef(null);
  const [pendingParts, setPendingParts] = useState([
    "layout",
    "scene",
    "stamp",
    ...(postcard.comparison ? ["thenItem", "nowItem"] : []),
  ]);
  const isLoaded = pendingParts.length === 0;

  const markLoaded = useCallback((part) => {
    setPendingParts((parts) =>
      parts.includes(part) ? parts.filter((name) => name !== part) : parts,
    );
  }, []);
  const reportError = (part) => onError(new Error(`Postcard part "${part}" did not load`));
  const reportReady = useEffectEvent(() => onReady(viewRef.current));
  const reportTimeout = useEffectEvent(() => reportError(pendingParts[0]));

  useEffect(() => {
    if (isLoaded) return runAfterPaint(() => reportReady());
    const timeoutId = setTimeout(() => reportTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isLoaded]);

  return (
    <View aria-hidden style={styles.offscreen}>
      <View ref={viewRef} collapsable={false} onLayout={() => markLoaded("layout")}>
        <Postcard
          postcard={postcard}
          sceneId={sceneId}
          width={EXPORT_WIDTH_PIXELS / PixelRatio.get()}
          onPartLoad={markLoaded}
          onPartError={reportError}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Above and to the left of the page, where it cannot extend the scrollable area.
  offscreen: { bottom: "100%", position: "absolute", right: "200%" },
});
