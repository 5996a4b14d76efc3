import { router } from "expo-router";
import { useSelector } from "react-redux";
import { findComparison } from "../../rules/media/timeline";
import { selectActiveDate } from "../../store/journey/selectors";
import { selectMediaChallenge } from "../../store/media/selectors";
import { openCapture, openViewer } from "./mediaNavigation";
import { useChallengeChoice } from "./useChallengeChoice";
import { useMediaTimeline } from "./useMediaTimeline";

export function useMediaController() {
  const challengeChoice = useChallengeChoice();
  const media = useMediaTimeline(challengeChoice.chosenId);
  const today = useSelector(selectActiveDate);
  const params = { challengeId: challengeChoice.chosenId };

  return {
    ...media,
    challengeChoice,
    sceneId: useSelector((state) => selectMediaChallenge(state, media.challengeId)?.sceneId),
    comparison: findComparison(media.timeline, today),
    photoCount: media.timeline.filter(({ type }) => type === "photo").length,
    addMedia: media.isCurrent ? () => openCapture() : null,
    openItem: openViewer,
    openComparison: () => router.navigate({ pathname: "/then-and-now", params }),
    openFlipBook: () => router.navigate({ pathname: "/flip-book", params }),
  };
}
