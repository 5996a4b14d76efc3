import { router, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { useSelector } from "react-redux";
import { buildPostcard, listPostcards, POSTCARD_TEMPLATES } from "../../rules/media/postcards";
import { findComparison } from "../../rules/media/timeline";
import { selectActiveDate } from "../../store/journey/selectors";
import { selectMediaChallenge, selectMediaDays } from "../../store/media/selectors";
import { openCapture } from "../media/mediaNavigation";
import { useChallengeChoice } from "../media/useChallengeChoice";
import { useMediaTimeline } from "../media/useMediaTimeline";
import { usePostcardShare } from "./usePostcardShare";

export function usePostcardsController() {
  const { template: requestedTemplate, cardKey, thenId, nowId } = useLocalSearchParams();
  const template = POSTCARD_TEMPLATES.includes(requestedTemplate) ? requestedTemplate : "milestone";
  const challengeChoice = useChallengeChoice();
  const { challengeId, isCurrent, timeline, ...media } = useMediaTimeline(challengeChoice.chosenId);
  const days = useSelector((state) => selectMediaDays(state, challengeId));
  const today = useSelector(selectActiveDate);

  const { cards, postcard } = useMemo(() => {
    const comparison = findComparison(timeline, today, { thenId, nowId });
    const templateCards = listPostcards(template, days, comparison);
    const card =
      templateCards.find(({ key }) => key === cardKey) ??
      templateCards.findLast(({ isEarned }) => isEarned) ??
      templateCards[0];
    return { cards: templateCards, postcard: buildPostcard(card, days, comparison) };
  }, [cardKey, days, nowId, template, thenId, timeline, today]);

  return {
    ...media,
    ...usePostcardShare(challengeId),
    challenge: useSelector((state) => selectMediaChallenge(state, challengeId)),
    challengeChoice,
    cards,
    postcard,
    selectTemplate: (value) => router.setParams({ template: value }),
    selectCard: (key) => router.setParams({ cardKey: key }),
    addMedia: isCurrent ? () => openCapture() : undefined,
  };
}
