import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useSelector } from "react-redux";
import { useIsMotionReduced } from "../../context/AppearanceContext";
import { findComparison } from "../../rules/media/timeline";
import { selectActiveDate } from "../../store/journey/selectors";
import { navigateBack } from "../navigation";
import { useMediaTimeline } from "./useMediaTimeline";

export function useComparisonController() {
  const { challengeId } = useLocalSearchParams();
  const media = useMediaTimeline(challengeId);
  const today = useSelector(selectActiveDate);
  const isMotionReduced = useIsMotionReduced();
  const [mode, setMode] = useState("sideBySide");
  const [activeSide, setActiveSide] = useState("now");
  const [thenId, setThenId] = useState();
  const [nowId, setNowId] = useState();
  const [isPlaying, setIsPlaying] = useState(!isMotionReduced);

  return {
    ...media,
    comparison: findComparison(media.timeline, today, { thenId, nowId }),
    mode,
    setMode,
    activeSide,
    setActiveSide,
    selectItem: ({ id }) => (activeSide === "then" ? setThenId(id) : setNowId(id)),
    isPlaying,
    togglePlayback: () => setIsPlaying(!isPlaying),
    openPostcard: () =>
      router.dismissTo({
        pathname: "/postcards",
        params: { template: "thenNow", challengeId, thenId, nowId },
      }),
    goBack: () => navigateBack("/media"),
  };
}
