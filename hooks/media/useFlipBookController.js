import { useLocalSearchParams } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { useIsMotionReduced } from "../../context/AppearanceContext";
import { navigateBack } from "../navigation";
import { useMediaTimeline } from "./useMediaTimeline";

// Under three frames a second, the WCAG limit for flashing content.
const FRAME_DURATION_MS = 350;

export function useFlipBookController() {
  const { timeline, ...media } = useMediaTimeline(useLocalSearchParams().challengeId);
  const photos = useMemo(() => timeline.filter(({ type }) => type === "photo"), [timeline]);
  const [isPaused, setIsPaused] = useState(useIsMotionReduced());
  const [photoIndex, setPhotoIndex] = useState(0);
  const isAtEnd = photoIndex >= photos.length - 1;
  const isPlaying = !isPaused && !isAtEnd;

  useEffect(() => {
    if (!isPlaying) return undefined;
    const timeoutId = setTimeout(() => setPhotoIndex(photoIndex + 1), FRAME_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isPlaying, photoIndex]);

  return {
    ...media,
    photos,
    photoIndex,
    isAtEnd,
    isPlaying,
    togglePlayback() {
      if (isAtEnd) setPhotoIndex(0);
      setIsPaused(isPlaying);
    },
    selectPhoto(photo) {
      setIsPaused(true);
      setPhotoIndex(photos.indexOf(photo));
    },
    goBack: () => navigateBack("/media"),
  };
}
