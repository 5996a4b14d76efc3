import { useNavigation } from "expo-router";
import { useEffect, useRef } from "react";
import { runAfterPaint } from "../utils/scheduling";

// After the first screen's painting and the gesture libraries.
const PRELOAD_DELAY_MS = 2000;

/** Mounts the sibling tab `name` in the background, once the calling tab has settled in focus. */
export function useTabPreload(name, isFocused) {
  const navigation = useNavigation();
  const isPreloadedRef = useRef(false);

  useEffect(() => {
    if (!isFocused || isPreloadedRef.current) return undefined;
    return runAfterPaint(() => {
      isPreloadedRef.current = true;
      navigation.preload(name);
    }, PRELOAD_DELAY_MS);
  }, [isFocused, name, navigation]);
}
